import { HOUR_MS, MINUTE_MS } from '@picket/core';
import { positionAround } from '../world/places.js';
import { PLACES } from './company.js';
import { MOVES } from './equipment.js';
import { walkRounds } from './rounds.js';

const ROUNDS_HOURS_AGO = [24, 22.8, 21, 19, 14.5, 8, 7, 5.6, 4.5, 3.2, 2.4, 1.6, 0.8, 0.4, 0.2];
const ACKNOWLEDGED_AFTER_MS = 4 * MINUTE_MS;

/** Gives a function that finds room for one more asset in a place, filling its bays evenly. */
function createStorekeeper() {
  const counts = {};
  return (place) => {
    const { bays } = PLACES[place];
    const nth = (counts[place] = (counts[place] ?? -1) + 1);
    return positionAround(bays[nth % bays.length], Math.floor(nth / bays.length));
  };
}

async function acknowledgeAlertsOf(org, assetIds, person, now) {
  const { docs } = await org.alerts.where('assetId', 'in', assetIds).get();
  await person.call('acknowledgeAlerts', { alertIds: docs.map(({ id }) => id) }, now);
}

/** Plays the last 24 hours through the real services. Gives every beacon with the position where it now lies. */
export async function playLastDay({ org, people, assets }) {
  const roomIn = createStorekeeper();
  const beacons = assets.map(({ id, name, place, beacon }) => ({
    ...beacon,
    assetId: id,
    name,
    position: roomIn(place),
  }));

  async function playMove({ to, assets: names, passedBy, seenBy, missing }, now) {
    const moved = beacons.filter(({ name }) => names.includes(name));
    for (const beacon of moved) beacon.position = roomIn(to);
    await people[passedBy ?? PLACES[to].keeper]?.report(moved, now);

    const assetIds = moved.map(({ assetId }) => assetId);
    const later = now + ACKNOWLEDGED_AFTER_MS;
    if (seenBy) await acknowledgeAlertsOf(org, assetIds, people[seenBy], later);
    if (missing) await people.admin.call('markMissing', { assetIds }, later);
  }

  const startedAt = Date.now();
  const events = [...ROUNDS_HOURS_AGO.map((hoursAgo) => ({ hoursAgo })), ...MOVES];
  for (const event of events.toSorted((a, b) => b.hoursAgo - a.hoursAgo)) {
    const now = Math.round(startedAt - event.hoursAgo * HOUR_MS);
    await (event.to ? playMove(event, now) : Promise.all(walkRounds(people, beacons, now)));
  }
  await Promise.all(walkRounds(people, beacons, Date.now()));
  await Promise.all(Object.values(people).map(({ report }) => report([], Date.now())));
  return beacons;
}
