import { countOf } from '@picket/core';
import { useNavigation } from '@react-navigation/native';
import { useAcknowledge } from '../../hooks/alerts/useAcknowledge';
import { ActionButton, Gone, LoadFailure, LoadingCards, Page } from '../ui';

function Absence({ live: { phase, error, retry }, onBack }) {
  if (phase === 'loading') return <LoadingCards count={3} />;
  if (phase === 'failed') return <LoadFailure what="this alert" error={error} onRetry={retry} />;
  return (
    <Gone
      icon="eye-off"
      title="Alert not available"
      message="It may be for another account, or for an asset that you no longer see."
      onBack={onBack}
    />
  );
}

/** The frame of a page about some `alerts`, which a `live` listener gives: its states, and acknowledging. */
export default function AlertPage({ live, alerts, scroll, children }) {
  const { goBack } = useNavigation();
  const { open, busy, run } = useAcknowledge(alerts);
  const several = alerts.length > 1;
  const present = alerts.length > 0;
  const button = (
    <ActionButton
      icon="checkmark"
      label={several ? 'Acknowledge all' : 'Acknowledge'}
      busy={busy}
      onPress={run}
    />
  );

  return (
    <Page
      title={several ? countOf(alerts.length, 'alert') : 'Alert'}
      onBack={goBack}
      scroll={scroll && present}
      footer={open > 0 && button}
    >
      {present ? children : <Absence live={live} onBack={goBack} />}
    </Page>
  );
}
