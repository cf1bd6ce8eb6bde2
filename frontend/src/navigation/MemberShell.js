import { useMemo } from 'react';
import { OrgDataProvider } from '../context/OrgDataContext';
import { MembershipContext } from '../context/SessionContext';
import MainTabs from './MainTabs';

export default function MemberShell({ member, organization }) {
  const membership = useMemo(() => ({ member, organization }), [member, organization]);
  return (
    <MembershipContext value={membership}>
      <OrgDataProvider>
        <MainTabs />
      </OrgDataProvider>
    </MembershipContext>
  );
}
