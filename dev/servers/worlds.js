import { accountRef, orgRefs } from '@picket/backend/src/db/refs.js';
import { beaconFromKey, beaconKey, beaconKeyOf } from '@picket/core';
import { SPARE_BEACONS } from '../demo/company.js';

// Shared by all worlds and rising across runs, so that a page's version of one never passes for another's.
let lastVersion = Date.now();

const pick = (record, fields) => Object.fromEntries(fields.map((field) => [field, record[field]]));

/**
 * What is physically true for one organization: where each beacon lies, which Picket learns only through
 * sightings. A beacon starts where its asset was last seen, and one never seen has no position yet.
 */
function openWorld(org, { demo = null, beacons = [] }) {
  const positions = new Map(
    [...SPARE_BEACONS, ...beacons].map((beacon) => [beaconKey(beacon), beacon.position]),
  );
  let sites = [];
  let assetsByKey = new Map();
  let version = ++lastVersion;

  function takeSites(records) {
    sites = records.map((site) =>
      pick(site, ['id', 'name', 'emailEnabled', 'shape', 'vertices', 'center', 'radiusM']),
    );
  }

  function takeAssets(records) {
    assetsByKey = new Map(records.filter(beaconKeyOf).map((asset) => [beaconKeyOf(asset), asset]));
    for (const [key, { lastLat: lat, lastLng: lng }] of assetsByKey) {
      if (lat !== null && !positions.has(key)) positions.set(key, { lat, lng });
    }
  }

  const follow = (collection, take) =>
    collection.onSnapshot(({ docs }) => {
      take(docs.map((record) => record.data()));
      version = ++lastVersion;
    }, console.error);
  const stops = org ? [follow(org.sites, takeSites), follow(org.assets, takeAssets)] : [];

  function describeBeacon(key) {
    const asset = assetsByKey.get(key);
    return {
      key,
      ...beaconFromKey(key),
      position: positions.get(key) ?? null,
      asset: asset ? pick(asset, ['id', 'name', 'status', 'lastSiteId']) : null,
    };
  }
  const allBeacons = () => [...new Set([...assetsByKey.keys(), ...positions.keys()])].map(describeBeacon);

  return {
    org,
    placedAssets: () => allBeacons().filter(({ asset, position }) => asset && position),
    /** Null when nothing has changed since `knownVersion`. */
    describe: (knownVersion) =>
      knownVersion === version ? null : { version, demo, sites, beacons: allBeacons() },
    move(key, { lat, lng }) {
      positions.set(key, { lat, lng });
      version = ++lastVersion;
    },
    close: () => stops.forEach((stop) => stop()),
  };
}

export function createWorlds({ db }) {
  const worlds = new Map();
  let demoOrgId;

  function open(orgId, contents = {}) {
    if (contents.demo) demoOrgId ??= orgId;
    if (!worlds.has(orgId)) worlds.set(orgId, openWorld(orgId && orgRefs(db, orgId), contents));
    return worlds.get(orgId);
  }

  return {
    open,
    /** The world of a user's organization. Everyone else sees the demo company's, or an empty one. */
    async seenBy(userId) {
      const account = userId ? await accountRef(db, userId).get() : undefined;
      return open(account?.get('orgId') ?? demoOrgId);
    },
    close: () => worlds.forEach((world) => world.close()),
  };
}
