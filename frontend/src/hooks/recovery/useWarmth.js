import { beaconKeyOf, followTrend, SIGNAL_LOST_AFTER_MS, warmthOf } from '@picket/core';
import { useState } from 'react';
import { useNearbyBeacons } from '../scanning/useNearbyBeacons';
import { useSecondHand } from '../useSecondHand';

/**
 * How near an asset's beacon is. `state` is 'deaf' (see `problem`), 'searching', 'lost' or 'heard'.
 * When heard it has a `warmth`, a `range` and a `direction`.
 */
export function useWarmth(asset, active) {
  const { beacons, problem } = useNearbyBeacons({ uuids: [asset.beaconUuid], active });
  const now = useSecondHand();
  const [trend, setTrend] = useState(null);
  const key = beaconKeyOf(asset);
  const beacon = beacons.find((each) => each.key === key);
  const isHeard = beacon && now - beacon.heardAt < SIGNAL_LOST_AFTER_MS;

  const nextTrend = isHeard ? followTrend(trend, beacon) : null;
  if (nextTrend !== trend) setTrend(nextTrend);

  if (problem) return { state: 'deaf', problem };
  if (!beacon) return { state: 'searching' };
  if (!isHeard) return { state: 'lost' };
  return { state: 'heard', ...warmthOf(beacon), direction: nextTrend.direction };
}
