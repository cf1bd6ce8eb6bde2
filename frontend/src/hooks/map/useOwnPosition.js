import { fixProblem, LIMITS } from '@picket/core';
import { useEffect, useState } from 'react';
import { useAnnounce, useConfirm } from '../../context/FeedbackContext';
import { useAdapters } from '../../context/RuntimeContext';
import { logIfUnexpected } from '../../utils/failures';

const NO_FIX = "Couldn't find your position. Check that location is on";
const TOO_ROUGH = `Your position is over ${LIMITS.worstAccuracyM} m out. Move into the open and try again`;
const ASK_FOR_SETTINGS = {
  title: 'Precise location is off',
  message: 'Allow Picket to use your precise location, so that it can find where you stand.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

/**
 * Where the phone is. While `following`, `fix` keeps up with it, if location is already allowed. `locate()`
 * asks if it must and gives a fresh fix, or tells the user why not and gives null.
 */
export function useOwnPosition({ following }) {
  const { location, permissions } = useAdapters();
  const announce = useAnnounce();
  const confirm = useConfirm();
  const [allowed, setAllowed] = useState(false);
  const [fix, setFix] = useState(null);
  const [locating, setLocating] = useState(false);

  useEffect(() => {
    const check = async () => setAllowed((await permissions.check('location')) === 'granted');
    check();
    return permissions.subscribe(check);
  }, [permissions]);

  useEffect(() => {
    // A lost signal takes the dot off the map, rather than leave it somewhere stale.
    if (allowed && following) return location.watch(setFix, () => setFix(null));
  }, [allowed, following, location]);

  async function findFix(precise) {
    const granted = allowed || (await permissions.request('location')) === 'granted';
    setAllowed(granted);
    if (!granted) {
      if (await confirm(ASK_FOR_SETTINGS)) await permissions.openSettings();
      return null;
    }
    const found = await location.current();
    setFix(found);
    if (!precise || !fixProblem(found)) return found;
    announce(TOO_ROUGH, 'bad');
    return null;
  }

  async function locate({ precise = false } = {}) {
    setLocating(true);
    try {
      return await findFix(precise);
    } catch (error) {
      logIfUnexpected(error);
      announce(NO_FIX, 'bad');
      return null;
    } finally {
      setLocating(false);
    }
  }

  return { fix: allowed ? fix : null, locate, locating };
}
