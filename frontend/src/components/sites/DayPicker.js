import { toggled } from '@picket/core';
import { useWindowDimensions } from 'react-native';
import { WEEK } from '../../utils/siteWords';
import { ChoiceGrid } from '../ui';

const DAYS = WEEK.map(({ day, name, short }) => ({ value: day, label: short, name }));
// On a narrower phone seven thumbs do not fit side by side, so the weekend takes a line of its own.
const WHOLE_WEEK_FROM_WIDTH = 360;

export default function DayPicker({ label, days, onChange }) {
  const { width } = useWindowDimensions();
  const toggle = (day) => onChange(toggled(days, day).sort());
  return (
    <ChoiceGrid
      multiple
      label={label}
      options={DAYS}
      columns={width >= WHOLE_WEEK_FROM_WIDTH ? 7 : 5}
      isChosen={(day) => days.includes(day)}
      onPress={toggle}
    />
  );
}
