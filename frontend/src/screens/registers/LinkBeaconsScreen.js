import { countOf } from '@picket/core';
import LastLink from '../../components/registers/LastLink';
import LinkStep from '../../components/registers/LinkStep';
import { ActionButton, BlankSlate, Page, WhenLoaded } from '../../components/ui';
import { useAssets } from '../../context/OrgDataContext';
import { useBeaconLinking } from '../../hooks/registers/useBeaconLinking';

export default function LinkBeaconsScreen({ navigation, route }) {
  const assets = useAssets();
  const linking = useBeaconLinking(route.params?.assetId);
  if (linking.asset) return <LinkStep linking={linking} onBack={navigation.goBack} />;

  const made = linking.links.length;
  const footer = (
    <>
      <LastLink linking={linking} />
      <ActionButton label="Done" onPress={navigation.goBack} />
    </>
  );
  return (
    <Page title="Link beacons" onBack={navigation.goBack} footer={linking.total > 0 && footer}>
      <WhenLoaded what="assets" sources={[assets]}>
        {linking.total === 0 ? (
          <BlankSlate
            icon="bluetooth"
            title="No assets to link"
            message="Import your register first, then give each asset its beacon here."
            action={{ label: 'Import assets', onPress: () => navigation.replace('ImportAssets') }}
          />
        ) : (
          <BlankSlate
            icon="checkmark"
            tone="good"
            title="Every asset has a beacon"
            message={
              made > 0 ? `You linked ${countOf(made, 'beacon')}.` : 'Assets added without one will wait here.'
            }
          />
        )}
      </WhenLoaded>
    </Page>
  );
}
