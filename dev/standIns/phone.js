import { beaconKey, PERMISSION_KINDS } from '@picket/core';
import { createStore } from 'zustand/vanilla';
import { ORIGIN } from '../world/origin.js';
import { createSignal } from './signal.js';

export const everyPermission = (status) => Object.fromEntries(PERMISSION_KINDS.map((kind) => [kind, status]));

const USUAL_TX_POWER = -59;

const completeBeacon = (beacon) => ({ txPower: USUAL_TX_POWER, position: null, ...beacon });

function initialState({ permissions, answers, beacons = [], ...preset }) {
  const platform = preset.platform ?? 'android';
  return {
    platform,
    model: 'Simulated phone',
    pushToken: `${platform}:${crypto.randomUUID()}`,
    position: ORIGIN,
    accuracyM: 8,
    mocked: false,
    gpsNoise: false,
    noisyFix: null,
    bluetooth: true,
    airplane: false,
    foreground: true,
    mapFails: false,
    keptAwake: false,
    /** Each is `{ uuid, major, minor, position, rssi? }`. One with no position travels with the phone. */
    beacons: beacons.map(completeBeacon),
    permissions: { ...everyPermission('granted'), ...permissions },
    /** What the user says to each permission request. 'ask' opens `prompt` and waits. */
    answers: { ...everyPermission('granted'), ...answers },
    prompt: null,
    settingsOpen: false,
    /** The pace that the app asked background work to run at; null when it is stopped. */
    pace: null,
    monitoredUuids: [],
    /** Pushes that arrived and have not been opened or dismissed. */
    pushes: [],
    lastPushAt: 0,
    pickerOpen: false,
    /** What the app shared, oldest first: `{ name, text }` for a file and `{ text }` for text. */
    shared: [],
    clipboard: null,
    lastHaptic: null,
    secrets: {},
    ...preset,
  };
}

function worldActions({ getState, setState }) {
  const replaceBeacons = (beacons) => setState({ beacons: beacons.map(completeBeacon) });

  function allBut(identities) {
    const keys = new Set(identities.map(beaconKey));
    return getState().beacons.filter((beacon) => !keys.has(beaconKey(beacon)));
  }

  return {
    moveTo: ({ lat, lng }) => setState({ position: { lat, lng } }),
    replaceBeacons,
    /** Adds beacons to the world, or moves those that are already in it. */
    placeBeacons: (beacons) => replaceBeacons([...allBut(beacons), ...beacons]),
    removeBeacons: (identities = getState().beacons) => replaceBeacons(allBut(identities)),
  };
}

function userActions({ getState, setState }, signals) {
  const dismissPush = (push) => setState({ pushes: getState().pushes.filter(({ id }) => id !== push.id) });

  return {
    setPermission(kind, status) {
      const { permissions, prompt } = getState();
      setState({ permissions: { ...permissions, [kind]: status }, prompt: prompt === kind ? null : prompt });
    },

    receivePush({ id = crypto.randomUUID(), title, message, data }) {
      const { permissions, pushes, foreground } = getState();
      if (permissions.notifications !== 'granted') return;
      setState({ pushes: [...pushes, { id, title, message, data, at: Date.now() }] });
      if (foreground) signals.pushReceived.send({ title, message, data });
    },

    /** Taps a push, the newest unless one is given. Before the app has started, this is a cold start. */
    openPush(push = getState().pushes.at(-1)) {
      dismissPush(push);
      setState({ foreground: true });
      signals.pushOpened.send(push.data);
    },

    dismissPush,

    openLink(url) {
      setState({ foreground: true });
      signals.linkOpened.send(url);
    },

    /** Answers the open file picker, or else the next one, with `{ name, text }` or `{ name, bytes }`. Null cancels. */
    chooseFile: (file) => void signals.fileChosen.send(file),
  };
}

/**
 * A phone and the beacons around it: a zustand store with actions. The stand-ins read it, and the simulator
 * and the tests change it. Switches are plain state, as in `phone.setState({ airplane: true })`.
 */
export function createPhone(preset = {}) {
  const store = createStore(() => initialState(preset));
  const signals = {
    pushReceived: createSignal(),
    pushOpened: createSignal({ keepUnheard: true }),
    linkOpened: createSignal({ keepUnheard: true }),
    fileChosen: createSignal({ keepUnheard: true }),
    woken: createSignal(),
  };

  return {
    ...store,
    ...worldActions(store),
    ...userActions(store, signals),
    signals,

    /** Calls `listener` whenever the selected value changes, and gives the function that stops it. */
    watch(select, listener) {
      let last = select(store.getState());
      return store.subscribe((state) => {
        const value = select(state);
        if (Object.is(value, last)) return;
        last = value;
        listener(value);
      });
    },

    /** Runs the app's background task now, as the system would, and resolves when the run ends. */
    wake: async () => void (await signals.woken.send()),
  };
}
