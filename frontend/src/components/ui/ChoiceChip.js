import { View } from 'react-native';
import { corner, space, themedStyles, TOUCH_TARGET } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Words from './Words';

/** A chip that toggles, or with `opens` one that shows a choice and opens its options. */
export default function ChoiceChip({ label, icon, selected = false, opens, ...rest }) {
  const styles = useStyles();
  const tone = selected ? 'brand' : 'soft';
  const semantics = opens ? {} : { role: 'checkbox', 'aria-checked': selected };
  return (
    <Touchable aria-label={label} style={styles.target} {...semantics} {...rest}>
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Words variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Words>
        {opens && <Icon name="chevron-down" size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, maxWidth: 240, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.fill, backgroundColor: colors.tones.brand.tint },
  label: { flexShrink: 1 },
}));
