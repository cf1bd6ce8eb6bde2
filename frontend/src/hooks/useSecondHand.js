import { SECOND_MS } from '@picket/core';
import { useEffect, useState } from 'react';

/** The time, every second. A beacon that falls silent sends no event, and `useNow` is too coarse to notice. */
export function useSecondHand() {
  const [now, setNow] = useState(() => Date.now());
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
