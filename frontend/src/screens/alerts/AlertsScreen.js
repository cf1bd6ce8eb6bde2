import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AlertFeed from '../../components/alerts/AlertFeed';
import AlertFilters from '../../components/alerts/AlertFilters';
import ChannelBanner from '../../components/alerts/ChannelBanner';
import ExportAlertsButton from '../../components/alerts/ExportAlertsButton';
import OfflineBar from '../../components/assets/OfflineBar';
import ScanningBanner from '../../components/scanning/ScanningBanner';
import { Page } from '../../components/ui';
import { useSites } from '../../context/OrgDataContext';
import { useHasRole } from '../../context/SessionContext';
import { space } from '../../theme';

const ALL_ALERTS = { unacknowledged: false, type: null, siteId: null };

export default function AlertsScreen() {
  const sites = useSites();
  const isAdmin = useHasRole('admin');
  const [filters, setFilters] = useState(ALL_ALERTS);
  // A filter on a deleted site would hide every new alert, with no chip to show it.
  if (filters.siteId && !sites.byId.has(filters.siteId)) setFilters({ ...filters, siteId: null });

  return (
    <Page title="Alerts" actions={<ExportAlertsButton filters={filters} />}>
      <ScanningBanner style={styles.banner} />
      <OfflineBar list={sites} style={styles.banner} />
      {isAdmin && <ChannelBanner style={styles.banner} />}
      <AlertFilters filters={filters} onChange={setFilters} />
      <AlertFeed
        key={JSON.stringify(filters)}
        filters={filters}
        onClearFilters={() => setFilters(ALL_ALERTS)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: space.lg, marginBottom: space.sm } });
