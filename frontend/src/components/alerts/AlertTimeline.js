import { describeAlert } from '@picket/core';
import { ALERT_LOOKS, REMINDER_LABELS } from '../../constants/alerts';
import { useSites } from '../../context/OrgDataContext';
import { useNow } from '../../hooks/useNow';
import { isConfirmed } from '../../sync/listContents';
import { dayAndTime } from '../../utils/times';
import { Row, Section } from '../ui';
import { acknowledgedBy } from './Acknowledgement';

function stepsOf(alert) {
  const { type, createdAt, leftAt, lastSeenThereAt, remindedAt, ackAt } = alert;
  const steps = [
    { at: lastSeenThereAt, icon: 'eye', tone: 'quiet', label: 'Last seen there' },
    { ...ALERT_LOOKS[type], at: leftAt ?? createdAt, label: describeAlert(alert) },
    { at: leftAt && createdAt, icon: 'time', tone: 'warn', label: 'Still out when alert hours began' },
    { at: remindedAt, icon: 'alarm', tone: 'warn', label: REMINDER_LABELS[type] },
    { at: ackAt, icon: 'checkmark', tone: 'brand', label: acknowledgedBy([alert]) },
  ];
  return steps.filter(({ at }) => at).sort((a, b) => a.at - b.at);
}

export default function AlertTimeline({ alert }) {
  const now = useNow();
  const siteIsGone = useSites(
    (sites) => Boolean(alert.siteId) && isConfirmed(sites) && !sites.byId.has(alert.siteId),
  );
  return (
    <Section title="What happened" note={siteIsGone && 'This site has since been deleted.'}>
      {stepsOf(alert).map(({ at, ...step }) => (
        <Row key={step.icon} {...step} detail={dayAndTime(at, now)} />
      ))}
    </Section>
  );
}
