import { watchJoinCodes, watchMembers, watchPendingDeletions } from '../../api/team';
import { useAdminList } from '../useAdminList';

export const useMembers = () => useAdminList(watchMembers);
export const useJoinCodes = () => useAdminList(watchJoinCodes);
export const usePendingDeletions = () => useAdminList(watchPendingDeletions);
