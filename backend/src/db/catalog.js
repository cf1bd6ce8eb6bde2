import { LRUCache } from 'lru-cache';
import { readBeaconLinks } from './beaconIndex.js';

// Beacon links and corners take about 200 bytes each: together 40 MB of a function's 256.
const CACHED = { links: 150_000, corners: 50_000 };

export async function readSites(org) {
  return (await org.sites.get()).docs.map((site) => site.data());
}

/** Gives `read(org, version)`: what `load(org)` gives, from memory while it is of that version. */
function keptByVersion({ load, sizeOf, maxSize }) {
  const kept = new LRUCache({
    maxSize,
    sizeCalculation: ({ value }) => Math.min(maxSize, sizeOf(value) + 1),
    // A load that is pushed out of the cache still has callers waiting for it.
    ignoreFetchAbort: true,
    fetchMethod: async (_id, _stale, { context: { org, version } }) => ({ version, value: await load(org) }),
  });
  return async function read(org, version) {
    const forceRefresh = kept.peek(org.id)?.version !== version;
    const entry = await kept.fetch(org.id, { forceRefresh, context: { org, version } });
    // A load that was already under way may have started before the change.
    return entry.version < version ? read(org, version) : entry.value;
  };
}

export const readKeptLinks = keptByVersion({
  load: readBeaconLinks,
  sizeOf: (links) => links.size,
  maxSize: CACHED.links,
});

const readKeptSites = keptByVersion({
  async load(org) {
    const sites = await readSites(org);
    return { sites, reportedAt: new Map(sites.map((site) => [site.id, site.lastReportAt?.toMillis() ?? 0])) };
  },
  sizeOf: ({ sites }) => sites.reduce((size, site) => size + 1 + (site.vertices?.length ?? 0), 0),
  maxSize: CACHED.corners,
});

/**
 * An organization's `sites` and beacon `links`, at the versions that its document names.
 * `reportedAt` holds each site's last report as far as this instance knows it.
 */
export async function readCatalog(org, { catalogVersion, sitesVersion }) {
  const [links, sites] = await Promise.all([
    readKeptLinks(org, catalogVersion),
    readKeptSites(org, sitesVersion),
  ]);
  return { version: catalogVersion, links, ...sites };
}
