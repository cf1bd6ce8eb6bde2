import { chunk, statusAt, UNKNOWN_AFTER_MS } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { stageIfUnchanged } from '../db/conflicts.js';
import { reviseAssets } from '../db/trackedAssets.js';
import { forDueAssets } from './dueAssets.js';

const ASSETS_PER_COMMIT = 500;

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

/** Sets assets that nobody has heard for 30 minutes to Unknown. Their settled place stays, and nothing is raised. */
export function markStaleAssets(ctx) {
  const stale = ctx.db
    .collectionGroup('assets')
    .where('status', 'in', ['on_site', 'off_site'])
    .where('lastSeenAt', '<=', Timestamp.fromMillis(ctx.now - UNKNOWN_AFTER_MS))
    .orderBy('lastSeenAt')
    .select('lastSeenAt');
  return forDueAssets(ctx, stale, markUnknown);
}
