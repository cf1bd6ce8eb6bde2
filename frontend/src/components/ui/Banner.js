import { StyleSheet, View } from 'react-native';
import { corner, space, useColors } from '../../theme';
import ActionButton from './ActionButton';
import Icon from './Icon';
import Words from './Words';

const ICONS = {
  brand: 'information-circle',
  good: 'checkmark-circle',
  bad: 'alert-circle',
  warn: 'warning',
  quiet: 'information-circle',
};

/** A tinted notice, with an optional `action`: the props of a button. */
export default function Banner({ tone = 'brand', icon = ICONS[tone], title, message, action, style }) {
  const backgroundColor = useColors().tones[tone].tint;
  return (
    <View role={tone === 'bad' ? 'alert' : 'status'} style={[styles.banner, { backgroundColor }, style]}>
      <View style={styles.notice}>
        <Icon name={icon} tone={tone} size={19} />
        <View style={styles.text}>
          {title ? (
            <Words variant="label" tone={tone}>
              {title}
            </Words>
          ) : null}
          {message ? (
            <Words variant="small" tone="soft">
              {message}
            </Words>
          ) : null}
        </View>
      </View>
      {action && <ActionButton kind="outlined" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: corner.control,
  },
  notice: { flexDirection: 'row', gap: space.sm, flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  text: { flex: 1 },
});
