import { StyleSheet, View } from 'react-native';
import { corner, useColors } from '../../theme';
import { Icon } from '../ui';
import { withOpacity } from './shapes';

const SIZES = { usual: { halo: 44, disc: 30 }, chosen: { halo: 60, disc: 40 }, dot: { halo: 32, disc: 18 } };

function Pin({ tone, icon, disc }) {
  const colors = useColors();
  const { ink } = colors.tones[tone];
  const look = { width: disc, height: disc, backgroundColor: ink, borderColor: colors.surface };
  return (
    <View style={[styles.round, styles.halo, { backgroundColor: withOpacity(ink, 0.2) }]}>
      <View style={[styles.round, styles.disc, look]}>
        {icon && <Icon name={icon} size={disc / 2 + 1} color={colors.surface} />}
      </View>
    </View>
  );
}

/** A haloed disc for the map, of size 'usual', 'chosen' or 'dot'. */
export function pinMarker({ id, tone, icon, size = 'usual', ...marker }) {
  const { halo, disc } = SIZES[size];
  const view = <Pin tone={tone} icon={icon} disc={disc} />;
  return { ...marker, key: `pin ${id} ${tone} ${icon} ${size}`, width: halo, height: halo, view };
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  halo: { flex: 1 },
  disc: { borderWidth: 2.5 },
});
