import {
  beaconFields,
  beaconKey,
  bySeenAt,
  decodeIBeacon,
  FIX_LIFETIME_MS,
  hasMoved,
  isUsableFix,
  SCAN_WINDOW_MS,
  stampHearing,
} from '@picket/core';
import { newId } from '../utils/ids';

// Long enough that the oldest fix a scan may use still has a neighbour to tell the phone's speed.
const FIXES_KEPT_MS = 3 * FIX_LIFETIME_MS;
const GOOD_ACCURACY_M = 30;

const placesWell = (fixes, hearing) =>
  fixes.some(({ at }) => Math.abs(hearing.firstHeardAt - at) <= SCAN_WINDOW_MS) &&
  stampHearing(hearing, fixes)?.accuracyM <= GOOD_ACCURACY_M;

/** Gathers the organization's beacons and the phone's fixes, and turns them into one sighting per beacon. */
export function createReceiver(device, { isLinked, askForFix }) {
  let fixes = [];
  let hearings = new Map();
  let askedForFix = false;
  let before = { hearings: new Map(), sighting: undefined };

  function addFix(fix) {
    if (!isUsableFix(fix)) return;
    const now = Date.now();
    fixes = [...fixes, fix]
      .filter(({ at }) => Math.abs(now - at) < FIXES_KEPT_MS)
      .sort((a, b) => a.at - b.at);
  }

  function startHearing(beacon, key, now) {
    const earlier = before.hearings.get(key);
    const unbroken = earlier && now - earlier.lastHeardAt <= SCAN_WINDOW_MS;
    const inRangeSince = unbroken ? earlier.inRangeSince : now;
    const hearing = { beacon, inRangeSince, firstHeardAt: now, lastHeardAt: now, readings: 0, rssiSum: 0 };
    // A phone in a pocket gets few fixes, and needs a good one only when it has something to report.
    if (!askedForFix && !placesWell(fixes, hearing)) {
      askedForFix = true;
      askForFix();
    }
    hearings.set(key, hearing);
    return hearing;
  }

  function sightingOf(hearing) {
    const stamp = stampHearing(hearing, fixes);
    if (!stamp) return [];
    const rssi = Math.round(hearing.rssiSum / hearing.readings);
    return { id: newId(device), ...beaconFields(hearing.beacon), ...stamp, rssi };
  }

  return {
    addFix,

    hear({ manufacturerData, rssi }) {
      const beacon = decodeIBeacon(manufacturerData);
      if (!beacon || !isLinked(beacon)) return;
      const key = beaconKey(beacon);
      const now = Date.now();
      const hearing = hearings.get(key) ?? startHearing(beacon, key, now);
      hearing.lastHeardAt = now;
      hearing.readings += 1;
      hearing.rssiSum += rssi;
    },

    /** Whether this scan has beacons to place after a silence, or somewhere else than the last scan did. */
    hasNews() {
      if (hearings.size === 0 || fixes.length === 0) return false;
      return !before.sighting || hasMoved(before.sighting, fixes.at(-1));
    },

    /** Whether this scan has heard beacons, and can place none of them yet. */
    lacksFix: () =>
      hearings.size > 0 && ![...hearings.values()].some((hearing) => stampHearing(hearing, fixes)),

    /** Ends a scan. `heard` is more than the number of `sightings` when good fixes were lacking. */
    take() {
      const scan = { heard: hearings.size, sightings: [...hearings.values()].flatMap(sightingOf) };
      before = { hearings, sighting: scan.sightings.sort(bySeenAt).at(-1) };
      hearings = new Map();
      askedForFix = false;
      return scan;
    },
  };
}
