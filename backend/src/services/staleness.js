import { chunk, statusAt, UNKNOWN_AFTER_MS } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import pLimit from 'p-limit';
import { stageIfUnchanged } from '../db/conflicts.js';
import { organizationsIn, orgRefs } from '../db/refs.js';
import { reviseAssets } from '../db/trackedAssets.js';
import { forDueAssets } from './dueAssets.js';

const ASSETS_PER_COMMIT = 500;
const ORGANIZATIONS_AT_ONCE = 8;

function markUnknown(ctx, found) {
  const isStale = (asset) =>
    statusAt({ lastSeenAt: asset.get('lastSeenAt')?.toMillis() }, ctx.now) === 'unknown';
  const stage = (batch, assets) => {
    const stale = assets.filter(isStale);
    for (const asset of stale) stageIfUnchanged(batch, asset, { status: 'unknown' });
    return stale.length > 0;
  };
  return Promise.all(chunk(found, ASSETS_PER_COMMIT).map((assets) => reviseAssets(ctx, assets, stage)));
}

// Not a collection group query: its index would take every company's rising times at one end, where Firestore
// allows 500 writes a second.
const staleAssetsOf = ({ db, now }, orgId) =>
  orgRefs(db, orgId)
    .assets.where('status', 'in', ['on_site', 'off_site'])
    .where('lastSeenAt', '<=', Timestamp.fromMillis(now - UNKNOWN_AFTER_MS))
    .orderBy('lastSeenAt')
    .select('lastSeenAt');

/** Sets assets that nobody has heard for 30 minutes to Unknown. Their settled place stays, and nothing is raised. */
export async function markStaleAssets(ctx) {
  const { docs } = await organizationsIn(ctx.db).select().get();
  await pLimit(ORGANIZATIONS_AT_ONCE).map(docs, ({ id }) =>
    forDueAssets(ctx, staleAssetsOf(ctx, id), markUnknown),
  );
}
