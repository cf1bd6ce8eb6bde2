import { useEffect } from 'react';
import { useAdapters } from '../context/RuntimeContext';

/** Stops the screen from locking during work that takes minutes without a touch. */
export function useKeepAwake(active = true) {
  const { device } = useAdapters();
  useEffect(() => (active ? device.keepAwake() : undefined), [active, device]);
}
