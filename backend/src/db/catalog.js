import { LRUCache } from 'lru-cache';
import { readBeaconLinks } from './beaconIndex.js';

// Beacon links and corners, at about 200 bytes each: 40 MB of a function's 256.
const CACHED_ITEMS = 200_000;

export async function readSites(org) {
  return (await org.sites.get()).docs.map((site) => site.data());
}

const catalogs = new LRUCache({
  maxSize: CACHED_ITEMS,
  sizeCalculation: ({ sites, links }) =>
    Math.min(
      CACHED_ITEMS,
      sites.reduce((size, site) => size + 1 + (site.vertices?.length ?? 0), links.size + 1),
    ),
  // A load that is pushed out of the cache still has callers waiting for it.
  ignoreFetchAbort: true,
  async fetchMethod(_path, _stale, { context: { org, version } }) {
    const [sites, links] = await Promise.all([readSites(org), readBeaconLinks(org)]);
    const reportedAt = new Map(sites.map((site) => [site.id, site.lastReportAt?.toMillis() ?? 0]));
    return { version, sites, links, reportedAt };
  },
});

/**
 * An organization's `sites` and beacon `links`, from memory while they are of this `version`.
 * `reportedAt` holds each site's last report as far as this instance knows it.
 */
export async function readCatalog(org, version) {
  const forceRefresh = catalogs.peek(org.id)?.version !== version;
  const catalog = await catalogs.fetch(org.id, { forceRefresh, context: { org, version } });
  // A load that was already under way may have started before the change.
  return catalog.version < version ? readCatalog(org, version) : catalog;
}
