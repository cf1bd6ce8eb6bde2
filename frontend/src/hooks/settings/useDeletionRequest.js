import { useCallback } from 'react';
import { watchDeletionRequest } from '../../api/account';
import { useMember } from '../../context/SessionContext';
import { useLive } from '../useLive';

/** The signed-in member's pending request, as `record`. */
export function useDeletionRequest() {
  const { orgId, userId } = useMember();
  return useLive(
    useCallback(
      (firebase, ...handlers) => watchDeletionRequest(firebase, { orgId, userId }, ...handlers),
      [orgId, userId],
    ),
  );
}
