import { siteContains } from '@picket/core';
import { boundaryOfPlot } from '../world/places.js';
import { PLACES } from './company.js';

const BEATS = Object.values(PLACES)
  .filter(({ keeper }) => keeper)
  .map((place) => ({ keeper: place.keeper, boundary: boundaryOfPlot(place) }));

/** Each keeper's phone reports the beacons in their place. Gives one promise for each phone. */
export function walkRounds(people, beacons, now) {
  return BEATS.map(({ keeper, boundary }) => {
    const heard = beacons.filter(({ position }) => siteContains(boundary, position));
    return people[keeper].report(heard, now);
  });
}
