import { distanceM, encodeIBeacon, normalizeUuid, SECOND_MS } from '@picket/core';

export const RADIO_RANGE_M = 40;

const ADVERTISING_INTERVAL_MS = SECOND_MS;
const CARRIED_DISTANCE_M = 1;
const NEAREST_DISTANCE_M = 0.1;
const OPEN_AIR_LOSS_DB_PER_DECADE = 20;

/** The beacons that the phone's radio can reach, each with its signal strength. */
export function beaconsInRange({ beacons, position }) {
  return beacons.flatMap((beacon) => {
    const metres = beacon.position ? distanceM(position, beacon.position) : CARRIED_DISTANCE_M;
    if (metres > RADIO_RANGE_M) return [];
    const loss = OPEN_AIR_LOSS_DB_PER_DECADE * Math.log10(Math.max(metres, NEAREST_DISTANCE_M));
    return [{ ...beacon, rssi: beacon.rssi ?? Math.round(beacon.txPower - loss) }];
  });
}

function radioState({ bluetooth, permissions }) {
  if (permissions.bluetooth !== 'granted') return 'unauthorized';
  return bluetooth ? 'on' : 'off';
}

function audibleBeacons(state, uuids) {
  if (radioState(state) !== 'on' || state.permissions.location !== 'granted') return [];
  return beaconsInRange(state).filter(({ uuid }) => !uuids || uuids.includes(normalizeUuid(uuid)));
}

export function createRadio(phone) {
  const needsUuids = phone.getState().platform === 'ios';

  function listen({ uuids = [], onAdvertisement }) {
    let listening = true;
    function advertise() {
      for (const beacon of audibleBeacons(phone.getState(), needsUuids ? uuids : null)) {
        if (listening) onAdvertisement({ manufacturerData: encodeIBeacon(beacon), rssi: beacon.rssi });
      }
    }
    // Deferred, so that a move's fix reaches the app before what is heard at the new place.
    const advertiseSoon = () => Promise.resolve().then(advertise);

    const timer = setInterval(advertise, ADVERTISING_INTERVAL_MS);
    const stops = [(state) => state.beacons, (state) => state.position, radioState].map((select) =>
      phone.watch(select, advertiseSoon),
    );
    advertiseSoon();

    return () => {
      listening = false;
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }

  const inMonitoredRegion = (state) => needsUuids && audibleBeacons(state, state.monitoredUuids).length > 0;

  return {
    needsUuids,
    listen,
    state: async () => radioState(phone.getState()),
    subscribe: (listener) => phone.watch(radioState, listener),
    wakeFor: async (uuids) => phone.setState({ monitoredUuids: uuids }),
    onWake: (run) =>
      phone.watch(inMonitoredRegion, (entered) => {
        if (entered && !phone.getState().foreground) run();
      }),
  };
}
