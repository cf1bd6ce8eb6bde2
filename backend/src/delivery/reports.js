import { isDeepStrictEqual } from 'node:util';

function stateOf({ carried, configured, isLast }, { reached, missed }) {
  if (!carried) return 'off';
  if (!configured) return 'not_configured';
  if (missed > 0) return isLast ? 'failed' : 'retrying';
  return reached > 0 ? 'sent' : 'nobody';
}

/**
 * Stages on each alert how a channel has fared: its `state`, how many `people` may see the alert, how many of
 * them were `reached`, and how many have an address that was `missed`.
 */
export function stageReports({ org }, batch, { entry, alerts, isLast }, round) {
  const { channel, configured, recipients, reached, missed } = round;
  const tallies = new Map(alerts.map((alert) => [alert, { people: 0, reached: 0, missed: 0 }]));
  for (const { key, alerts: visible } of recipients) {
    for (const tally of visible.map((alert) => tallies.get(alert))) {
      tally.people += 1;
      if (reached.has(key)) tally.reached += 1;
      if (missed.has(key)) tally.missed += 1;
    }
  }

  const field = entry.reminder ? 'reminderDelivery' : 'delivery';
  for (const [alert, tally] of tallies) {
    const report = {
      state: stateOf({ carried: channel.carries(alert), configured, isLast }, tally),
      ...tally,
    };
    if (isDeepStrictEqual(report, { ...alert[field]?.[channel.name] })) continue;
    batch.update(org.alerts.doc(alert.id), {
      [`${field}.${channel.name}`]: report,
      ...(!entry.reminder && { [channel.sentField]: report.state === 'sent' }),
    });
  }
}
