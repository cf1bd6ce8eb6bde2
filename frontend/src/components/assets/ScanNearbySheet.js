import { countOf, indexByBeacon } from '@picket/core';
import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAssets } from '../../context/OrgDataContext';
import { SCAN_SECONDS, useTimedScan } from '../../hooks/scanning/useTimedScan';
import { space } from '../../theme';
import ProblemBanner from '../scanning/ProblemBanner';
import { ActionButton, BlankSlate, ProgressBar, Row, Sheet, Stack, Words } from '../ui';
import SignalBars from './SignalBars';

const WAITING = { icon: 'radio', title: 'Listening', message: 'Hold the beacon against this phone.' };
const NONE_HEARD = {
  icon: 'volume-mute',
  tone: 'quiet',
  title: 'No beacons heard',
  message: 'Check that the beacon is switched on and set to iBeacon.',
};

function NearbyBeacon({ beacon, holder, isOwn, onPick }) {
  const isTaken = holder && !isOwn;
  const link = isOwn ? "This asset's beacon" : holder && `Linked to ${holder.name}`;
  return (
    <Row
      icon={holder ? 'link' : 'bluetooth'}
      tone={isTaken ? 'quiet' : 'brand'}
      label={`Major ${beacon.major} · Minor ${beacon.minor}`}
      detail={link ?? `${beacon.uuid.slice(0, 8)}…${beacon.uuid.slice(-4)}`}
      trailing={<SignalBars rssi={beacon.rssi} />}
      onPress={isTaken ? undefined : () => onPick(beacon)}
    />
  );
}

/** Lists the beacons heard in one scan, strongest first. One that is linked elsewhere cannot be picked. */
export default function ScanNearbySheet({ assetId, typedUuid, onPick, onClose }) {
  const { beacons, problem, limitedToUuids, listening, secondsLeft, again } = useTimedScan(
    typedUuid ? [typedUuid] : [],
  );
  const assets = useAssets(({ items }) => items);
  const holders = useMemo(() => indexByBeacon(assets), [assets]);

  function renderBeacon({ item }) {
    const holder = holders.get(item.key);
    return (
      <NearbyBeacon beacon={item} holder={holder} isOwn={holder && holder.id === assetId} onPick={onPick} />
    );
  }

  return (
    <Sheet
      visible
      scroll={false}
      title="Scan nearby"
      onClose={onClose}
      footer={
        <ActionButton
          kind="tinted"
          icon="refresh"
          label="Scan again"
          disabled={secondsLeft > 0}
          onPress={again}
        />
      }
    >
      <Stack gap="sm" style={styles.head}>
        {problem ? (
          <ProblemBanner problem={problem} />
        ) : (
          <>
            <Stack row justify="space-between">
              <Words variant="label">{listening ? `${secondsLeft} s left` : 'Scan finished'}</Words>
              <Words variant="small" tone="muted">{`${countOf(beacons.length, 'beacon')} heard`}</Words>
            </Stack>
            <ProgressBar label="Scan" done={SCAN_SECONDS - secondsLeft} total={SCAN_SECONDS} />
          </>
        )}
        {limitedToUuids && (
          <Words variant="small" tone="muted">
            An iPhone hears only the UUIDs that you already use, the common factory ones and the one in the
            form.
          </Words>
        )}
      </Stack>
      <FlatList
        data={beacons}
        renderItem={renderBeacon}
        style={!problem && styles.list}
        contentContainerStyle={styles.rows}
        ListEmptyComponent={problem ? null : <BlankSlate {...(listening ? WAITING : NONE_HEARD)} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  // A set height keeps the rows still under the finger as more beacons arrive.
  list: { height: 340, flexGrow: 0 },
  rows: { flexGrow: 1 },
});
