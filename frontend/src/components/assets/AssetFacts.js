import { useCopy } from '../../hooks/useCopy';
import { RoundButton, Row, Section } from '../ui';

function CopyButton({ what, text }) {
  const copying = useCopy(`${what[0].toUpperCase()}${what.slice(1)} copied`);
  return (
    <RoundButton
      icon="copy-outline"
      tone="brand"
      label={`Copy the ${what}`}
      onPress={() => copying.run(text)}
    />
  );
}

export default function AssetFacts({ asset: { notes, serial, beaconUuid, beaconMajor, beaconMinor } }) {
  if (!notes && !serial && !beaconUuid) return null;
  return (
    <Section title="Details">
      {notes ? <Row label="Notes" detail={notes} /> : null}
      {serial ? (
        <Row
          label="Serial number"
          detail={serial}
          trailing={<CopyButton what="serial number" text={serial} />}
        />
      ) : null}
      {beaconUuid ? (
        <Row
          label="Beacon"
          detail={`${beaconUuid}\nMajor ${beaconMajor} · Minor ${beaconMinor}`}
          trailing={<CopyButton what="UUID" text={beaconUuid} />}
        />
      ) : null}
    </Section>
  );
}
