import { outlineOf } from './outlines.js';
import { wrapLongitude } from './points.js';

const indexes = new WeakMap();

function entryFor(site) {
  const { vertices, center, radiusM } = site;
  const outline = outlineOf(site);
  return { site, outline, box: outline.box, vertices, center, radiusM };
}

const describes = (entry, site) =>
  entry.site === site &&
  entry.vertices === site.vertices &&
  entry.center === site.center &&
  entry.radiusM === site.radiusM;

function buildIndex(sites) {
  const entries = sites.map(entryFor);
  const byId = new Map(entries.map((entry) => [entry.site.id, entry]));
  const areaOf = (id) => byId.get(id).outline.areaM2;
  const smallestFirst = (ids) =>
    ids.length < 2 ? ids : ids.sort((a, b) => areaOf(a) - areaOf(b) || (a < b ? -1 : 1));
  return {
    entries,
    byId,
    smallestFirst,
    idsAround(point) {
      const { lat, lng } = point;
      const around = [];
      for (const entry of entries) {
        const { box } = entry;
        if (Math.abs(lat - box.lat) > box.latReach) continue;
        if (Math.abs(wrapLongitude(lng - box.lng)) > box.lngReach) continue;
        if (entry.outline.contains(point)) around.push(entry.site.id);
      }
      return smallestFirst(around);
    },
  };
}

/**
 * Sites, ready for many points: `byId` holds each `{ site, outline }`, and `idsAround(point)` gives the
 * sites that contain a point, smallest first. The same list is indexed once.
 */
export function indexSites(sites) {
  const known = indexes.get(sites);
  if (
    known?.entries.length === sites.length &&
    known.entries.every((entry, i) => describes(entry, sites[i]))
  ) {
    return known;
  }
  const index = buildIndex(sites);
  indexes.set(sites, index);
  return index;
}
