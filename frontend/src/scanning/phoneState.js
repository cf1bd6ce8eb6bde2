import { hindrancesOf, PERMISSION_KINDS } from '@picket/core';
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { watchSignIn } from '../api/devices';
import { logIfUnexpected } from '../utils/failures';
import { follow } from '../utils/follow';

/** Keeps the store's picture of the phone current. Gives `refresh`, which looks at everything again. */
export function watchPhone({ firebase, adapters, store, noteFault }) {
  const { connectivity, lifecycle, permissions, push, radio } = adapters;
  const oneAtATime = pLimit(1);

  /** Applies a change together with the hindrances that follow from it. */
  function judge(change) {
    const state = { ...store.getState(), ...change };
    const hindrances = state.permissions ? hindrancesOf(state, Date.now()) : [];
    store.setState({ ...change, ...(!shallow(hindrances, state.hindrances) && { hindrances }) });
  }

  async function look() {
    const [radioState, online, ...answers] = await Promise.all([
      radio.state(),
      connectivity.isOnline(),
      ...PERMISSION_KINDS.map(async (kind) => [kind, await permissions.check(kind)]),
    ]);
    const foreground = lifecycle.isForeground();
    judge({ radio: radioState, online, foreground, permissions: Object.fromEntries(answers) });
    noteFault('phone', null);
  }

  const refresh = () => oneAtATime(look).catch((error) => noteFault('phone', error));

  async function fetchPushToken() {
    try {
      store.setState({ pushToken: await push.register() });
      noteFault('push', null);
    } catch (error) {
      noteFault('push', error);
    }
  }

  for (const source of [connectivity, lifecycle, permissions, radio]) source.subscribe(refresh);
  watchSignIn(firebase, (signIn) => store.setState({ signIn }), logIfUnexpected);
  follow(
    store,
    ({ enabled, pausedUntil }) => [enabled, pausedUntil],
    () => judge(),
  );
  follow(
    store,
    (state) => [state.foreground && state.online && state.deviceId, state.permissions?.notifications],
    ([reachable]) => reachable && fetchPushToken(),
  );

  return refresh;
}
