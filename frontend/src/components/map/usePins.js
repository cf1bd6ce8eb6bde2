import { lastTurnToUnknown, pinsOf } from '@picket/core';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useWhileFocused } from '../../hooks/useWhileFocused';

/** A pin for each asset that has a position. A pin turns Unknown by itself. */
export function usePins(liveAssets) {
  const assets = useWhileFocused(liveAssets);
  const now = useNow((time) => lastTurnToUnknown(assets, time));
  return useMemo(() => pinsOf(assets, now), [assets, now]);
}
