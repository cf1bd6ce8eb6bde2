import { StyleSheet, View } from 'react-native';
import { corner, space, useColors } from '../../theme';
import Icon from './Icon';
import Words from './Words';

export default function Pill({ label, icon, tone = 'quiet', style }) {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View style={[styles.pill, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Words variant="tiny" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: corner.round,
  },
  label: { flexShrink: 1 },
});
