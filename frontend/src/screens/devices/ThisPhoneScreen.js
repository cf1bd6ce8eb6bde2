import { countOf, formatNumber, LIMITS } from '@picket/core';
import PauseRow from '../../components/scanning/PauseRow';
import ProblemBanner from '../../components/scanning/ProblemBanner';
import ScanSwitchRow from '../../components/scanning/ScanSwitchRow';
import { IconDisc, Page, Row, Section, Stack, Words } from '../../components/ui';
import { usePhoneHealth } from '../../hooks/scanning/usePhoneHealth';
import { useScannerState } from '../../hooks/scanning/useScanning';
import { useNow } from '../../hooks/useNow';
import { elapsedSince } from '../../utils/times';

const PRIVACY_NOTE =
  "Your position is sent only when a company beacon is near. An asset's history never says whose phone heard it.";
const QUEUE_NOTE = `Offline, this phone keeps up to ${formatNumber(LIMITS.queuedSightings)} sightings and sends them when it reconnects.`;

function Activity() {
  const now = useNow();
  const [lastScan, lastUploadAt, queued] = useScannerState((state) => [
    state.lastScan,
    state.lastUploadAt,
    state.queued,
  ]);
  const linked = useScannerState((state) => state.beaconList.size);
  const heard = linked > 0 ? `${formatNumber(lastScan?.heard ?? 0)} of ${formatNumber(linked)}` : 'none';
  const ago = (at) => (at ? elapsedSince(at, now) : 'not yet');
  return (
    <Section title="Activity" note={QUEUE_NOTE}>
      <Row label="Last scan" value={ago(lastScan?.at)} />
      <Row label="Beacons heard" value={heard} />
      <Row label="Waiting to send" value={queued > 0 ? countOf(queued, 'sighting') : 'nothing'} />
      <Row label="Last upload" value={ago(lastUploadAt)} />
    </Section>
  );
}

export default function ThisPhoneScreen({ navigation }) {
  const { icon, tone, title, message, problems } = usePhoneHealth();
  const enabled = useScannerState((state) => state.enabled);

  return (
    <Page scroll title="Phone health" onBack={navigation.goBack}>
      <Stack align="center" gap="sm" role="status">
        <IconDisc icon={icon} tone={tone} size={72} />
        <Stack gap="xs">
          <Words variant="title" center>
            {title}
          </Words>
          <Words tone="muted" center>
            {message}
          </Words>
        </Stack>
      </Stack>

      {problems.length > 0 && (
        <Section bare title="What to fix">
          {problems.map((problem) => (
            <ProblemBanner key={problem.id} problem={{ ...problem, title: problem.summary }} />
          ))}
        </Section>
      )}

      <Section note={PRIVACY_NOTE}>
        <ScanSwitchRow />
        {enabled && <PauseRow />}
      </Section>

      <Activity />
    </Page>
  );
}
