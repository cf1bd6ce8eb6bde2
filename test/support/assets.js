import '../../dev/localEnvironment.js';
import { randomUUID } from 'node:crypto';
import { chunk, LIMITS, MINUTE_MS, offsetBy } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { stageBeaconLinks } from '../../backend/src/db/beaconIndex.js';
import { stageAsset } from '../../backend/src/services/assets.js';

export const STOCK_UUID = '7b1d0c52-94ae-4f36-8a41-c05e2d9f6b13';

export const beaconNumbered = (beaconMinor) => ({ beaconUuid: STOCK_UUID, beaconMajor: 1, beaconMinor });

export const minutesAgo = (minutes) => Timestamp.fromMillis(Date.now() - minutes * MINUTE_MS);

/** The tracking fields of an asset heard at the centre of a round site. */
export function seenIn({ id, center }, minutes = 0) {
  const position = { lastLat: center.lat, lastLng: center.lng, lastAccuracyM: 8 };
  return {
    status: 'on_site',
    currentSiteId: id,
    lastSiteId: id,
    lastSeenAt: minutesAgo(minutes),
    ...position,
  };
}

export const seenAfterLeaving = (site, minutes) => ({
  ...seenIn({ ...site, center: offsetBy(site.center, { eastM: 0, northM: 160 }) }, minutes),
  status: 'off_site',
  currentSiteId: null,
});

/** Stores many assets quickly, each in a `state` that no journey led to. Gives their ids. */
export async function stockAssets({ backend, org, admin }, assets) {
  const ctx = backend.context({ org, user: { id: admin.userId } });
  const records = assets.map(({ state, ...edits }) => ({ id: randomUUID(), edits, state }));
  for (const some of chunk(records, LIMITS.recordsPerCall)) {
    const batch = ctx.db.batch();
    const links = some.flatMap((record) => stageAsset(ctx, batch, record));
    stageBeaconLinks(batch, org, links);
    for (const { id, state } of some) if (state) batch.update(org.assets.doc(id), state);
    await batch.commit();
  }
  return records.map(({ id }) => id);
}
