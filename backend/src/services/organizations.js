import { FORMAT_VERSION } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { stageCatalogChange } from '../db/catalogVersion.js';
import { organizationsIn, orgRefs } from '../db/refs.js';
import { placeAssets } from '../jobs/sites.js';
import { stageJob } from './jobs.js';

/** Stages a new organization and gives its refs. */
export function stageOrganization({ db, now }, writer, { name, timeZone }) {
  const org = orgRefs(db, organizationsIn(db).doc().id);
  writer.create(org.doc, {
    id: org.id,
    name,
    timeZone,
    createdAt: Timestamp.fromMillis(now),
    catalogVersion: 0,
    sitesVersion: 0,
    formatVersion: FORMAT_VERSION,
  });
  return org;
}

export async function saveOrganization(ctx, { name, timeZone }) {
  const { db, org } = ctx;
  const finishPlacing = await db.runTransaction(async (transaction) => {
    const stored = await transaction.get(org.doc);
    transaction.update(org.doc, { name, timeZone });
    if (stored.get('timeZone') === timeZone) return null;
    // Alert hours move with the zone, and so do the follow-ups that wait for them.
    stageCatalogChange(transaction, org);
    return stageJob(ctx, transaction, placeAssets, {});
  });
  await finishPlacing?.();
}
