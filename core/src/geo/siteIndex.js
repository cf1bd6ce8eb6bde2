import Flatbush from 'flatbush';
import { outlineOf } from './outlines.js';

const BOXES_PER_NODE = 8;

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

/** Gives a function from a point to the numbers of the boxes that it may lie in. */
function indexBoxes(boxes) {
  if (boxes.length === 0) return () => [];
  const tree = new Flatbush(boxes.length, BOXES_PER_NODE);
  for (const { lat, lng, latReach, lngReach } of boxes) {
    // One that reaches longitude 180 is given the whole way round, and its outline decides.
    const [west, east] = Math.abs(lng) + lngReach < 180 ? [lng - lngReach, lng + lngReach] : [-180, 180];
    tree.add(west, lat - latReach, east, lat + latReach);
  }
  tree.finish();
  return ({ lat, lng }) => tree.search(lng, lat, lng, lat);
}

function buildIndex(sites) {
  const entries = sites.map(entryFor);
  const boxesAround = indexBoxes(entries.map(({ outline }) => outline.box));
  const byId = new Map(entries.map((entry) => [entry.site.id, entry]));
  const areaOf = (id) => byId.get(id).outline.areaM2;
  const smallestFirst = (ids) =>
    ids.length < 2 ? ids : ids.sort((a, b) => areaOf(a) - areaOf(b) || (a < b ? -1 : 1));
  return {
    entries,
    byId,
    smallestFirst,
    idsAround(point) {
      const around = [];
      for (const i of boxesAround(point)) {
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
