import { beaconFromKey, beaconKeyOf } from '@picket/core';

/** An asset of `createYards` as a beacon for the simulated phone. */
export const beaconOf = (asset) => beaconFromKey(beaconKeyOf(asset.sighting(0, 0)));
