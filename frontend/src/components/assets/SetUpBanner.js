import { useNavigation } from '@react-navigation/native';
import { useAssets, useSites } from '../../context/OrgDataContext';
import { useHasRole } from '../../context/SessionContext';
import { isConfirmed } from '../../sync/listContents';
import { Banner } from '../ui';

/** Names the step that still keeps a new organization from getting any alert. */
export default function SetUpBanner() {
  const { navigate } = useNavigation();
  const lacksSites = useSites((sites) => isConfirmed(sites) && sites.items.length === 0);
  const lacksBeacons = useAssets(
    (assets) => isConfirmed(assets) && !assets.items.some(({ beaconUuid }) => beaconUuid),
  );
  if (!useHasRole('manager')) return null;

  if (lacksSites) {
    return (
      <Banner
        icon="shapes"
        title="Next, draw a site"
        message="Alerts start once there is a boundary to cross."
        action={{ label: 'Add site', onPress: () => navigate('SiteEdit') }}
      />
    );
  }
  return (
    lacksBeacons && (
      <Banner
        icon="bluetooth"
        title="Next, link the beacons"
        message="Picket watches an asset once it has one."
        action={{ label: 'Start linking', onPress: () => navigate('LinkBeacons') }}
      />
    )
  );
}
