import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/RuntimeContext';
import { useMember } from '../../context/SessionContext';
import { readStored, userKey, writeStored } from '../../utils/storedData';

/**
 * The `rollCall` on screen, and the `earlier` one that this phone holds for the site. Each change is stored,
 * so that a phone call or a flat battery does not cost half an hour's walk.
 */
export function useRollCall(siteId) {
  const { storage } = useAdapters();
  const key = userKey(useMember().userId, `rollCall:${siteId}`);
  const [earlier, setEarlier] = useState(null);
  const [rollCall, setRollCall] = useState(null);

  useEffect(() => {
    readStored(storage, key).then(setEarlier, console.error);
  }, [key, storage]);

  useEffect(() => {
    if (rollCall) writeStored(storage, key, rollCall).catch(console.error);
  }, [key, rollCall, storage]);

  return { earlier, rollCall, setRollCall };
}
