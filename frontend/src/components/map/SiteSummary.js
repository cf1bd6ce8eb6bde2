import { useNavigation } from '@react-navigation/native';
import { useSiteCounts } from '../../hooks/sites/useSiteCounts';
import { describeBoundary } from '../../utils/siteWords';
import LastReport from '../sites/LastReport';
import OutlineTile from '../sites/OutlineTile';
import SiteCounts from '../sites/SiteCounts';
import { Words } from '../ui';
import MapCard from './MapCard';

export default function SiteSummary({ site, onClose }) {
  const navigation = useNavigation();
  const countsAt = useSiteCounts();
  const open = (screen) => () => navigation.navigate(screen, { siteId: site.id });
  return (
    <MapCard
      disc={<OutlineTile boundary={site} size={48} />}
      title={site.name}
      subtitle={
        <Words variant="small" tone="muted">
          {describeBoundary(site)}
        </Words>
      }
      secondary={{ label: 'Roll call', onPress: open('RollCall') }}
      primary={{ label: 'View assets', onPress: open('Assets') }}
      onClose={onClose}
    >
      <SiteCounts counts={countsAt(site.id)} />
      <LastReport at={site.lastReportAt} />
    </MapCard>
  );
}
