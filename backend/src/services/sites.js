import { setTimeout as delay } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { formatNumber, LIMITS, SECOND_MS, SITE_DEFAULTS, siteSchema } from '@picket/core';
import { stageCatalogChange } from '../db/catalogVersion.js';
import { refToSave } from '../db/refs.js';
import { blocked, notFound } from '../errors.js';
import { placeAssets } from '../jobs/sites.js';
import { validate } from '../middleware/validate.js';
import { stageJob } from './jobs.js';

// These decide where an asset is, or when its reminder is due.
const PLACING_FIELDS = ['shape', 'vertices', 'center', 'radiusM', 'cooldownMin', 'alertHours'];

// Less than a phone waits for an answer.
const PLACING_WAIT_MS = 6 * SECOND_MS;

/** The change is already stored, so slow or failed placing must not read as a failed save. The schedule finishes it. */
async function waitForPlacing({ log, org }, finishPlacing) {
  const placed = finishPlacing().catch((error) =>
    log.error('Placing assets failed and will run again', { orgId: org.id, error: error.message }),
  );
  await Promise.race([placed, delay(PLACING_WAIT_MS, undefined, { ref: false })]);
}

async function requireRoomForSite(org, transaction) {
  const { count } = (await transaction.get(org.sites.count())).data();
  if (count < LIMITS.sitesPerOrganization) return;
  throw blocked(`An organization can have at most ${formatNumber(LIMITS.sitesPerOrganization)} sites`);
}

export async function saveSite(ctx, { id, draftId, ...edits }) {
  const { db, org } = ctx;
  const ref = refToSave(org.sites, { id, draftId });

  const finishPlacing = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(ref)).data();
    if (id && !stored) throw notFound('This site has been deleted');
    const site = validate(siteSchema, { ...SITE_DEFAULTS, ...stored, ...edits });
    const changed = (field) => !isDeepStrictEqual(site[field], stored?.[field]);
    if (!Object.keys(site).some(changed)) return null;

    if (stored) {
      transaction.update(ref, site);
    } else {
      await requireRoomForSite(org, transaction);
      transaction.create(ref, { ...site, id: ref.id, orgId: org.id, lastReportAt: null });
    }
    stageCatalogChange(transaction, org);
    return PLACING_FIELDS.some(changed) ? stageJob(ctx, transaction, placeAssets, {}) : null;
  });

  if (finishPlacing) await waitForPlacing(ctx, finishPlacing);
  return { id: ref.id };
}

/** Deleting a site that is already gone succeeds, so that a retry is safe. Its alerts and movements stay. */
export async function deleteSite(ctx, { id }) {
  const ref = ctx.org.sites.doc(id);
  if (!(await ref.get()).exists) return;
  const batch = ctx.db.batch().delete(ref);
  stageCatalogChange(batch, ctx.org);
  const finishPlacing = stageJob(ctx, batch, placeAssets, {});
  await batch.commit();
  await waitForPlacing(ctx, finishPlacing);
}
