import { View } from 'react-native';
import { corner, space, themedStyles, TOUCH_TARGET } from '../../theme';
import Touchable from './Touchable';
import Words from './Words';

/** Short `options`, each `{ value, label, name }`, in even `columns`. `name` is what a screen reader says. */
export default function ChoiceGrid({ label, options, columns, multiple, isChosen, onPress }) {
  const styles = useStyles();
  // Rounded down, since a row that is a hair too wide loses its last cell.
  const width = `${Math.floor(999 / columns) / 10}%`;
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
      {options.map((option) => {
        const chosen = isChosen(option.value);
        return (
          <Touchable
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            aria-label={option.name}
            aria-checked={chosen}
            onPress={() => onPress(option.value)}
            style={[styles.target, { width }]}
          >
            <View style={[styles.cell, chosen && styles.chosen]}>
              <Words variant="label" tone={chosen ? 'brand' : 'soft'} numberOfLines={1} adjustsFontSizeToFit>
                {option.label}
              </Words>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { padding: space.xs / 2 },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.fill, backgroundColor: colors.tones.brand.tint },
}));
