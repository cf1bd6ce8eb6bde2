import { beaconFields, beaconKeyOf, NO_BEACON, normalizeUuid } from '@picket/core';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ActionButton, Banner, FormField, Section, Stack } from '../ui';
import ScanNearbySheet from './ScanNearbySheet';

const FIELDS = Object.keys(NO_BEACON);

/** The beacon part of an asset's form. `asset` is the one being edited, if any. */
export default function BeaconFields({ form, asset }) {
  const [scanning, setScanning] = useState(false);
  const typed = useWatch({ control: form.control, name: FIELDS });
  const [uuid, major, minor] = typed;
  const typedUuid = normalizeUuid(uuid);
  const typedKey = beaconKeyOf({
    beaconUuid: typedUuid,
    beaconMajor: Number(major),
    beaconMinor: Number(minor),
  });
  const startsAfresh = asset?.lastSeenAt != null && typedKey !== beaconKeyOf(asset);

  // The three parts are one identity, so mending one can mend an error that shows beside another.
  const checkAgain = useEffectEvent(() => {
    if (FIELDS.some((field) => form.getFieldState(field).invalid)) form.trigger(FIELDS);
  });
  useEffect(() => checkAgain(), [uuid, major, minor]);

  function fill(values) {
    for (const field of FIELDS) form.setValue(field, String(values[field] ?? ''), { shouldDirty: true });
  }

  function pick(beacon) {
    fill(beaconFields(beacon));
    setScanning(false);
  }

  return (
    <Section bare title="Beacon">
      <Stack gap="lg">
        <ActionButton kind="tinted" icon="bluetooth" label="Scan nearby" onPress={() => setScanning(true)} />
        <FormField
          form={form}
          name="beaconUuid"
          label="UUID"
          hint="Paste it in any form. You can also link a beacon later."
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Stack row align="flex-start">
          <FormField form={form} name="beaconMajor" label="Major" inputMode="numeric" style={styles.half} />
          <FormField form={form} name="beaconMinor" label="Minor" inputMode="numeric" style={styles.half} />
        </Stack>
        {startsAfresh && (
          <Banner message="Changing the beacon makes this asset Unknown until a new one is heard. Its history stays." />
        )}
        {typed.some(Boolean) && (
          <ActionButton
            kind="plain"
            size="small"
            icon="unlink"
            label="Remove beacon"
            onPress={() => fill(NO_BEACON)}
          />
        )}
      </Stack>
      {scanning && (
        <ScanNearbySheet
          assetId={asset?.id}
          typedUuid={typedUuid}
          onPick={pick}
          onClose={() => setScanning(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
