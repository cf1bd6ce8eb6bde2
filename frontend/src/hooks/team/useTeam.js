import { useCallback } from 'react';
import { watchJoinCodes, watchMembers, watchPendingDeletions } from '../../api/team';
import { useMember } from '../../context/SessionContext';
import { useLive } from '../useLive';

const NONE = [];

function useAdminList(watchList) {
  const { orgId } = useMember();
  const live = useLive(
    useCallback((firebase, ...handlers) => watchList(firebase, orgId, ...handlers), [watchList, orgId]),
  );
  return { ...live, items: live.items ?? NONE };
}

// Only admins may read these.
export const useMembers = () => useAdminList(watchMembers);
export const useJoinCodes = () => useAdminList(watchJoinCodes);
export const usePendingDeletions = () => useAdminList(watchPendingDeletions);
