import { beaconKeyOf } from '../beacons/identity.js';
import { outlineOf } from '../geo/outlines.js';
import { wrapLongitude } from '../geo/points.js';
import { formatNumber } from '../text.js';

// From this near the fence, a phone still hears what is inside it.
const EARSHOT_M = 30;

/**
 * The assets whose last settled place is in a site, however long ago they were heard there. An asset's own
 * site is the smallest that holds it, so a yard also expects what is in its store room.
 */
export function expectedAt(site, assets) {
  const { box, contains } = outlineOf(site);
  const liesWithin = ({ lastLat: lat, lastLng: lng }) =>
    Math.abs(lat - box.lat) <= box.latReach &&
    Math.abs(wrapLongitude(lng - box.lng)) <= box.lngReach &&
    contains({ lat, lng });
  return assets.filter(
    (asset) => asset.currentSiteId != null && (asset.currentSiteId === site.id || liesWithin(asset)),
  );
}

/** What is expected is fixed at the start, because the walk itself moves whatever it hears onto the site. */
export function startRollCall(site, assets, now) {
  const expectedIds = expectedAt(site, assets).map(({ id }) => id);
  return { expectedIds, heardAt: {}, startedAt: now, finishedAt: null };
}

/** Ticks off the assets of these beacons. Gives the same roll call when none of them is new to it. */
export function tickOff(rollCall, beacons, assetsByBeacon) {
  const news = beacons
    .map(({ key, heardAt }) => [assetsByBeacon.get(key)?.id, heardAt])
    .filter(([id, heardAt]) => id && heardAt >= rollCall.startedAt && !Object.hasOwn(rollCall.heardAt, id));
  if (news.length === 0 || rollCall.finishedAt) return rollCall;
  return { ...rollCall, heardAt: { ...rollCall.heardAt, ...Object.fromEntries(news) } };
}

/** A roll call's assets as `found`, `notHeard` and `unexpected`. One that is deleted or unlinked drops out. */
export function tallyRollCall({ expectedIds, heardAt }, assets) {
  const expected = new Set(expectedIds);
  const wasHeard = ({ id }) => Object.hasOwn(heardAt, id);
  const heard = assets.filter(wasHeard).sort((a, b) => heardAt[b.id] - heardAt[a.id]);
  return {
    notHeard: assets.filter((asset) => expected.has(asset.id) && !wasHeard(asset) && beaconKeyOf(asset)),
    found: heard.filter(({ id }) => expected.has(id)),
    unexpected: heard.filter(({ id }) => !expected.has(id)),
  };
}

/** Heard on a site during the walk. Marking it missing would tell everyone a moment later that it is found. */
const wasHeardByOthers = ({ currentSiteId, lastSeenAt }, { startedAt }) =>
  currentSiteId != null && lastSeenAt > startedAt;

/** Those of the assets not heard that are worth marking missing. */
export const unaccountedFor = (notHeard, rollCall) =>
  notHeard.filter((asset) => asset.missingSince == null && !wasHeardByOthers(asset, rollCall));

/** "40 of 42 found". */
export const describeTally = ({ found, notHeard }) =>
  `${formatNumber(found.length)} of ${formatNumber(found.length + notHeard.length)} found`;

/** Whether a fix lies outside a site by more than it could be wrong. */
export function isPlainlyOutside(site, fix) {
  const { contains, edgeDistanceM } = outlineOf(site);
  return fix.accuracyM != null && !contains(fix) && edgeDistanceM(fix) > fix.accuracyM + EARSHOT_M;
}
