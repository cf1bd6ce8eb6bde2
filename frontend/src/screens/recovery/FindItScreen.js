import AssetGate from '../../components/assets/AssetGate';
import Finder from '../../components/recovery/Finder';
import { BlankSlate, Page } from '../../components/ui';
import { useHasRole } from '../../context/SessionContext';

export default function FindItScreen({ navigation, route: { params } }) {
  const canLink = useHasRole('manager');
  const link = { label: 'Link a beacon', onPress: () => navigation.replace('LinkBeacons', params) };
  return (
    <AssetGate assetId={params.assetId} title="Find it">
      {(asset) =>
        asset.beaconUuid ? (
          <Finder asset={asset} />
        ) : (
          <Page title="Find it" subtitle={asset.name} onBack={navigation.goBack}>
            <BlankSlate
              icon="bluetooth"
              tone="quiet"
              title="No beacon yet"
              message="The phone can only find an asset that has a beacon linked."
              action={canLink && link}
            />
          </Page>
        )
      }
    </AssetGate>
  );
}
