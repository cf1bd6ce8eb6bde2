import { acknowledgeAlerts } from '../../api/alerts';
import { useAnnounce } from '../../context/FeedbackContext';
import { useAdapters } from '../../context/RuntimeContext';
import { useAction } from '../useAction';

/** `run` acknowledges those of the alerts that are still `open`. */
export function useAcknowledge(alerts) {
  const { haptics } = useAdapters();
  const announce = useAnnounce();
  const openIds = alerts.filter(({ ackAt }) => !ackAt).map(({ id }) => id);

  const action = useAction(async (firebase) => {
    haptics.tap();
    const acknowledged = await acknowledgeAlerts(firebase, openIds);
    if (acknowledged === 0) announce('Already acknowledged');
  }, "Couldn't acknowledge, retry");

  return { ...action, open: openIds.length };
}
