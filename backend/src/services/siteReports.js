// A site's `lastReportAt` tells "nobody has scanned here" from "others were heard here and this was not".
import { STORE_EVERY_MS } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { stageIfUnchanged } from '../db/conflicts.js';

const isDue = (catalog, siteId, at) => at - catalog.reportedAt.get(siteId) >= STORE_EVERY_MS;

/** Stages each site's newest time from `heardAt`, a Map by site id, at most once a minute and never backwards. */
export async function stageSiteReports({ db, org }, batch, catalog, heardAt) {
  const refs = [...heardAt].filter(([id, at]) => isDue(catalog, id, at)).map(([id]) => org.sites.doc(id));
  if (refs.length === 0) return;
  for (const site of await db.getAll(...refs, { fieldMask: ['lastReportAt'] })) {
    const at = heardAt.get(site.id);
    catalog.reportedAt.set(site.id, site.get('lastReportAt')?.toMillis() ?? 0);
    if (site.exists && isDue(catalog, site.id, at)) {
      stageIfUnchanged(batch, site, { lastReportAt: Timestamp.fromMillis(at) });
    }
  }
}
