import { isPlainlyOutside } from '@picket/core';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/RuntimeContext';

/** Whether the phone is known to be outside a site. With no fix, as indoors, it is not known. */
export function useIsAwayFrom(site) {
  const { location } = useAdapters();
  const [away, setAway] = useState(false);
  useEffect(
    () =>
      location.watch(
        (fix) => setAway(isPlainlyOutside(site, fix)),
        () => setAway(false),
      ),
    [location, site],
  );
  return away;
}
