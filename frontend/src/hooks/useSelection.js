import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Picking records from a list. `ids` is a Set while picking and null otherwise. */
export function useSelection(allowed) {
  const [picked, setPicked] = useState(null);
  const ids = allowed ? picked : null;
  const isPicking = ids !== null;
  const end = useCallback(() => setPicked(null), []);

  const toggle = useCallback((id) => {
    setPicked((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  useFocusEffect(
    useCallback(() => {
      if (!isPicking || Platform.OS !== 'android') return undefined;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        end();
        return true;
      });
      return () => back.remove();
    }, [isPicking, end]),
  );

  return { ids, toggle, end, pick: (records) => setPicked(new Set(records.map(({ id }) => id))) };
}
