import { countByStatus, groupBy, homeSiteIdOf } from '@picket/core';
import { useMemo } from 'react';
import { useAssets } from '../../context/OrgDataContext';
import { useStatusTime } from '../assets/useStatusTime';
import { useWhileFocused } from '../useWhileFocused';

const NONE = { on_site: 0, off_site: 0, unknown: 0 };

/**
 * Gives `countsAt(siteId)`: by status, the assets that are in the site or were last in it.
 * It gives null until the assets have loaded.
 */
export function useSiteCounts() {
  const assets = useWhileFocused(useAssets(({ items }) => items));
  const isReady = useAssets(({ phase }) => phase === 'ready');
  const now = useStatusTime(assets);
  return useMemo(() => {
    const groups = [...groupBy(assets, homeSiteIdOf)];
    const counts = new Map(groups.map(([siteId, held]) => [siteId, countByStatus(held, now)]));
    return (siteId) => (isReady ? (counts.get(siteId) ?? NONE) : null);
  }, [assets, isReady, now]);
}
