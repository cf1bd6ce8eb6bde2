import AlertAsset from '../../components/alerts/AlertAsset';
import AlertHero from '../../components/alerts/AlertHero';
import AlertPage from '../../components/alerts/AlertPage';
import AlertPlace from '../../components/alerts/AlertPlace';
import AlertTimeline from '../../components/alerts/AlertTimeline';
import DeliveryReport from '../../components/alerts/DeliveryReport';
import OfflineBar from '../../components/assets/OfflineBar';
import { useSites } from '../../context/OrgDataContext';
import { useHasRole } from '../../context/SessionContext';
import { useAlert } from '../../hooks/alerts/useAlerts';

export default function AlertDetailScreen({ route }) {
  const live = useAlert(route.params.alertId);
  const sites = useSites();
  const seesDelivery = useHasRole('manager');
  const alert = live.record;
  const alerts = alert ? [alert] : [];

  return (
    <AlertPage scroll live={live} alerts={alerts}>
      {alert && (
        <>
          <OfflineBar list={sites} />
          <AlertHero alerts={alerts} />
          <AlertPlace alerts={alerts} />
          <AlertAsset alert={alert} />
          <AlertTimeline alert={alert} />
          {seesDelivery && <DeliveryReport title="Delivery" delivery={alert.delivery} />}
          {seesDelivery && alert.reminderDelivery && (
            <DeliveryReport title="Delivery of the reminder" delivery={alert.reminderDelivery} />
          )}
        </>
      )}
    </AlertPage>
  );
}
