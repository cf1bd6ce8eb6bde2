import { formatCoordinates, formatLength } from '@picket/core';
import { ALERT_LOOKS } from '../../constants/alerts';
import { clockTime } from '../../utils/times';
import MiniMap from '../map/MiniMap';
import { Section } from '../ui';

export default function AlertPlace({ alert }) {
  const { icon, tone } = ALERT_LOOKS[alert.type];
  const margin = alert.accuracyM ? ` (±${formatLength(alert.accuracyM)})` : '';
  return (
    <Section bare note={`Position at ${clockTime(alert.createdAt)}: ${formatCoordinates(alert)}${margin}`}>
      <MiniMap point={alert} accuracyM={alert.accuracyM} icon={icon} tone={tone} />
    </Section>
  );
}
