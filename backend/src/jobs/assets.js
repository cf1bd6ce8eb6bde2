import { chunk, sameTags, unique } from '@picket/core';
import pLimit from 'p-limit';
import { pagesOf } from '../db/pages.js';
import { movementsOf } from '../db/refs.js';
import { sweep } from '../db/sweep.js';

const IDS_PER_QUERY = 30;
const WRITES_PER_COMMIT = 400;
const QUERIES_AT_ONCE = 25;

async function readTagsByAsset(reader, org, assetIds) {
  const assets = await reader.getAll(...assetIds.map((id) => org.assets.doc(id)), { fieldMask: ['tagIds'] });
  return new Map(assets.filter((asset) => asset.exists).map((asset) => [asset.id, asset.get('tagIds')]));
}

/** Each alert whose tags are not its asset's, with the tags that it should have. */
async function findMistagged(reader, org, alerts) {
  const tagsByAsset = await readTagsByAsset(reader, org, unique(alerts.map((alert) => alert.get('assetId'))));
  return alerts
    .map((alert) => ({ alert, tagIds: tagsByAsset.get(alert.get('assetId')) }))
    .filter(({ alert, tagIds }) => tagIds && !sameTags(alert.get('tagIds'), tagIds));
}

async function retagAlertsOf({ db, org }, assetIds) {
  const alerts = org.alerts.where('assetId', 'in', assetIds).select('assetId', 'tagIds');
  for await (const page of pagesOf(alerts, WRITES_PER_COMMIT)) {
    // The assets' tags are read inside the transaction, so that a slow job cannot undo a later edit's.
    // The query stays outside, where it holds no lock that the other queries' commits would wait for.
    await db.runTransaction(async (transaction) => {
      const mistagged = await findMistagged(transaction, org, page);
      for (const { alert, tagIds } of mistagged) transaction.update(alert.ref, { tagIds });
    });
  }
}

/** Staff see an alert by its own tags, so these follow its asset's. */
export const retagAlerts = {
  name: 'retagAlerts',
  run: (ctx, { assetIds }) =>
    pLimit(QUERIES_AT_ONCE).map(chunk(assetIds, IDS_PER_QUERY), (ids) => retagAlertsOf(ctx, ids)),
};

export const deleteMovements = {
  name: 'deleteMovements',
  run: ({ org }, { assetIds }) =>
    pLimit(QUERIES_AT_ONCE).map(assetIds, (id) =>
      sweep(movementsOf(org.assets.doc(id)), (batch, ref) => batch.delete(ref)),
    ),
};
