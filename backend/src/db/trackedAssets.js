// How `track`'s state and results lie in an asset's documents.
import { nextFollowUpAt, NO_BEACON, statusAt } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { commitOptimistically, stageIfUnchanged } from './conflicts.js';

const BEACON_FIELDS = Object.keys(NO_BEACON);
// Decoding fields is much of an upload's work, so each reader takes only its own.
const HEARD_FIELDS = [...BEACON_FIELDS, 'name', 'tagIds', 'tracking', 'status', 'missingSince'];
const REVISED_FIELDS = ['name', 'tagIds', 'tracking', 'lastSeenAt', 'followUpAt'];

export const readAssets = (db, refs) => db.getAll(...refs, { fieldMask: HEARD_FIELDS });

export const stateOf = (asset) => JSON.parse(asset.get('tracking') ?? 'null');

export const followUpTimeOf = (asset) => asset.get('followUpAt')?.toMillis() ?? null;

/** Stages a state with the fields that screens and schedules read. `world` is `{ sites, timeZone }`. */
export function stageState({ now }, batch, { asset, world, state }, otherFields) {
  const followUpAt = nextFollowUpAt({ ...world, state });
  stageIfUnchanged(batch, asset, {
    ...otherFields,
    status: statusAt(state, now),
    currentSiteId: state.currentSiteId,
    lastSiteId: state.lastSiteId,
    lastSeenAt: Timestamp.fromMillis(state.lastSeenAt),
    lastLat: state.lastFix.lat,
    lastLng: state.lastFix.lng,
    lastAccuracyM: state.lastFix.accuracyM,
    tracking: JSON.stringify(state),
    followUpAt: followUpAt && Timestamp.fromMillis(followUpAt),
  });
}

/** Commits `stage(batch, assets)`, which says whether it staged anything. A conflict reads them again. */
export function reviseAssets(ctx, found, stage) {
  return commitOptimistically(ctx, async (batch, attempt) => {
    const assets =
      attempt === 0
        ? found
        : await ctx.db.getAll(...found.map(({ ref }) => ref), { fieldMask: REVISED_FIELDS });
    return {
      staged: stage(
        batch,
        assets.filter(({ exists }) => exists),
      ),
    };
  });
}
