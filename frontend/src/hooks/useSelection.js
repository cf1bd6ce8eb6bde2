import { useCallback, useState } from 'react';
import { useBackButton } from './useBackButton';

/** Picking records from a list. `ids` is a Set while picking and null otherwise. */
export function useSelection(allowed) {
  const [picked, setPicked] = useState(null);
  const ids = allowed ? picked : null;
  const end = useCallback(() => setPicked(null), []);

  const toggle = useCallback((id) => {
    setPicked((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  useBackButton(end, ids !== null);

  return { ids, toggle, end, pick: (records) => setPicked(new Set(records.map(({ id }) => id))) };
}
