import { ActionButton, LoadFailure, Page } from '../components/ui';
import { useSession } from '../context/SessionContext';
import NoMembershipScreen from '../screens/auth/NoMembershipScreen';
import StartingScreen from '../screens/auth/StartingScreen';
import SignedOutStack from './SignedOutStack';

/** All that comes before a membership. */
export default function GuestFlow({ theme }) {
  const { phase, user, error, retry, signOut } = useSession();
  if (phase === 'signedOut') return <SignedOutStack theme={theme} />;
  if (phase === 'noMembership') return <NoMembershipScreen email={user.email} />;
  if (phase !== 'failed') return <StartingScreen />;
  return (
    <Page footer={<ActionButton kind="plain" label="Sign out" onPress={signOut} />}>
      <LoadFailure what="your account" error={error} onRetry={retry} />
    </Page>
  );
}
