import fc from 'fast-check';
import { indexSites, siteContains, track } from '../src/index.js';
import { circle, point, polygon, second, square, tracker } from './support/journeys.js';

// Nested, overlapping and concave sites close together, so that a random walk is often in doubt.
const LAYOUT = [
  square('yard', 120),
  circle('room', 90, 25),
  circle('next', 190, 90),
  polygon('dock', [
    [-110, 0],
    [-300, 150],
    [-220, 0],
    [-300, -150],
  ]),
];

const settings = fc.record({
  driftGuard: fc.constantFrom(true, true, true, false),
  alertOnReturn: fc.constantFrom(true, true, false),
  cooldownMin: fc.constantFrom(0, 1, 15),
});
const anySites = fc.tuple(...LAYOUT.map((site) => settings.map((own) => ({ ...site, ...own }))));

const share = fc.noBias(fc.integer({ min: -100, max: 100 })).map((percent) => percent / 100);
const leg = fc.record({
  strideM: fc.constantFrom(3, 3, 20, 20, 60, 300),
  east: share,
  north: share,
  scans: fc.integer({ min: 1, max: 8 }),
  everyS: fc.constantFrom(1, 5, 10, 10, 10, 70, 900),
  accuracyM: fc.constantFrom(3, 10, 10, 25, 65, 100),
});

const anyJourney = fc.array(leg, { minLength: 2, maxLength: 25, size: 'max' }).map((legs) => {
  const nearby = (metres, limit) => (Math.abs(metres) > limit ? metres / 4 : metres);
  let [eastM, northM, seconds] = [100, 0, 0];
  return legs.flatMap(({ strideM, east, north, scans, everyS, accuracyM }) =>
    Array.from({ length: scans }, () => {
      eastM = nearby(eastM + strideM * east, 400);
      northM = nearby(northM + (strideM * north) / 2, 150);
      seconds += everyS;
      return { ...point(eastM, northM), accuracyM, rssi: -65, seenAt: second(seconds) };
    }),
  );
});

const anyUploads = fc
  .tuple(anyJourney, fc.array(fc.integer({ min: 1, max: 30 }), { minLength: 1 }))
  .map(([journey, sizes]) => {
    const rest = [...journey];
    const uploads = [];
    while (rest.length > 0) uploads.push(rest.splice(0, sizes[uploads.length % sizes.length]));
    return uploads;
  });

const withShuffle = (lists) =>
  lists.chain((list) => fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })));

const send = (sites, uploads) => uploads.reduce((log, upload) => log.upload(...upload), tracker(sites));
const outcomeOf = ({ movements, alerts, state }) => ({
  movements,
  alerts,
  site: state.currentSiteId,
  marks: state.marks,
});
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 2027, numRuns: 100 });

test('the order within an upload changes nothing, also among sightings of one instant', () => {
  const withTies = anyJourney.map((journey) =>
    journey.map((sighting) => ({ ...sighting, seenAt: sighting.seenAt - (sighting.seenAt % 20_000) })),
  );
  check(anySites, withShuffle(withTies), (sites, [sightings, shuffled]) => {
    expect(track({ sites, sightings: shuffled })).toEqual(track({ sites, sightings }));
  });
});

test('cutting a journey into uploads changes nothing, though most states are never stored', () => {
  check(anySites, anyUploads, (sites, uploads) => {
    const whole = outcomeOf(send(sites, [uploads.flat()]));
    expect(outcomeOf(send(sites, uploads))).toEqual(whole);
    expect(outcomeOf(tracker(sites).uploadEach(uploads.flat()))).toEqual(whole);
  });
});

test('sending uploads again, at once or later, changes nothing', () => {
  check(anySites, anyUploads, (sites, uploads) => {
    const { state, movements, writes } = send(sites, uploads);
    const repeated = send(sites, [...uploads.flatMap((upload) => [upload, upload]), ...uploads]);
    expect([repeated.state, repeated.movements, repeated.writes]).toEqual([state, movements, writes]);
  });
});

test('nor does sending again uploads that first came late', () => {
  check(anySites, withShuffle(anyUploads), (sites, [, uploads]) => {
    const twice = send(
      sites,
      uploads.flatMap((upload) => [upload, upload]),
    );
    expect(twice.movements).toEqual(send(sites, uploads).movements);
  });
});

test('in whatever order uploads arrive, each site is left and entered by turns', () => {
  check(anySites, withShuffle(anyUploads), (sites, [, uploads]) => {
    const movements = send(sites, uploads).movements.toSorted((a, b) => a.at - b.at);
    for (const { id } of sites) {
      const types = movements.filter(({ siteId }) => siteId === id).map(({ type }) => type);
      expect(types.filter((type, i) => type === types[i - 1])).toEqual([]);
    }
  });
});

test('a crossing is decided by a sighting that lies across', () => {
  check(anySites, anyJourney, (sites, sightings) => {
    for (const { type, siteId, at } of track({ sites, sightings }).movements) {
      const deciding = sightings.find(({ seenAt }) => seenAt === at);
      expect(siteContains(indexSites(sites).byId.get(siteId).site, deciding)).toBe(type === 'returned');
    }
  });
});

test('with the drift guard off, the latest sighting decides', () => {
  const sites = LAYOUT.map((site) => ({ ...site, driftGuard: false }));
  check(anyJourney, (journey) => {
    const log = tracker(sites);
    expect(journey.map((sighting) => log.upload(sighting).state.currentSiteId)).toEqual(
      journey.map((sighting) => indexSites(sites).idsAround(sighting)[0] ?? null),
    );
  });
});

test('other sites place an asset again without a movement, and leave its input as it was', () => {
  check(fc.subarray(LAYOUT), fc.subarray(LAYOUT), anyJourney, (drawn, sites, journey) => {
    const { state } = send(drawn, [journey]);
    const stored = JSON.stringify(state);
    const placed = track({ sites, sightings: [], state });
    expect(placed.movements).toEqual([]);
    expect(track({ sites, sightings: [], state: placed.state }).worthStoring).toBe(false);
    expect(JSON.stringify(state)).toBe(stored);
  });
});
