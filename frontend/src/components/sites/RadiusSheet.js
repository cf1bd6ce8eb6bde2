import { formatLength, LIMITS, typedRadiusField } from '@picket/core';
import { useState } from 'react';
import { ActionButton, Sheet, TextField } from '../ui';

const HINT = `From ${formatLength(LIMITS.radiusM.min)} to ${formatLength(LIMITS.radiusM.max)}.`;

export default function RadiusSheet({ radiusM, onChange, onClose }) {
  const [text, setText] = useState(String(Math.round(radiusM)));
  const [tried, setTried] = useState(false);
  const { data, error } = typedRadiusField.safeParse(text);

  function finish() {
    if (error) return setTried(true);
    onChange(data);
    onClose();
  }

  return (
    <Sheet
      visible
      title="Size of the circle"
      onClose={onClose}
      footer={<ActionButton label="Set radius" onPress={finish} />}
    >
      <TextField
        label="Radius"
        unit="m"
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onSubmitEditing={finish}
        error={tried ? error?.issues[0].message : undefined}
        hint={HINT}
        maxLength={12}
        autoFocus
        selectTextOnFocus
      />
    </Sheet>
  );
}
