import { formatNumber, heldBeacon } from '@picket/core';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAssets } from '../../context/OrgDataContext';
import { useNearbyBeacons } from '../../hooks/scanning/useNearbyBeacons';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useSecondHand } from '../../hooks/useSecondHand';
import OfflineBar from '../assets/OfflineBar';
import ProblemBanner from '../scanning/ProblemBanner';
import { ActionButton, Page, ProgressBar, Stack } from '../ui';
import AssetInHand from './AssetInHand';
import BeaconPad from './BeaconPad';
import LastLink from './LastLink';
import SoughtUuidField from './SoughtUuidField';

/** The beacon that was just linked is still against the phone, which is no mistake. */
function stateOf(held, holder, lastLink) {
  if (!holder) return held.state;
  return holder.id === lastLink?.asset.id ? 'just-linked' : 'taken';
}

export default function LinkStep({ linking, onBack }) {
  const { asset, waiting, total, assetsByBeacon, links, link } = linking;
  const active = useIsFocused();
  const [uuids, setUuids] = useState([]);
  const { beacons, problem, limitedToUuids } = useNearbyBeacons({ uuids, active });
  const held = heldBeacon(beacons, useSecondHand());
  const holder = assetsByBeacon.get(held.beacon?.key);
  const state = problem ? 'deaf' : stateOf(held, holder, links.at(-1));
  const done = total - waiting.length;
  useKeepAwake(active);

  const footer = (
    <>
      <LastLink linking={linking} />
      <Stack row gap="sm">
        <ActionButton
          label="Skip"
          kind="tinted"
          disabled={waiting.length < 2 || link.busy}
          onPress={linking.skip}
          style={styles.skip}
        />
        <ActionButton
          label="Link this beacon"
          icon="link"
          disabled={state !== 'held' && !link.busy}
          busy={link.busy}
          onPress={() => link.run(held.beacon)}
          style={styles.link}
        />
      </Stack>
    </>
  );

  return (
    <Page
      scroll
      title="Link beacons"
      subtitle={`${formatNumber(done)} of ${formatNumber(total)} linked`}
      onBack={onBack}
      footer={footer}
    >
      <Stack grow>
        <ProgressBar label="Assets with a beacon" done={done} total={total} />
        <OfflineBar list={useAssets()} />
        {problem && <ProblemBanner problem={problem} />}
        <AssetInHand asset={asset} waiting={waiting} onChoose={linking.choose} />
        <BeaconPad state={link.busy && held.beacon ? 'held' : state} beacon={held.beacon} holder={holder} />
        {limitedToUuids && <SoughtUuidField onUuid={(uuid) => setUuids([uuid])} />}
      </Stack>
    </Page>
  );
}

const styles = StyleSheet.create({ skip: { flexGrow: 1 }, link: { flexGrow: 4 } });
