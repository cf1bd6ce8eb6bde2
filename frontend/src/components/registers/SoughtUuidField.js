import { assetFields } from '@picket/core';
import { useState } from 'react';
import { ActionButton, Sheet, TextField, Words } from '../ui';

/** Lets an iPhone, which hears only the UUIDs that it is told, be told one more. */
export default function SoughtUuidField({ onUuid }) {
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const [problem, setProblem] = useState(null);

  function listen() {
    const { data: uuid, error } = assetFields.beaconUuid.safeParse(text);
    setProblem(error?.issues[0].message);
    if (error) return;
    if (uuid) onUuid(uuid);
    setOpen(false);
  }

  return (
    <>
      <ActionButton label="Beacon not heard?" kind="plain" size="small" onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        title="Beacon not heard?"
        onClose={() => setOpen(false)}
        footer={<ActionButton label="Listen for it" onPress={listen} />}
      >
        <Words tone="soft">
          An iPhone hears only UUIDs that it is told. Picket listens for those that you already use and for
          the common factory ones. If these beacons have another, enter it once.
        </Words>
        <TextField
          label="Beacon UUID"
          hint="It is on the box, or in the maker's app."
          value={text}
          error={problem}
          onChangeText={setText}
          onSubmitEditing={listen}
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Sheet>
    </>
  );
}
