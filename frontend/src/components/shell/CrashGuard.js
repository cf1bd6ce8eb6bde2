import { ErrorBoundary } from 'react-error-boundary';
import { ActionButton, BlankSlate, Page } from '../ui';

/** Keeps a crash to the screen where it happened, and offers a way on. React logs the error. */
export default function CrashGuard({ onBack, children }) {
  const renderCrash = ({ resetErrorBoundary }) => (
    <Page>
      <BlankSlate
        icon="construct"
        tone="warn"
        title="Something went wrong"
        message="This screen stopped working. Everything that was saved is safe."
        action={{ label: 'Try again', icon: 'refresh', onPress: resetErrorBoundary }}
      >
        {onBack && <ActionButton kind="plain" label="Go back" onPress={onBack} />}
      </BlankSlate>
    </Page>
  );
  return <ErrorBoundary fallbackRender={renderCrash}>{children}</ErrorBoundary>;
}
