import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { FAULT_WORDS } from '../../constants/faults';
import { HINDRANCE_WORDS } from '../../constants/hindrances';
import { useAdapters, useScanner } from '../../context/RuntimeContext';

export const useScannerState = (select) => useStore(useScanner().store, useShallow(select));

/** What hinders scanning, worst first, in words and with the `action` that mends it, if the app has one. */
export function useHindrances() {
  const scanner = useScanner();
  const { permissions } = useAdapters();
  const hindrances = useScannerState((state) => state.hindrances);
  const answers = useScannerState((state) => state.permissions);

  return useMemo(() => {
    // The phone's settings list a permission only after the app has asked for it once.
    const actionFor = (kind) =>
      answers[kind] === 'undetermined'
        ? { label: 'Allow', run: () => permissions.request(kind).then(scanner.refreshPhone, console.error) }
        : { label: 'Open Settings', run: () => permissions.openSettings().catch(console.error) };
    return hindrances.map((id) => {
      const words = HINDRANCE_WORDS[id];
      return { id, ...words, action: words.permission && actionFor(words.permission) };
    });
  }, [answers, hindrances, permissions, scanner]);
}

/** What is going wrong although nobody forbade it, in words. */
export function useFaults() {
  const { contactServer } = useScanner();
  const actions = { server: { label: 'Try now', run: contactServer } };
  const ids = useScannerState(({ faults }) => Object.keys(FAULT_WORDS).filter((id) => faults[id]));
  return ids.map((id) => ({ id, ...FAULT_WORDS[id], action: actions[id] }));
}
