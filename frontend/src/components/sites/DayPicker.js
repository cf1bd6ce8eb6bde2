import { View } from 'react-native';
import { corner, space, themedStyles, TOUCH_TARGET } from '../../theme';
import { Touchable, Words } from '../ui';
import { WEEK } from './siteWords';

export default function DayPicker({ label, days, onChange }) {
  const styles = useStyles();
  const toggle = (day) =>
    onChange(days.includes(day) ? days.filter((each) => each !== day) : [...days, day].sort());

  function renderDay({ day, name, short }) {
    const chosen = days.includes(day);
    return (
      <Touchable
        key={day}
        role="checkbox"
        aria-label={name}
        aria-checked={chosen}
        onPress={() => toggle(day)}
        style={[styles.day, chosen && styles.chosen]}
      >
        <Words variant="label" tone={chosen ? 'brand' : 'muted'} numberOfLines={1}>
          {short}
        </Words>
      </Touchable>
    );
  }

  // Where seven thumbs do not fit side by side, the weekend takes a line of its own.
  return (
    <View role="group" aria-label={label} style={styles.week}>
      <View style={styles.run}>{WEEK.slice(0, 5).map(renderDay)}</View>
      <View style={styles.run}>{WEEK.slice(5).map(renderDay)}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  week: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  run: { flexDirection: 'row', gap: space.xs },
  day: {
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: corner.control,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  chosen: { borderColor: colors.fill, backgroundColor: colors.tones.brand.tint },
}));
