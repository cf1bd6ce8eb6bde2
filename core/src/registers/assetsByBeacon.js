import { beaconKeyOf } from '../beacons/identity.js';

/** A Map from each linked beacon's key to its asset. */
export function indexByBeacon(assets) {
  return new Map(assets.filter(({ beaconUuid }) => beaconUuid).map((asset) => [beaconKeyOf(asset), asset]));
}
