import { LIMITS, beaconKeyOf, retagged, sameTags } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { stageBeaconLinks } from '../db/beaconIndex.js';
import { invalid } from '../errors.js';
import { deleteMovements, retagAlerts } from '../jobs/assets.js';
import { stageJob } from './jobs.js';
import { requireTags } from './tags.js';

/**
 * Changes many assets in one commit, then runs `job` on those that `stage` says it changed. Assets that
 * are gone are passed over, so a retry, or a colleague's deletion, does not fail the rest.
 */
async function changeAssets(ctx, assetIds, { stage, job }) {
  if (assetIds.length === 0) return { changed: 0 };
  const { changed, followUp } = await ctx.db.runTransaction(async (transaction) => {
    const records = await transaction.getAll(...assetIds.map((id) => ctx.org.assets.doc(id)));
    const assets = records
      .filter(({ exists }) => exists)
      .map((record) => ({ ...record.data(), ref: record.ref }));
    const changedIds = (await stage(transaction, assets)).map(({ id }) => id);
    const needsJob = job && changedIds.length > 0;
    return {
      changed: changedIds.length,
      followUp: needsJob ? stageJob(ctx, transaction, job, { assetIds: changedIds }) : null,
    };
  });
  await followUp?.();
  return { changed };
}

export function deleteAssets(ctx, { assetIds }) {
  function stage(transaction, assets) {
    for (const { ref } of assets) transaction.delete(ref);
    const keys = assets.map(beaconKeyOf).filter(Boolean);
    const freed = keys.map((key) => [key, null]);
    stageBeaconLinks(transaction, ctx.org, freed);
    return assets;
  }
  return changeAssets(ctx, assetIds, { stage, job: deleteMovements });
}

export function tagAssets(ctx, { assetIds, ...change }) {
  async function stage(transaction, assets) {
    await requireTags(ctx, change.addTagIds, transaction);
    const changing = assets.filter(({ tagIds }) => !sameTags(tagIds, retagged(tagIds, change)));
    for (const asset of changing) {
      const tagIds = retagged(asset.tagIds, change);
      if (tagIds.length > LIMITS.tagsPerRecord) {
        throw invalid(`“${asset.name}” would have more than ${LIMITS.tagsPerRecord} tags`);
      }
      transaction.update(asset.ref, { tagIds });
    }
    return changing;
  }
  return changeAssets(ctx, assetIds, { stage, job: retagAlerts });
}

/** An asset that is already missing keeps the time at which it was first marked. */
export function markMissing(ctx, { assetIds, missing }) {
  function stage(transaction, assets) {
    const missingSince = missing ? Timestamp.fromMillis(ctx.now) : null;
    const changing = assets.filter((asset) => Boolean(asset.missingSince) !== missing);
    for (const { ref } of changing) transaction.update(ref, { missingSince });
    return changing;
  }
  return changeAssets(ctx, assetIds, { stage });
}
