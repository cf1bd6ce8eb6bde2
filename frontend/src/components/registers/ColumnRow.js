import { REGISTER_FIELDS } from '@picket/core';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Icon, Pill, Touchable, Words } from '../ui';

/** A file's column with a few of its values, and the field that it becomes. */
export default function ColumnRow({ column: { header, samples, field }, onPress }) {
  const becomes = field ? REGISTER_FIELDS[field].label : 'Left out';
  return (
    <Touchable flat aria-label={`${header}: ${becomes}`} onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <Words variant="strong" tone={field ? undefined : 'muted'} numberOfLines={1}>
          {header}
        </Words>
        <Words variant="small" tone="muted" numberOfLines={1}>
          {samples.join(' · ') || 'Empty'}
        </Words>
      </View>
      <Pill label={becomes} icon={field ? 'arrow-forward' : undefined} tone={field ? 'brand' : 'quiet'} />
      <Icon name="chevron-down" size={16} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    padding: space.md,
  },
  text: { flex: 1 },
});
