import { extentOf } from '../boundaries/measures.js';
import { fromScreen, toScreen } from './camera.js';
import { MOST_CLUSTERS, MOST_MARKERS } from './clusters.js';

const CLUSTER_POINTS = 52;
const GAP_POINTS = 3;

const collide = (a, b) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 && Math.abs(a.y - b.y) < (a.height + b.height) / 2;

/** Under the site or over it, clear of a cluster at its middle even when the site itself is a speck. */
function spotsFor(site, view, size) {
  const [southWest, northEast] = extentOf(site).map((point) => toScreen(view, point));
  const [x, y] = [(southWest.x + northEast.x) / 2, (southWest.y + northEast.y) / 2];
  const reach = Math.max(southWest.y - y, CLUSTER_POINTS / 2) + size.height / 2 + GAP_POINTS;
  // The name of a site near the side of the screen slides inwards, so that it is not cut off.
  const inset = size.width / 2 + GAP_POINTS;
  const slid = x > 0 && x < view.width ? Math.max(inset, Math.min(view.width - inset, x)) : x;
  return [reach, -reach, reach + CLUSTER_POINTS / 2].map((down) => ({ ...size, x: slid, y: y + down }));
}

/** Where sites' names fit without covering a cluster or each other: `{ site, point, width, height }`. */
export function placeLabels(sites, clusters, view, sizeOf) {
  const screen = { x: view.width / 2, y: view.height / 2, width: view.width, height: view.height };
  const taken = clusters.map(({ point }) => ({
    ...toScreen(view, point),
    width: CLUSTER_POINTS,
    height: CLUSTER_POINTS,
  }));
  const labels = [];
  for (const site of sites) {
    if (labels.length === MOST_MARKERS - MOST_CLUSTERS) break;
    const size = sizeOf(site);
    const spot = spotsFor(site, view, size).find(
      (box) => collide(box, screen) && !taken.some((other) => collide(box, other)),
    );
    if (!spot) continue;
    taken.push(spot);
    labels.push({ site, point: fromScreen(view, spot), ...size });
  }
  return labels;
}
