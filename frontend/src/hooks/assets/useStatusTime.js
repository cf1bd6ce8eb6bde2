import { lastTurnToUnknown } from '@picket/core';
import { useMemo } from 'react';
import { useNow } from '../useNow';

// `useNow` asks several times in every render, and each answer takes a pass over all the assets.
function oncePerTick(assets) {
  let last = null;
  return (now) => {
    if (last?.now !== now) last = { now, turnedAt: lastTurnToUnknown(assets, now) };
    return last.turnedAt;
  };
}

/** A time to judge these assets' statuses by. It moves on only when one of them turns Unknown. */
export const useStatusTime = (assets) => useNow(useMemo(() => oncePerTick(assets), [assets]));
