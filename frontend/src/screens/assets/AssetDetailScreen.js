import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AssetFacts from '../../components/assets/AssetFacts';
import AssetGate from '../../components/assets/AssetGate';
import AssetHero from '../../components/assets/AssetHero';
import AssetNotices from '../../components/assets/AssetNotices';
import LastPosition from '../../components/assets/LastPosition';
import MovementTimeline from '../../components/assets/MovementTimeline';
import OfflineBar from '../../components/assets/OfflineBar';
import SightingList from '../../components/assets/SightingList';
import { ActionButton, Page, Row, Section, Stack } from '../../components/ui';
import { useAssets } from '../../context/OrgDataContext';
import { useHasRole } from '../../context/SessionContext';
import { useDeleteAssets, useMarkMissing } from '../../hooks/assets/useAssetActions';
import { useExportMovements } from '../../hooks/registers/useExports';

function AssetDetail({ asset, deleting, navigation: { navigate, goBack } }) {
  const canManage = useHasRole('manager');
  const offlineList = useAssets((assets) => assets.offline && assets);
  const marking = useMarkMissing();
  const exporting = useExportMovements();
  const isMissing = asset.missingSince != null;
  const assetId = asset.id;
  const edit = (
    <ActionButton
      kind="tinted"
      size="small"
      icon="pencil"
      label="Edit"
      onPress={() => navigate('AssetEdit', { assetId })}
    />
  );

  return (
    <Page scroll title="Asset" onBack={goBack} actions={canManage && edit}>
      <Stack gap="lg">
        {offlineList && <OfflineBar list={offlineList} />}
        <AssetHero asset={asset} />
        <AssetNotices asset={asset} />
        {asset.lastSeenAt != null && <LastPosition asset={asset} />}
        {(asset.beaconUuid || canManage) && (
          <Stack row wrap gap="sm">
            {canManage && (
              <ActionButton
                kind="tinted"
                icon={isMissing ? 'checkmark-circle' : 'flag'}
                label={isMissing ? 'Mark found' : 'Mark missing'}
                busy={marking.busy}
                onPress={() => marking.run([asset], !isMissing)}
                style={styles.action}
              />
            )}
            {asset.beaconUuid && (
              <ActionButton
                icon="radio"
                label="Find it"
                onPress={() => navigate('FindIt', { assetId })}
                style={styles.action}
              />
            )}
          </Stack>
        )}
      </Stack>
      <AssetFacts asset={asset} />
      <MovementTimeline asset={asset} />
      <SightingList asset={asset} />
      <Section>
        <Row
          icon="share-outline"
          label="Export movements"
          trailing={null}
          disabled={exporting.busy}
          onPress={() => exporting.run(asset)}
        />
      </Section>
      {canManage && (
        <ActionButton
          kind="destructive"
          icon="trash"
          label="Delete asset"
          busy={deleting.busy}
          onPress={() => deleting.run([asset])}
        />
      )}
    </Page>
  );
}

export default function AssetDetailScreen({ navigation, route }) {
  const [leaving, setLeaving] = useState(false);
  const deleting = useDeleteAssets(() => {
    if (!navigation.isFocused()) return;
    setLeaving(true);
    navigation.goBack();
  });
  return (
    <AssetGate assetId={route.params.assetId} title="Asset" keep={deleting.busy || leaving}>
      {(asset) => <AssetDetail key={asset.id} asset={asset} deleting={deleting} navigation={navigation} />}
    </AssetGate>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
