import { useNewestAlerts } from './useAlerts';

const UNACKNOWLEDGED = { unacknowledged: true };
const LARGEST_COUNT = 99;

/** The Alerts tab's options: how many alerts nobody has acknowledged. */
export function useAlertBadge() {
  const count = useNewestAlerts(UNACKNOWLEDGED, LARGEST_COUNT + 1).items?.length;
  if (!count) return {};
  const tabBarBadge = count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count;
  return { tabBarBadge, tabBarAccessibilityLabel: `Alerts, ${tabBarBadge} unacknowledged` };
}
