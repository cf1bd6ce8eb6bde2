import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useOrganization } from '../../context/SessionContext';
import { space } from '../../theme';
import { cityOf } from '../../utils/times';
import { FieldError, RadioRow, Section, Stack } from '../ui';
import DayPicker from './DayPicker';
import TimeRow from './TimeRow';

const MODES = {
  always: { icon: 'infinite', label: 'At all hours', hours: null },
  except: {
    icon: 'moon',
    label: 'Outside working hours',
    detail: 'Nights and days off',
    hours: { days: [1, 2, 3, 4, 5], startMin: 7 * 60, endMin: 17 * 60, except: true },
    spanTitle: 'Working hours',
    effect: 'During them a crossing raises no alert. Whatever is still out when they end raises one.',
  },
  during: {
    icon: 'time',
    label: 'Only at set hours',
    hours: { days: [0, 1, 2, 3, 4, 5, 6], startMin: 18 * 60, endMin: 6 * 60 },
    spanTitle: 'Set hours',
    effect: 'Outside them a crossing raises no alert. Whatever is still out when they begin raises one.',
  },
};

const modeOf = (hours) => (hours ? (hours.except ? 'except' : 'during') : 'always');

export default function AlertHoursField({ form }) {
  const { timeZone } = useOrganization();
  const { field, fieldState } = useController({ control: form.control, name: 'alertHours' });
  const { value: hours, onChange } = field;
  // Each mode keeps its own hours: the same span would mean the opposite in the other.
  const [hoursByMode, setHoursByMode] = useState({});
  const mode = modeOf(hours);

  function choose(next) {
    const kept = { ...hoursByMode, [mode]: hours };
    setHoursByMode(kept);
    onChange(kept[next] ?? MODES[next].hours);
  }

  return (
    <>
      <Section title="Alert hours">
        {Object.entries(MODES).map(([each, { icon, label, detail }]) => (
          <RadioRow
            key={each}
            icon={icon}
            label={label}
            detail={detail}
            chosen={each === mode}
            onPress={() => choose(each)}
          />
        ))}
      </Section>
      {hours && (
        <Section
          title={MODES[mode].spanTitle}
          note={`Hours are in ${cityOf(timeZone)} time. ${MODES[mode].effect}`}
        >
          <Stack gap="xs" style={styles.days}>
            <DayPicker
              label="Days on which the hours begin"
              days={hours.days}
              onChange={(days) => onChange({ ...hours, days })}
            />
            <FieldError message={fieldState.error?.days?.message} />
          </Stack>
          <TimeRow
            label="From"
            value={hours.startMin}
            onChange={(startMin) => onChange({ ...hours, startMin })}
          />
          <TimeRow
            label="Until"
            value={hours.endMin}
            nextDay={hours.endMin <= hours.startMin}
            onChange={(endMin) => onChange({ ...hours, endMin })}
          />
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ days: { padding: space.sm } });
