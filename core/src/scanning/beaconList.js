import { beaconFromKey } from '../beacons/identity.js';
import { LIMITS } from '../limits.js';

const numberOf = ({ major, minor }) => major * (LIMITS.beaconNumber.max + 1) + minor;

/** Beacon keys as phones fetch and store them: each UUID once, with one number per beacon. */
export function packBeaconList(keys) {
  const packed = {};
  for (const key of keys) {
    const beacon = beaconFromKey(key);
    (packed[beacon.uuid] ??= []).push(numberOf(beacon));
  }
  return packed;
}

/** A packed list ready for look-ups. The most used UUIDs come first, since iOS monitors only twenty. */
export function openBeaconList(packed) {
  const numbers = new Map(Object.entries(packed).map(([uuid, list]) => [uuid, new Set(list)]));
  return {
    uuids: [...numbers.keys()].sort((a, b) => numbers.get(b).size - numbers.get(a).size),
    size: [...numbers.values()].reduce((sum, set) => sum + set.size, 0),
    has: (beacon) => numbers.get(beacon.uuid)?.has(numberOf(beacon)) ?? false,
  };
}
