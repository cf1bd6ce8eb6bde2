import { BLANK_ASSET, NO_BEACON, UNTRACKED, beaconKeyOf, lackingBeaconParts, sameTags } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { findLinkedAssetId, stageBeaconLinks } from '../db/beaconIndex.js';
import { refToSave } from '../db/refs.js';
import { conflict, invalid, notFound } from '../errors.js';
import { retagAlerts } from '../jobs/assets.js';
import { stageJob } from './jobs.js';
import { requireTags } from './tags.js';

/**
 * Stages the editable fields in `edits` onto an asset, which is new when `stored` is undefined. Gives the
 * changes that must go to `stageBeaconLinks` in the same commit.
 */
export function stageAsset({ org, user, now }, writer, { id, stored, edits }) {
  const oldKey = stored ? beaconKeyOf(stored) : null;
  const newKey = beaconKeyOf({ ...stored, ...edits });
  const ref = org.assets.doc(id);
  if (stored) {
    // Where the old beacon was says nothing about the new one.
    writer.update(ref, newKey === oldKey ? edits : { ...edits, ...UNTRACKED });
  } else {
    const origin = { id, orgId: org.id, createdBy: user.id, createdAt: Timestamp.fromMillis(now) };
    writer.create(ref, { ...BLANK_ASSET, ...edits, ...UNTRACKED, missingSince: null, ...origin });
  }
  if (newKey === oldKey) return [];
  return [oldKey && [oldKey, null], newKey && [newKey, id]].filter(Boolean);
}

async function requireFreeBeacon({ org }, transaction, key) {
  const assetId = await findLinkedAssetId(transaction, org, key);
  if (!assetId) return;
  const holder = await transaction.get(org.assets.doc(assetId));
  throw conflict(`This beacon is already linked to “${holder.get('name')}”`, {
    field: 'beaconUuid',
    reason: 'beacon-linked',
    assetId,
  });
}

/** A draft that already exists is an earlier try whose answer was lost, so it is updated. */
export async function saveAsset(ctx, { id, draftId, onlyIfUnlinked, ...fields }) {
  const { db, org } = ctx;
  const ref = refToSave(org.assets, { id, draftId });
  const edits = fields.beaconUuid === null ? { ...NO_BEACON, ...fields } : fields;

  const followUp = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data();
    if (id && !stored) throw notFound('This asset has been deleted');
    if (Object.keys(edits).length === 0) return null;

    const before = stored ?? BLANK_ASSET;
    const after = { ...before, ...edits };
    const [lacking] = lackingBeaconParts(after);
    if (lacking) throw invalid(lacking.message, { field: lacking.field });
    if (edits.tagIds) await requireTags(ctx, edits.tagIds, transaction);
    const key = beaconKeyOf(after);
    if (key && key !== beaconKeyOf(before)) {
      if (onlyIfUnlinked && before.beaconUuid)
        throw conflict('Someone has just linked another beacon to this asset');
      await requireFreeBeacon(ctx, transaction, key);
    }

    stageBeaconLinks(transaction, org, stageAsset(ctx, transaction, { id: ref.id, stored, edits }));
    const wasRetagged = stored && !sameTags(before.tagIds, after.tagIds);
    return wasRetagged ? stageJob(ctx, transaction, retagAlerts, { assetIds: [ref.id] }) : null;
  });
  await followUp?.();
  return { id: ref.id };
}
