import { beaconKeyOf, canSee, groupBy, indexSites, screenUpload } from '@picket/core';
import { readCatalog } from '../db/catalog.js';
import { commitOptimistically } from '../db/conflicts.js';
import { readLatestSightings, scanRefFor, stageScan } from '../db/scans.js';
import { readAssets } from '../db/trackedAssets.js';
import { deviceSignedOut, notFound } from '../errors.js';
import { authenticateDevice, stageLastScan } from './devices.js';
import { evaluate, stageOutcomes } from './evaluation.js';
import { siteNameOf } from './movements.js';
import { followOverlooked, yieldToNewer } from './quietSightings.js';
import { stageSiteReports } from './siteReports.js';

/** The assets that these sightings are of. One that changed its beacon a moment ago is left out. */
async function readHeardAssets({ db, org }, links, byBeacon) {
  const keys = [...byBeacon.keys()].filter((key) => links.has(key));
  if (keys.length === 0) return [];
  // In one order everywhere, so that overlapping commits queue instead of blocking each other.
  const refs = keys.sort().map((key) => org.assets.doc(links.get(key)));
  const assets = await readAssets(db, refs);
  return assets
    .map((asset, i) => ({ asset, key: keys[i] }))
    .filter(({ asset, key }) => asset.exists && beaconKeyOf(asset.data()) === key);
}

/** Each asset's sightings with the site that they lie in, and when each site was last heard from. */
function locateSightings({ sites }, heard, byBeacon) {
  const index = indexSites(sites);
  const heardAt = new Map();
  const locate = (sighting) => {
    const siteIds = index.idsAround(sighting);
    for (const id of siteIds) heardAt.set(id, Math.max(heardAt.get(id) ?? 0, sighting.seenAt));
    return { ...sighting, siteId: siteIds[0] ?? null };
  };
  return {
    heardAt,
    byAsset: new Map(heard.map(({ asset, key }) => [asset.id, byBeacon.get(key).map(locate)])),
  };
}

function receiptFor({ sightings, rejected }, linkedKeys, catalog) {
  const unlinked = sightings.filter(({ key }) => !linkedKeys.has(key));
  return {
    accepted: sightings.length - unlinked.length,
    rejected: [...rejected, ...unlinked.map(({ id }) => ({ id, reason: 'beacon_not_linked' }))],
    catalogVersion: catalog.version,
  };
}

/** Reads what an upload touches and stages all that follows from it: the whole upload is one commit. */
async function stageUpload(ctx, batch, { device, organization, scan, screened }) {
  if (!organization.exists) throw deviceSignedOut();
  const catalog = await readCatalog(ctx.org, organization.data());
  if (scan.exists) return { receipt: receiptFor(screened, catalog.links, catalog) };

  const byBeacon = groupBy(screened.sightings, ({ key }) => key);
  const heard = await readHeardAssets(ctx, catalog.links, byBeacon);
  const receipt = receiptFor(screened, new Set(heard.map(({ key }) => key)), catalog);
  if (heard.length === 0) return { receipt };

  const world = { sites: catalog.sites, timeZone: organization.get('timeZone') };
  const { byAsset, heardAt } = locateSightings(world, heard, byBeacon);
  const evaluated = heard.map(({ asset }) => evaluate(world, { asset, sightings: byAsset.get(asset.id) }));
  const [outcomes] = await Promise.all([
    yieldToNewer(ctx, world, evaluated),
    stageSiteReports(ctx, batch, catalog, heardAt),
  ]);

  const evaluation = { world, groupId: scan.id, outcomes };
  stageOutcomes(ctx, batch, evaluation);
  const siteNames = Object.fromEntries([...heardAt.keys()].map((id) => [id, siteNameOf(world, id)]));
  stageScan(ctx, batch, { ref: scan.ref, device, byAsset, siteNames });
  stageLastScan(ctx, batch, device);
  return { staged: true, receipt, evaluation };
}

export async function reportSightings(callerCtx, upload) {
  const organizationAndScan = (org, deviceId) => [org.doc, scanRefFor(org, deviceId, upload.sightings)];
  const { org, device, others } = await authenticateDevice(callerCtx, upload, organizationAndScan);
  const ctx = { ...callerCtx, org };
  const screened = screenUpload(upload, ctx.now);
  const { receipt, evaluation } = await commitOptimistically(ctx, async (batch, attempt) => {
    const [organization, scan] =
      attempt === 0 ? others : await ctx.db.getAll(...organizationAndScan(org, device.id));
    return stageUpload(ctx, batch, { device, organization, scan, screened });
  });
  if (evaluation) await followOverlooked(ctx, evaluation);
  return receipt;
}

export async function listSightings({ org, member }, { assetId }) {
  const asset = await org.assets.doc(assetId).get();
  if (!asset.exists || !canSee(member, asset.data())) throw notFound('That asset no longer exists');
  return { sightings: await readLatestSightings(org, asset) };
}
