import { formatNumber } from '@picket/core';
import { fetchAlerts } from '../../api/alerts';
import { useAnnounce } from '../../context/FeedbackContext';
import { useExportAlerts } from '../../hooks/registers/useExports';
import { useViewer } from '../../hooks/useViewer';
import { RoundButton } from '../ui';

const MOST_EXPORTED = 20_000;

/** Shares the alerts that match the filters as a CSV file. */
export default function ExportAlertsButton({ filters }) {
  const viewer = useViewer();
  const announce = useAnnounce();
  const { run, busy } = useExportAlerts();

  async function exportAlerts() {
    let isCut = false;
    await run(async (firebase) => {
      const alerts = await fetchAlerts(firebase, { viewer, filters, count: MOST_EXPORTED });
      isCut = alerts.length === MOST_EXPORTED;
      return alerts;
    });
    // Said afterwards, since the share sheet would cover it.
    if (isCut) announce(`An export holds only the newest ${formatNumber(MOST_EXPORTED)} alerts`, 'bad');
  }

  return (
    <RoundButton
      icon="share-outline"
      kind="tinted"
      label="Export alerts"
      disabled={busy}
      onPress={exportAlerts}
    />
  );
}
