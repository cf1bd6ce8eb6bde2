import { PERMISSION_KINDS } from '@picket/core';
import { useEffect, useState } from 'react';
import { useAdapters, useScanner } from '../../context/RuntimeContext';
import { phoneKey, readStored, writeStored } from '../../utils/storedData';

const ONBOARDED_KEY = phoneKey('onboarded');

/** Nothing once the phone has been through onboarding, or when the system has no question left to ask. */
async function kindsToAskFor({ permissions, storage }) {
  if (await readStored(storage, ONBOARDED_KEY)) return [];
  const answers = await Promise.all(PERMISSION_KINDS.map((kind) => permissions.check(kind)));
  return answers.includes('undetermined') ? PERMISSION_KINDS.filter((_, i) => answers[i] !== 'granted') : [];
}

/** Asks for permissions one at a time. `phase` is 'checking', 'asking' or 'done'. */
export function useOnboarding() {
  const adapters = useAdapters();
  const scanner = useScanner();
  const [kinds, setKinds] = useState(null);
  const [step, setStep] = useState(0);
  const [busy, setBusy] = useState(false);

  useEffect(() => {
    // Alerts must load whatever happens here.
    kindsToAskFor(adapters).then(setKinds, (error) => {
      console.error(error);
      setKinds([]);
    });
  }, [adapters]);

  function advance() {
    const hasLocation = ['granted', 'approximate'].includes(scanner.store.getState().permissions?.location);
    const next = step + (kinds[step + 1] === 'backgroundLocation' && !hasLocation ? 2 : 1);
    if (next >= kinds.length) writeStored(adapters.storage, ONBOARDED_KEY, true).catch(console.error);
    setStep(next);
  }

  async function allow() {
    setBusy(true);
    await adapters.permissions.request(kinds[step]).catch(console.error);
    await scanner.refreshPhone();
    setBusy(false);
    advance();
  }

  if (!kinds) return { phase: 'checking' };
  if (step >= kinds.length) return { phase: 'done' };
  return { phase: 'asking', kinds, step, busy, onAllow: allow, onSkip: advance };
}
