import Finder from '../../components/recovery/Finder';
import { BlankSlate, Page, WhenLoaded } from '../../components/ui';
import { useAssets } from '../../context/OrgDataContext';
import { useHasRole } from '../../context/SessionContext';

export default function FindItScreen({ navigation, route: { params } }) {
  const assets = useAssets();
  const canLink = useHasRole('manager');
  const asset = assets.byId.get(params.assetId);
  if (asset?.beaconUuid) return <Finder asset={asset} />;

  const link = { label: 'Link a beacon', onPress: () => navigation.replace('LinkBeacons', params) };
  return (
    <Page title="Find it" subtitle={asset?.name} onBack={navigation.goBack}>
      <WhenLoaded what="this asset" sources={[assets]}>
        {asset ? (
          <BlankSlate
            icon="bluetooth"
            tone="quiet"
            title="No beacon yet"
            message="The phone can only find an asset that has a beacon linked."
            action={canLink && link}
          />
        ) : (
          <BlankSlate
            icon="cube-outline"
            tone="quiet"
            title="This asset isn't available"
            message="It was deleted, or it is no longer among your tags."
          />
        )}
      </WhenLoaded>
    </Page>
  );
}
