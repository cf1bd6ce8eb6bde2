import { outlineOf } from './outlines.js';
import { wrapLongitude } from './points.js';

const indexes = new WeakMap();

function entryFor(site) {
  const { vertices, center, radiusM } = site;
  return { site, outline: outlineOf(site), vertices, center, radiusM };
}

const describes = (entry, site) =>
  entry.site === site &&
  entry.vertices === site.vertices &&
  entry.center === site.center &&
  entry.radiusM === site.radiusM;

function buildIndex(sites) {
  const entries = sites.map(entryFor);
  // Packed, because every point is held against every box.
  const [lats, lngs, latReaches, lngReaches] = ['lat', 'lng', 'latReach', 'lngReach'].map((side) =>
    Float64Array.from(entries, ({ outline }) => outline.box[side]),
  );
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
      for (let i = 0; i < entries.length; i += 1) {
        if (Math.abs(lat - lats[i]) > latReaches[i]) continue;
        if (Math.abs(wrapLongitude(lng - lngs[i])) > lngReaches[i]) continue;
        if (entries[i].outline.contains(point)) around.push(entries[i].site.id);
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
