import { View } from 'react-native';
import { corner, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Touchable, Words } from '../ui';
import { WEEK } from './siteWords';

export default function DayPicker({ label, days, onChange }) {
  const styles = useStyles();
  const toggle = (day) =>
    onChange(days.includes(day) ? days.filter((each) => each !== day) : [...days, day].sort());
  return (
    <View role="group" aria-label={label} style={styles.week}>
      {WEEK.map(({ day, name }) => {
        const chosen = days.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-label={name}
            aria-checked={chosen}
            hitSlop={space.xs}
            onPress={() => toggle(day)}
            style={[styles.day, chosen && styles.chosen]}
          >
            <Words variant="label" tone={chosen ? 'brand' : 'muted'} numberOfLines={1}>
              {name.slice(0, 2)}
            </Words>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row', gap: space.xs },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.fill, backgroundColor: colors.tones.brand.tint },
}));
