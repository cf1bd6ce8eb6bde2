import { offsetBy, SECOND_MS } from '@picket/core';
import { along, pointInside, routeBack, routeOut, sitesAt } from './routes.js';

const TRIP_MS = 3.5 * SECOND_MS;
const STEP_MS = 33;

const easeInOut = (share) => (1 - Math.cos(Math.PI * share)) / 2;
const siteIdsAt = ({ sites }, position) => sitesAt(sites, position).map(({ id }) => id);

export const chosenBeacon = ({ world, chosenKey }) => {
  const linked = world.beacons.filter(({ asset }) => asset);
  return (
    linked.find(({ key }) => key === chosenKey) ??
    linked.find(({ asset }) => asset.id === world.demo?.firstAssetId) ??
    linked[0]
  );
};

/** What the server should make of a move: 'left', 'returned', or null when it crosses no boundary. */
function crossingOf(world, from, to) {
  const [before, after] = [siteIdsAt(world, from), siteIdsAt(world, to)];
  if (after.some((id) => !before.includes(id))) return 'returned';
  return before.length > after.length ? 'left' : null;
}

/** The actions that move a beacon together with the phone. Each move is recorded as the store's `trip`. */
export function createCarrying({ getState, setState }, { phone, placeBeacon }) {
  const homes = new Map();

  async function travel(route) {
    const startedAt = performance.now();
    for (let share = 0; share < 1;) {
      await new Promise((resolve) => setTimeout(resolve, STEP_MS));
      share = Math.min(1, (performance.now() - startedAt) / TRIP_MS);
      phone.moveTo(along(route, easeInOut(share)));
    }
  }

  function pickUp({ key, asset, position }, route = null) {
    const { world } = getState();
    const isOnSite = siteIdsAt(world, position).length > 0;
    if (isOnSite) homes.set(key, position);
    const expected = route && crossingOf(world, position, route.at(-1));
    const trip = asset && {
      assetId: asset.id,
      from: position,
      route,
      expected,
      leftUnheard: !isOnSite && asset.status === 'on_site',
      startedAt: Date.now(),
      verdict: null,
    };
    phone.moveTo(position);
    setState({ carriedKey: key, trip, ...(asset && { chosenKey: key }) });
  }

  async function setDown() {
    const { position } = phone.getState();
    await placeBeacon(getState().carriedKey, position);
    const { world, trip } = getState();
    setState({
      carriedKey: null,
      trip: trip && { ...trip, expected: crossingOf(world, trip.from, position) },
    });
  }

  async function carry(beacon, route) {
    pickUp(beacon, route);
    await travel(route);
    await setDown();
  }

  function homeOf({ key, asset }) {
    const { world } = getState();
    if (homes.has(key) && siteIdsAt(world, homes.get(key)).length > 0) return homes.get(key);
    return pointInside(world.sites.find(({ id }) => id === asset.lastSiteId) ?? world.sites[0]);
  }

  return {
    pickUp,
    setDown,
    choose: (chosenKey) => setState({ chosenKey, trip: null }),
    putBesidePhone: () =>
      placeBeacon(chosenBeacon(getState()).key, offsetBy(phone.getState().position, { eastM: 20 })),

    carryOut() {
      const beacon = chosenBeacon(getState());
      return carry(beacon, routeOut(getState().world, beacon.position));
    },

    bringBack() {
      const beacon = chosenBeacon(getState());
      return carry(beacon, routeBack(beacon.position, homeOf(beacon)));
    },
  };
}
