import { distanceM, formatCoordinates, formatLength } from '@picket/core';
import { ALERT_LOOKS } from '../../constants/alerts';
import MiniMap from '../map/MiniMap';
import { Section } from '../ui';

const ONE_PLACE_M = 200;

/** Where the first of the alerts was raised. Alerts from all over have no one place to show. */
export default function AlertPlace({ alerts }) {
  const [alert] = alerts;
  if (alerts.some((other) => distanceM(alert, other) > ONE_PLACE_M)) return null;
  const { icon, tone } = ALERT_LOOKS[alert.type];
  const margin = alert.accuracyM ? ` · within ${formatLength(alert.accuracyM)}` : '';
  return (
    <Section bare note={`${formatCoordinates(alert)}${margin}`}>
      <MiniMap point={alert} accuracyM={alert.accuracyM} icon={icon} tone={tone} />
    </Section>
  );
}
