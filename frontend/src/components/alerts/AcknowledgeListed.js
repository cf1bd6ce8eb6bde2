import { countOf, storyOf } from '@picket/core';
import { useConfirm } from '../../context/FeedbackContext';
import { useAcknowledge } from '../../hooks/alerts/useAcknowledge';
import { ActionButton } from '../ui';

/** Clears a day's worth at once. An alert that arrives while it asks is not among them. */
export default function AcknowledgeListed({ folds }) {
  const confirm = useConfirm();
  const alerts = folds.flatMap((fold) => fold.alerts);
  const { run, busy } = useAcknowledge(alerts);
  const label = `Acknowledge these ${countOf(alerts.length, 'alert')}`;

  async function ask() {
    const message = `${storyOf(alerts).headline}. Everyone will see them as acknowledged by you.`;
    if (await confirm({ title: `${label}?`, message, confirmLabel: 'Acknowledge' })) await run();
  }

  return (
    <ActionButton kind="tinted" size="small" icon="checkmark-done" label={label} busy={busy} onPress={ask} />
  );
}
