import { anotherAdminStays } from '@picket/core';
import DeletionRequestPage from '../../components/settings/DeletionRequestPage';
import { useHasRole, useMember } from '../../context/SessionContext';
import { useMembers, usePendingDeletions } from '../../hooks/team/useTeam';

function AdminDeletionPage() {
  const { userId } = useMember();
  const members = useMembers();
  const requests = usePendingDeletions();
  const leavingUserIds = requests.items.map((request) => request.userId);
  return (
    <DeletionRequestPage
      isLastAdmin={!anotherAdminStays(userId, members.items, leavingUserIds)}
      sources={[members, requests]}
    />
  );
}

export default function DataDeletionScreen() {
  return useHasRole('admin') ? <AdminDeletionPage /> : <DeletionRequestPage />;
}
