import { countByStatus, filterAssets, hasFilters, NO_FILTERS, sortAssets } from '@picket/core';
import { useCallback, useMemo, useState } from 'react';
import { useAssets, useSites, useTags } from '../../context/OrgDataContext';
import { useStatusTime } from './useStatusTime';

/**
 * The visible assets under one screen's filters. `shown` passes them all; `counts` are by status under all
 * but the status filter, so that each count is what choosing it would show. `inScope` passes the search,
 * the tag and the site.
 */
export function useAssetFilters({ order = 'name', initial } = {}) {
  const assets = useAssets(({ items }) => items);
  const sitesById = useSites(({ byId }) => byId);
  const tagsById = useTags(({ byId }) => byId);
  const now = useStatusTime(assets);
  const [chosen, setChosen] = useState({ ...NO_FILTERS, ...initial });

  // A deleted tag or site has no chip left to switch it off with.
  const tagId = tagsById.has(chosen.tagId) ? chosen.tagId : null;
  const siteId = sitesById.has(chosen.siteId) ? chosen.siteId : null;
  const { search, status, concern } = chosen;
  const filters = { ...chosen, tagId, siteId };

  const world = useMemo(() => ({ sitesById, now }), [sitesById, now]);
  const sorted = useMemo(
    () => (order === 'name' ? assets : sortAssets(assets, order, now)),
    [assets, order, now],
  );
  const inScope = useMemo(
    () => filterAssets(sorted, { search, tagId, siteId }),
    [sorted, search, tagId, siteId],
  );
  const ofAnyStatus = useMemo(() => filterAssets(inScope, { concern }, world), [inScope, concern, world]);

  return {
    filters,
    world,
    inScope,
    isFiltered: hasFilters(filters),
    shown: useMemo(() => filterAssets(ofAnyStatus, { status }, world), [ofAnyStatus, status, world]),
    counts: useMemo(() => countByStatus(ofAnyStatus, now), [ofAnyStatus, now]),
    change: useCallback((change) => setChosen((before) => ({ ...before, ...change })), []),
    clear: useCallback(() => setChosen(NO_FILTERS), []),
  };
}
