import { createContext, use, useEffect, useEffectEvent, useState } from 'react';
import { seesEverything } from '@picket/core';
import { useStore } from 'zustand';
import { createOrgData } from '../sync/orgData';
import { useAdapters, useFirebase } from './RuntimeContext';
import { useMember } from './SessionContext';

const OrgDataContext = createContext(null);

/**
 * Each gives `{ items, byId, phase, syncing, offline, syncedAt, error, retry }`, with items in name order.
 * With `select`, it gives that part and renders only when the part changes.
 */
export const useAssets = (select) => useStore(use(OrgDataContext).assets, select);
export const useSites = (select) => useStore(use(OrgDataContext).sites, select);
export const useTags = (select) => useStore(use(OrgDataContext).tags, select);

/** A function that gives the assets as they are when it is called, for handlers that outlive a render. */
export const useLatestAssets = () => use(OrgDataContext).assets.getState;

export function OrgDataProvider({ children }) {
  const firebase = useFirebase();
  const adapters = useAdapters();
  const member = useMember();
  const [orgData] = useState(() => createOrgData(firebase, adapters, member));

  // A listener keeps running after its user loses a tag, so it starts again whenever their sight changes.
  const sight = seesEverything(member) || member.tagIds.join();
  const follow = useEffectEvent(() => orgData.follow(member));
  useEffect(() => follow(), [sight]);

  return <OrgDataContext value={orgData.stores}>{children}</OrgDataContext>;
}
