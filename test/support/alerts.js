import '../../dev/localEnvironment.js';
import { randomUUID } from 'node:crypto';
import { alertIdOf, stageAlerts } from '../../backend/src/services/alerts.js';

const PLAIN_ALERT = {
  type: 'left',
  assetName: 'Hammer drill',
  tagIds: [],
  siteId: 'north-yard',
  siteName: 'North Yard',
  lat: 41.8781,
  lng: -87.6298,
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
