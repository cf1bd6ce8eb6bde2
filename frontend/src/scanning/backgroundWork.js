import pLimit from 'p-limit';
import { follow } from '../utils/follow';

// Android cannot start the service from the background, so it rests through what may pass unattended.
const PASSING_HINDRANCES = ['paused', 'bluetooth_off'];

function wantedPace({ hindrances, motion, permissions }) {
  if (!permissions) return null;
  if (hindrances.length === 0) return motion?.pace ?? 'moving';
  return hindrances.every((hindrance) => PASSING_HINDRANCES.includes(hindrance)) ? 'resting' : null;
}

export async function endBackgroundWork({ background, radio }) {
  await background.stop();
  await radio.wakeFor([]);
}

/** Has the system wake the app as often as scanning needs. Gives the function that ends that. */
export function keepBackgroundWork({ adapters, store, noteFault }) {
  const oneAtATime = pLimit(1);

  async function apply({ pace, uuids, foreground }) {
    // Opening the app always starts it again, since the system may have stopped it. The background never
    // stops it, so that it is still there when someone switches location back on.
    if (foreground || (pace && pace !== store.getState().backgroundPace)) {
      await (pace ? adapters.background.start({ pace }) : endBackgroundWork(adapters));
      store.setState({ backgroundPace: pace });
    }
    if (pace) await adapters.radio.wakeFor(uuids);
    noteFault('background', null);
  }

  const stopFollowing = follow(
    store,
    (state) => ({ pace: wantedPace(state), uuids: state.beaconList.uuids, foreground: state.foreground }),
    (wanted) => oneAtATime(apply, wanted).catch((error) => noteFault('background', error)),
  );

  return () => {
    stopFollowing();
    return oneAtATime(endBackgroundWork, adapters);
  };
}
