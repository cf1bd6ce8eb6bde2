import { newestMovementFirst } from '@picket/core';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useReducer, useState } from 'react';
import { listSightings, watchMovements } from '../../api/assets';
import { useAssets } from '../../context/OrgDataContext';
import { useFirebase } from '../../context/RuntimeContext';
import { useMember } from '../../context/SessionContext';
import { logIfUnexpected } from '../../utils/failures';
import { useLive } from '../useLive';

const LOADING = { phase: 'loading' };

/** An asset's latest movements, live and newest first. */
export function useMovements(assetId, count) {
  const { orgId } = useMember();
  const live = useLive(
    useCallback(
      (firebase, ...handlers) => watchMovements(firebase, { orgId, assetId, count }, ...handlers),
      [orgId, assetId, count],
    ),
  );
  return { ...live, items: live.items && [...live.items].sort(newestMovementFirst) };
}

/** An asset's latest sightings, fetched again when it is seen again or the network returns. */
export function useSightings({ id, lastSeenAt }) {
  const firebase = useFirebase();
  const focused = useIsFocused();
  const offline = useAssets((assets) => assets.offline);
  const [attempt, tryAgain] = useReducer((count) => count + 1, 0);
  const [sightings, setSightings] = useState(LOADING);

  useEffect(() => {
    if (!focused) return undefined;
    let wanted = true;
    function fail(error) {
      logIfUnexpected(error);
      // Under the offline bar, what has already loaded needs no second warning.
      if (wanted)
        setSightings(({ items }) => ({ items, error, phase: offline && items ? 'ready' : 'failed' }));
    }
    listSightings(firebase, id).then((items) => wanted && setSightings({ items, phase: 'ready' }), fail);
    return () => {
      wanted = false;
    };
  }, [firebase, id, lastSeenAt, focused, offline, attempt]);

  function retry() {
    setSightings(LOADING);
    tryAgain();
  }
  return { ...sightings, retry };
}
