import { hasRole } from '@picket/core';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAdapters, useFirebase, useScanner } from './RuntimeContext';
import { createSessionStore } from './sessionStore';

export const SessionContext = createContext(null);

export const useSession = (select) => useStore(use(SessionContext), select);

/** `{ member, organization }` for the screens behind sign-in. It outlives a sign-out until they have gone. */
export const MembershipContext = createContext(null);

export const useMember = () => use(MembershipContext).member;
export const useOrganization = () => use(MembershipContext).organization;
export const useHasRole = (leastRole) => hasRole(useMember(), leastRole);

export function SessionProvider({ children }) {
  const firebase = useFirebase();
  const adapters = useAdapters();
  const scanner = useScanner();
  const [store] = useState(() => createSessionStore(firebase, adapters, scanner));
  useEffect(() => store.getState().start(), [store]);
  return <SessionContext value={store}>{children}</SessionContext>;
}
