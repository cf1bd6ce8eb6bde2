import { useState } from 'react';
import { timeOfDay, twoDigits } from '../../utils/siteWords';
import { ActionButton, ChoiceGrid, Row, Section, Sheet } from '../ui';

const HOURS = Array.from({ length: 24 }, (_, value) => ({ value, label: twoDigits(value) }));
const MINUTES = [0, 15, 30, 45].map((value) => ({ value, label: `:${twoDigits(value)}` }));

/** A time of day, as minutes since midnight, and the sheet that changes it. */
export default function TimeRow({ label, value, nextDay, onChange }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const hour = Math.floor(value / 60);
  const minute = value % 60;
  const time = `${timeOfDay(value)}${nextDay ? ' next day' : ''}`;
  return (
    <>
      <Row label={label} value={time} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title={`${label} ${time}`}
        onClose={close}
        footer={<ActionButton label="Done" onPress={close} />}
      >
        <Section bare title="Hour">
          <ChoiceGrid
            label="Hour"
            options={HOURS}
            columns={6}
            isChosen={(each) => each === hour}
            onPress={(each) => onChange(each * 60 + minute)}
          />
        </Section>
        <Section bare title="Minute">
          <ChoiceGrid
            label="Minute"
            options={MINUTES}
            columns={4}
            isChosen={(each) => each === minute}
            onPress={(each) => onChange(hour * 60 + each)}
          />
        </Section>
      </Sheet>
    </>
  );
}
