import { pinsOf } from '@picket/core';
import { useMemo } from 'react';
import { useStatusTime } from '../assets/useStatusTime';
import { useWhileFocused } from '../useWhileFocused';

/** A pin for each asset that has a position. A pin turns Unknown by itself. */
export function usePins(liveAssets) {
  const assets = useWhileFocused(liveAssets);
  const now = useStatusTime(assets);
  return useMemo(() => pinsOf(assets, now), [assets, now]);
}
