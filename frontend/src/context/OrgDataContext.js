import { createContext, use, useCallback, useMemo } from 'react';
import { orgCollection, visibleQueries, watchQueries } from '../api/live';
import { useLive } from '../hooks/useLive';
import { useMember } from './SessionContext';

const OrgDataContext = createContext(null);
const NO_ITEMS = [];

export const useAssets = () => use(OrgDataContext).assets;
export const useSites = () => use(OrgDataContext).sites;
export const useTags = () => use(OrgDataContext).tags;

function useOrgList(name) {
  const member = useMember();
  const watch = useCallback(
    (firebase, ...handlers) => {
      const all = orgCollection(firebase, member.orgId, name);
      return watchQueries(name === 'assets' ? visibleQueries(all, member) : [all], ...handlers);
    },
    [member, name],
  );
  const live = useLive(watch);
  return useMemo(() => {
    const items = [...(live.items ?? NO_ITEMS)].sort((a, b) => a.name.localeCompare(b.name));
    return { ...live, items, byId: new Map(items.map((item) => [item.id, item])) };
  }, [live]);
}

export function OrgDataProvider({ children }) {
  const lists = { assets: useOrgList('assets'), sites: useOrgList('sites'), tags: useOrgList('tags') };
  return <OrgDataContext value={lists}>{children}</OrgDataContext>;
}
