import RollCallStart from '../../components/recovery/RollCallStart';
import RollCallWalk from '../../components/recovery/RollCallWalk';
import SiteChooser from '../../components/recovery/SiteChooser';
import { Page, WhenLoaded } from '../../components/ui';
import { useAssets, useSites } from '../../context/OrgDataContext';
import { useRollCall } from '../../hooks/recovery/useRollCall';

function SiteRollCall({ site }) {
  const { earlier, rollCall, setRollCall } = useRollCall(site.id);
  if (!rollCall) return <RollCallStart site={site} earlier={earlier} onOpen={setRollCall} />;
  return <RollCallWalk site={site} rollCall={rollCall} onChange={setRollCall} />;
}

export default function RollCallScreen({ navigation, route }) {
  const sites = useSites();
  const assets = useAssets();
  const site = sites.byId.get(route.params?.siteId);
  if (site && assets.phase === 'ready') return <SiteRollCall key={site.id} site={site} />;

  return (
    <Page title="Roll call" onBack={navigation.goBack}>
      <WhenLoaded what="sites and assets" sources={[sites, assets]}>
        <SiteChooser
          sites={sites.items}
          assets={assets.items}
          onChoose={(siteId) => navigation.push('RollCall', { siteId })}
        />
      </WhenLoaded>
    </Page>
  );
}
