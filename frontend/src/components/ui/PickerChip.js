import { useState } from 'react';
import ChoiceChip from './ChoiceChip';
import OptionSheet from './OptionSheet';

/** A filter chip that opens its `options` and then names the chosen one. `anyLabel` is the choice of none. */
export default function PickerChip({ label, anyLabel, anyIcon, icon, options, value, onChange }) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <ChoiceChip
        opens
        icon={icon}
        label={chosen?.label ?? label}
        aria-label={`${label}: ${chosen?.label ?? anyLabel}`}
        selected={Boolean(chosen)}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        title={label}
        visible={open}
        options={[{ value: null, label: anyLabel, icon: anyIcon }, ...options]}
        value={value}
        onChange={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
