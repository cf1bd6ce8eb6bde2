import { useCallback } from 'react';
import { useMember } from '../context/SessionContext';
import { useLive } from './useLive';

const NONE = [];

/** Follows one of the lists that only admins may read. Its `items` are empty until it has loaded. */
export function useAdminList(watchList) {
  const { orgId } = useMember();
  const live = useLive(
    useCallback((firebase, ...handlers) => watchList(firebase, orgId, ...handlers), [watchList, orgId]),
  );
  return { ...live, items: live.items ?? NONE };
}
