import { View } from 'react-native';
import { corner, space, themedStyles, TOUCH_TARGET } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Words from './Words';

/** One of a few `options`, each `{ value, label, icon }`, side by side. */
export default function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const tone = chosen ? 'brand' : 'soft';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <Words variant="label" tone={tone} numberOfLines={1} style={styles.label}>
              {option.label}
            </Words>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', gap: space.sm },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.fill, backgroundColor: colors.tones.brand.tint },
  label: { flexShrink: 1 },
}));
