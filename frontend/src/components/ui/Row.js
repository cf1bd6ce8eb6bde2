import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Touchable from './Touchable';
import Words from './Words';

/** One line of a section: icon, label, a `detail` beneath and a `value` beside. `trailing` replaces the chevron. */
export default function Row({
  icon,
  tone,
  leading,
  label,
  detail,
  value,
  trailing,
  destructive,
  style,
  ...rest
}) {
  const content = (
    <>
      {icon ? <IconDisc icon={icon} tone={destructive ? 'bad' : tone} size={36} /> : leading}
      <View style={styles.text}>
        <Words variant="strong" tone={destructive ? 'bad' : undefined}>
          {label}
        </Words>
        {detail ? (
          <Words variant="small" tone="muted">
            {detail}
          </Words>
        ) : null}
      </View>
      {value != null && (
        <Words variant="small" tone="muted" numberOfLines={2} style={styles.value}>
          {value}
        </Words>
      )}
      {trailing === undefined && rest.onPress ? (
        <Icon name="chevron-forward" size={18} tone="muted" />
      ) : (
        trailing
      )}
    </>
  );

  if (!rest.onPress)
    return (
      <View style={[styles.row, style]} {...rest}>
        {content}
      </View>
    );
  return (
    <Touchable flat style={[styles.row, style]} {...rest}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
  value: { maxWidth: '42%', textAlign: 'right' },
});
