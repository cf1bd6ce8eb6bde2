import { beaconKeyOf, beaconTakenReason, sameTags, tagNameKey, unique } from '@picket/core';
import { readBeaconLinks, stageBeaconLinks } from '../db/beaconIndex.js';
import { retagAlerts } from '../jobs/assets.js';
import { stageAsset } from './assets.js';
import { stageJob } from './jobs.js';
import { ensureTags, requireTags } from './tags.js';

/** Gives each row its `edits`, with tags by id, creating the tags that are missing. */
async function withEdits(ctx, rows) {
  const names = unique(rows.flatMap(({ values }) => values.tags ?? []));
  const idsByName = names.length > 0 ? await ensureTags(ctx, names) : new Map();
  return rows.map(({ id, isNew, values: { tags, beaconUuid, beaconMajor, beaconMinor, ...texts } }) => {
    const tagIds = tags && { tagIds: unique(tags.map((name) => idsByName.get(tagNameKey(name)))) };
    const beacon = beaconUuid && { beaconUuid, beaconMajor, beaconMinor };
    return { id, isNew, edits: { ...texts, ...tagIds, ...beacon } };
  });
}

/** Sorts rows into those to write and those to skip, in order, so that a row may take a beacon that an earlier one freed. */
function judge(rows, links) {
  const writes = [];
  const refusals = [];
  for (const row of rows) {
    const { id, isNew, stored, edits } = row;
    // An earlier try made it, and it may have been edited since.
    if (isNew && stored) continue;
    const key = beaconKeyOf(edits);
    const holderId = links.get(key) ?? id;
    if (!isNew && !stored) refusals.push({ id });
    else if (holderId !== id) refusals.push({ id, holderId });
    else {
      if (key && stored) links.delete(beaconKeyOf(stored));
      if (key) links.set(key, id);
      writes.push(row);
    }
  }
  return { writes, refusals };
}

async function explain({ org }, transaction, { writes, refusals }) {
  const holderRefs = unique(refusals.flatMap(({ holderId }) => holderId ?? [])).map((id) =>
    org.assets.doc(id),
  );
  const holders =
    holderRefs.length > 0 ? await transaction.getAll(...holderRefs, { fieldMask: ['name'] }) : [];
  const names = new Map(holders.map((holder) => [holder.id, holder.get('name')]));
  for (const { id, edits } of writes) if (edits.name) names.set(id, edits.name);
  return refusals.map(({ id, holderId }) => ({
    id,
    reason: holderId ? beaconTakenReason(names.get(holderId)) : 'Its asset was deleted during the import.',
  }));
}

/**
 * Writes one batch of an import that the phone has planned, in one commit, and gives the rows that it
 * `skipped` because things changed after the preview. Sending a batch again changes nothing.
 */
export async function importAssets(ctx, input) {
  if (input.rows.length === 0) return { skipped: [] };
  const { db, org } = ctx;
  const rows = await withEdits(ctx, input.rows);

  const { skipped, followUp } = await db.runTransaction(async (transaction) => {
    const [records, links] = await Promise.all([
      transaction.getAll(...rows.map(({ id }) => org.assets.doc(id))),
      rows.some(({ edits }) => edits.beaconUuid) ? readBeaconLinks(org, transaction) : new Map(),
      requireTags(ctx, unique(rows.flatMap(({ edits }) => edits.tagIds ?? [])), transaction),
    ]);
    const verdict = judge(
      rows.map((row, index) => ({ ...row, stored: records[index].data() })),
      links,
    );
    const skippedRows = await explain(ctx, transaction, verdict);

    const linkChanges = verdict.writes.flatMap((row) => stageAsset(ctx, transaction, row));
    stageBeaconLinks(transaction, org, linkChanges);
    const assetIds = verdict.writes
      .filter(({ stored, edits }) => stored && edits.tagIds && !sameTags(stored.tagIds, edits.tagIds))
      .map(({ id }) => id);
    const retag = assetIds.length > 0 ? stageJob(ctx, transaction, retagAlerts, { assetIds }) : null;
    return { skipped: skippedRows, followUp: retag };
  });
  await followUp?.();
  return { skipped };
}
