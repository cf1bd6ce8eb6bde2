import { ActionButton, BlankSlate, LoadFailure, Page } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import SignInScreen from './SignInScreen';
import StartingScreen from './StartingScreen';

/** All that comes before a membership. */
export default function GuestFlow() {
  const { phase, error, retry, signOut } = useSession();
  if (phase === 'signedOut') return <SignInScreen />;
  if (phase === 'starting' || phase === 'checking') return <StartingScreen />;
  return (
    <Page footer={<ActionButton kind="plain" label="Sign out" onPress={signOut} />}>
      {phase === 'failed' ? (
        <LoadFailure what="your account" error={error} onRetry={retry} />
      ) : (
        <BlankSlate icon="key" title="Ask your administrator for a join code" />
      )}
    </Page>
  );
}
