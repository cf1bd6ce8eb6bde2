// How `track`'s state and results lie in an asset's documents.
import { nextFollowUpAt, statusAt } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { commitOptimistically, stageIfUnchanged } from './conflicts.js';

const BEACON_FIELDS = ['beaconUuid', 'beaconMajor', 'beaconMinor'];
const TRACKED_FIELDS = ['name', 'tagIds', 'status', 'lastSeenAt', 'tracking', 'followUpAt', 'missingSince'];

export const readAssets = (db, refs) =>
  db.getAll(...refs, { fieldMask: [...BEACON_FIELDS, ...TRACKED_FIELDS] });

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
        : await readAssets(
            ctx.db,
            found.map(({ ref }) => ref),
          );
    return {
      staged: stage(
        batch,
        assets.filter(({ exists }) => exists),
      ),
    };
  });
}
