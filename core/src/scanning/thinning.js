import { beaconKeyOf } from '../beacons/identity.js';
import { distanceM } from '../geo/index.js';
import { groupBy } from '../lists.js';

// Of each stay at one spot, a pass keeps the first `head` sightings and the last `tail`. A few minutes' worth
// lets the drift guard settle a move. Wider spots take in a wandering fix, or a phone carried about a yard.
const PASSES = [
  { spotM: 10, head: 20, tail: 4 },
  { spotM: 40, head: 14, tail: 14 },
  { spotM: 150, head: 14, tail: 14 },
  { spotM: 150, head: 3, tail: 2 },
];

// Thinning goes well below the capacity, so that it does not run again at the next scan.
const SHARE_FILLED_AFTER = 0.8;

export const bySeenAt = (a, b) => a.seenAt - b.seenAt;

function staysOf(journey, spotM) {
  const stays = [];
  for (const sighting of journey) {
    const arrival = stays.at(-1)?.[0];
    // A much better fix at the same spot is news too: it can settle what the doubtful ones could not.
    const same =
      arrival && distanceM(arrival, sighting) <= spotM && arrival.accuracyM - sighting.accuracyM <= spotM;
    if (same) stays.at(-1).push(sighting);
    else stays.push([sighting]);
  }
  return stays;
}

function thin(journey, { spotM, head, tail }) {
  return staysOf(journey, spotM).flatMap((stay) =>
    stay.filter((_, i) => i < head || i >= stay.length - tail),
  );
}

/**
 * The sightings to keep when only `capacity` fit, oldest first. The middles of long stays go first, from the
 * beacons that take the most room. The oldest sightings go only when that is not enough.
 */
export function fitSightings(sightings, capacity) {
  const ordered = [...sightings].sort(bySeenAt);
  if (ordered.length <= capacity) return ordered;

  let journeys = [...groupBy(ordered, beaconKeyOf).values()];
  let excess = ordered.length - capacity * SHARE_FILLED_AFTER;
  for (const pass of PASSES) {
    journeys.sort((a, b) => b.length - a.length);
    journeys = journeys.map((journey) => {
      const kept = excess > 0 ? thin(journey, pass) : journey;
      excess -= journey.length - kept.length;
      return kept;
    });
    if (excess <= capacity * (1 - SHARE_FILLED_AFTER)) break;
  }
  return journeys.flat().sort(bySeenAt).slice(-capacity);
}
