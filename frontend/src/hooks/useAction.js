import { useState } from 'react';
import { useAnnounce, useConfirm } from '../context/FeedbackContext';
import { useFirebase } from '../context/RuntimeContext';
import { describeFailure, logIfUnexpected, SAVE_FAILED } from '../utils/failures';

/** `run(...args)` calls `perform(firebase, ...args)`, is `busy` meanwhile, and tells the user if it fails. */
export function useAction(perform, failureMessage = SAVE_FAILED) {
  const firebase = useFirebase();
  const announce = useAnnounce();
  const [busy, setBusy] = useState(false);

  async function run(...args) {
    setBusy(true);
    try {
      await perform(firebase, ...args);
    } catch (error) {
      logIfUnexpected(error);
      announce(describeFailure(error, failureMessage), 'bad');
    } finally {
      setBusy(false);
    }
  }

  return { run, busy };
}

/** A `useAction` that first asks `questionFor(...args)`, and is `busy` only after a yes. */
export function useConfirmedAction(questionFor, perform, failureMessage) {
  const confirm = useConfirm();
  const { run, busy } = useAction(perform, failureMessage);

  async function askAndRun(...args) {
    if (await confirm(questionFor(...args))) await run(...args);
  }

  return { run: askAndRun, busy };
}
