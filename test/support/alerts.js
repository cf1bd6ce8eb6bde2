import '../../dev/localEnvironment.js';
import { randomUUID } from 'node:crypto';
import { alertIdOf, stageAlerts, stageReminders } from '../../backend/src/services/alerts.js';
import { ORIGIN } from '../../dev/world/origin.js';

const PLAIN_ALERT = {
  type: 'left',
  assetName: 'Hammer drill',
  tagIds: [],
  siteId: 'north-yard',
  siteName: 'North Yard',
  ...ORIGIN,
  accuracyM: 8,
};

/** Stores alerts as one upload would, without the journey behind them. Gives their `ids` and `groupId`. */
export async function raiseAlerts({ backend, org }, differences = [{}]) {
  const ctx = backend.context({ org });
  const groupId = randomUUID();
  const alerts = differences.map((own) => ({ ...PLAIN_ALERT, assetId: randomUUID(), at: ctx.now, ...own }));
  const batch = ctx.db.batch();
  stageAlerts(ctx, batch, { groupId, alerts });
  await batch.commit();
  return { groupId, ids: alerts.map(alertIdOf) };
}

/** The differences for `count` tools that move together, named "Tool 1" and so on. */
export const vanLoad = (count, shared) =>
  Array.from({ length: count }, (_, index) => ({ assetName: `Tool ${index + 1}`, ...shared }));

export async function remindOf({ backend, org }, alertIds) {
  const batch = backend.db.batch();
  stageReminders(backend.context({ org }), batch, { alertIds });
  await batch.commit();
}
