import { indexByBeacon, tickOff } from '@picket/core';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useAssets } from '../../context/OrgDataContext';
import { useAdapters } from '../../context/RuntimeContext';
import { useNearbyBeacons } from '../scanning/useNearbyBeacons';
import { useKeepAwake } from '../useKeepAwake';

/** Ticks off what the phone hears until the roll call is finished. Gives why it cannot listen, if so. */
export function useRollCallListening(rollCall, onChange) {
  const { haptics } = useAdapters();
  const assets = useAssets(({ items }) => items);
  const assetsByBeacon = useMemo(() => indexByBeacon(assets), [assets]);
  const active = !rollCall.finishedAt;
  const { beacons, problem } = useNearbyBeacons({ active });
  useKeepAwake(active);

  const onHeard = useEffectEvent((heard) => {
    const next = tickOff(rollCall, heard, assetsByBeacon);
    if (next === rollCall) return;
    haptics.tap();
    onChange(next);
  });
  useEffect(() => onHeard(beacons), [beacons]);

  return active ? problem : null;
}
