import { ActivityIndicator, StyleSheet } from 'react-native';
import { corner, space, TOUCH_TARGET, useColors } from '../../theme';
import Icon from './Icon';
import { inkOf } from './inkOf';
import Touchable from './Touchable';
import Words from './Words';

const HEIGHTS = { small: 40, medium: 48, large: 56 };

const KINDS = {
  primary: (colors) => ({ tone: 'onFill', backgroundColor: colors.fill }),
  tinted: (colors) => ({ tone: 'brand', backgroundColor: colors.tones.brand.tint }),
  outlined: (colors) => ({ backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline }),
  plain: () => ({ tone: 'brand' }),
  destructive: (colors) => ({ tone: 'bad', backgroundColor: colors.tones.bad.tint }),
};

export default function ActionButton({
  label,
  icon,
  kind = 'primary',
  size = 'medium',
  busy,
  onPress,
  style,
  ...rest
}) {
  const colors = useColors();
  const { tone, ...look } = KINDS[kind](colors);
  const minHeight = HEIGHTS[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      hitSlop={Math.max(0, (TOUCH_TARGET - minHeight) / 2)}
      style={[styles.button, { minHeight }, look, style]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={inkOf(colors, tone)} />}
      {!busy && icon && <Icon name={icon} tone={tone} size={size === 'small' ? 18 : 20} />}
      <Words variant={size === 'small' ? 'label' : 'strong'} tone={tone} center style={styles.label}>
        {label}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: corner.control,
  },
  label: { flexShrink: 1 },
});
