import { pulseIntervalMs } from '@picket/core';
import { useEffect, useEffectEvent } from 'react';
import { useAdapters } from '../../context/RuntimeContext';

/** Taps the hand, faster as `warmth` rises, so that the eyes are free to look. No warmth, no taps. */
export function useHapticPulse(warmth) {
  const { haptics, lifecycle } = useAdapters();
  const pulsing = warmth != null;
  const nextGapMs = useEffectEvent(() => pulseIntervalMs(warmth));

  useEffect(() => {
    if (!pulsing) return undefined;
    let timer;
    function pulse() {
      if (lifecycle.isForeground()) haptics.tap();
      timer = setTimeout(pulse, nextGapMs());
    }
    pulse();
    return () => clearTimeout(timer);
  }, [haptics, lifecycle, pulsing]);
}
