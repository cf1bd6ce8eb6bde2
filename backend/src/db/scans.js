// One document holds one upload. Each asset's sightings are a JSON string in the `sightings` map: it encodes
// far faster than nested maps, and a query can fetch one asset's alone.
import { LIMITS } from '@picket/core';
import { FieldPath, Timestamp } from 'firebase-admin/firestore';
import { digest } from '../digest.js';
import { pagesOf } from './pages.js';

// A few more than are shown, since the last of them only prove that nothing newer is left.
const HISTORY_PAGE = LIMITS.sightingsShown + 10;

const sightingsField = (assetId) => new FieldPath('sightings', assetId);

// Sightings are nearly all that a company stores, and field names would be a third of each.
const PACKED_FIELDS = ['id', 'seenAt', 'lat', 'lng', 'accuracyM', 'rssi', 'siteId'];

const packSightings = (sightings) =>
  JSON.stringify(sightings.map((sighting) => PACKED_FIELDS.map((field) => sighting[field])));

export const unpackSightings = (text) =>
  JSON.parse(text).map((values) => Object.fromEntries(PACKED_FIELDS.map((field, i) => [field, values[i]])));

/** The same sightings from the same device always name the same document. */
export function scanRefFor(org, deviceId, records) {
  const ids = records.map((record) => (typeof record?.id === 'string' ? record.id : ''));
  return org.scans.doc(digest(deviceId, ids.sort()));
}

/** Stages an upload's sightings, given by asset id. The commit fails if the upload is already stored. */
export function stageScan({ org, now }, batch, { ref, device, byAsset, siteNames }) {
  const times = [...byAsset.values()].flat().map(({ seenAt }) => seenAt);
  batch.create(ref, {
    id: ref.id,
    orgId: org.id,
    deviceId: device.id,
    receivedAt: Timestamp.fromMillis(now),
    oldestSeenAt: Timestamp.fromMillis(Math.min(...times)),
    newestSeenAt: Timestamp.fromMillis(Math.max(...times)),
    assetIds: [...byAsset.keys()],
    siteNames,
    sightings: Object.fromEntries(
      [...byAsset].map(([assetId, sightings]) => [assetId, packSightings(sightings)]),
    ),
  });
}

function sightingsIn(scan, asset) {
  // An asset that is deleted and imported again has its old id, but not its old history.
  if (scan.createTime < asset.createTime) return [];
  return unpackSightings(scan.get(sightingsField(asset.id)) ?? '[]');
}

/** Reads the uploads that overlap a short span, and gives a function from an asset to its sightings in them. */
export async function readScansBetween(org, from, to) {
  const { docs } = await org.scans
    .where('newestSeenAt', '>', Timestamp.fromMillis(from))
    .where('oldestSeenAt', '<', Timestamp.fromMillis(to))
    .orderBy('newestSeenAt')
    .orderBy('oldestSeenAt')
    .select('sightings')
    .get();
  return (asset) => docs.flatMap((scan) => sightingsIn(scan, asset));
}

/** An asset's latest sightings, newest first. Uploads overlap in time, so they are merged. */
export async function readLatestSightings(org, asset) {
  const scans = org.scans
    .where('assetIds', 'array-contains', asset.id)
    .orderBy('newestSeenAt', 'desc')
    .select('receivedAt', 'newestSeenAt', 'siteNames', sightingsField(asset.id));
  const byId = new Map();
  let latest = [];
  for await (const page of pagesOf(scans, HISTORY_PAGE)) {
    for (const scan of page) {
      const shared = { assetId: asset.id, receivedAt: scan.get('receivedAt').toMillis() };
      const siteNames = scan.get('siteNames');
      for (const sighting of sightingsIn(scan, asset)) {
        byId.set(sighting.id, { ...sighting, ...shared, siteName: siteNames[sighting.siteId] ?? null });
      }
    }
    latest = [...byId.values()].sort((a, b) => b.seenAt - a.seenAt).slice(0, LIMITS.sightingsShown);
    if (latest[LIMITS.sightingsShown - 1]?.seenAt >= page.at(-1).get('newestSeenAt').toMillis()) break;
  }
  return latest;
}
