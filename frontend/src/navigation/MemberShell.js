import { useMemo } from 'react';
import { OrgDataProvider } from '../context/OrgDataContext';
import { MembershipContext } from '../context/SessionContext';
import { useOnboarding } from '../hooks/onboarding/useOnboarding';
import OnboardingScreen from '../screens/onboarding/OnboardingScreen';
import MainTabs from './MainTabs';

export default function MemberShell({ member, organization }) {
  const membership = useMemo(() => ({ member, organization }), [member, organization]);
  const onboarding = useOnboarding();
  return (
    <MembershipContext value={membership}>
      <OrgDataProvider>
        {onboarding.phase === 'asking' && <OnboardingScreen {...onboarding} />}
        {onboarding.phase === 'done' && <MainTabs />}
      </OrgDataProvider>
    </MembershipContext>
  );
}
