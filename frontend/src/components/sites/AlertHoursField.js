import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useOrganization } from '../../context/SessionContext';
import { space } from '../../theme';
import { FieldError, OptionSheet, Row, Section, Stack, SwitchRow } from '../ui';
import DayPicker from './DayPicker';
import { timeOfDay } from './siteWords';

const EVERY_NIGHT = { days: [0, 1, 2, 3, 4, 5, 6], startMin: 18 * 60, endMin: 6 * 60 };
const TIMES = Array.from({ length: 48 }, (_, i) => ({ value: i * 30, label: timeOfDay(i * 30) }));
const ENDS = { startMin: 'From', endMin: 'Until' };

export default function AlertHoursField({ form }) {
  const { timeZone } = useOrganization();
  const { field, fieldState } = useController({ control: form.control, name: 'alertHours' });
  const { value: hours, onChange } = field;
  const [lastHours, setLastHours] = useState(EVERY_NIGHT);
  const [picking, setPicking] = useState(null);

  function setAlways(always) {
    if (always) setLastHours(hours);
    onChange(always ? null : lastHours);
  }

  const note = `In ${timeZone.split('/').at(-1).replaceAll('_', ' ')} time. Outside these hours a crossing is recorded without an alert, and whatever is still out when they begin raises one.`;
  return (
    <>
      <Section title="Alert hours" note={hours && note}>
        <SwitchRow icon="time-outline" label="At all hours" value={!hours} onChange={setAlways} />
        {hours && (
          <Stack gap="xs" style={styles.days}>
            <DayPicker
              label="Days on which the hours begin"
              days={hours.days}
              onChange={(days) => onChange({ ...hours, days })}
            />
            <FieldError message={fieldState.error?.days?.message} />
          </Stack>
        )}
        {hours && (
          <Row
            label={ENDS.startMin}
            value={timeOfDay(hours.startMin)}
            onPress={() => setPicking('startMin')}
          />
        )}
        {hours && (
          <Row
            label={ENDS.endMin}
            value={timeOfDay(hours.endMin) + (hours.endMin <= hours.startMin ? ' next day' : '')}
            onPress={() => setPicking('endMin')}
          />
        )}
      </Section>
      {Object.entries(ENDS).map(([end, title]) => (
        <OptionSheet
          key={end}
          visible={picking === end}
          title={title}
          options={TIMES}
          value={hours?.[end]}
          onChange={(minutes) => onChange({ ...hours, [end]: minutes })}
          onClose={() => setPicking(null)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ days: { padding: space.md } });
