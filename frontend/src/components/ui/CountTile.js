import { formatNumber } from '@picket/core';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import Icon from './Icon';
import Panel from './Panel';
import Stack from './Stack';
import Words from './Words';

/** A count that can be chosen, as a `checkbox` or a `radio`. It shares a row equally with others. */
export default function CountTile({ label, count, icon, tone, role, chosen, onPress }) {
  const ink = count > 0 ? tone : 'muted';
  return (
    <Panel
      role={role}
      aria-label={`${label}, ${formatNumber(count)}`}
      aria-checked={chosen}
      selected={chosen}
      onPress={onPress}
      style={styles.tile}
    >
      <Words variant="title" tone={ink} numberOfLines={1} adjustsFontSizeToFit>
        {formatNumber(count)}
      </Words>
      <Stack row gap="xs">
        {icon && <Icon name={icon} tone={ink} size={14} />}
        <Words variant="tiny" tone="soft" numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
          {label}
        </Words>
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: space.xs, paddingVertical: space.sm },
  label: { flexShrink: 1 },
});
