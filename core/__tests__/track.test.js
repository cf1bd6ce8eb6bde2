import { statusAt, track, UNTRACKED } from '../src/index.js';
import { A, B, circle, inWords, minute, scans, second, seen, square, tracker } from './support/journeys.js';

const inA = (sites) => tracker(sites).upload(seen(0, minute(0)));

describe('place', () => {
  test.each([
    [99, 'on_site', 'A'],
    [101, 'off_site', null],
  ])('a first sighting at %d m, however poor, sets %s and raises nothing', (eastM, status, currentSiteId) => {
    expect(tracker().upload(seen(eastM, minute(0), { accuracyM: 100 }))).toMatchObject({
      state: { status, currentSiteId, lastSeenAt: minute(0) },
      movements: [],
    });
  });

  test('an asset with no usable sighting stays Unknown', () => {
    expect(track({ sites: [A], sightings: [seen(0, minute(0), { accuracyM: 101 })] })).toMatchObject({
      state: { status: 'unknown', currentSiteId: null, lastSeenAt: null },
      worthStoring: false,
    });
  });

  test('the settled place outlives Unknown, which only a newer sighting ends', () => {
    const log = inA();
    log.state.status = 'unknown';
    expect(log.upload(seen(0, minute(-5))).state.status).toBe('unknown');
    expect(log.upload(seen(20_000, minute(840))).alerts).toMatchObject([
      { type: 'left', siteId: 'A', at: minute(840) },
    ]);
  });

  test('a status goes stale at 30 minutes', () => {
    const { state } = inA();
    expect([29.9, 30, 31].map((at) => statusAt(state, minute(at)))).toEqual([
      'on_site',
      'unknown',
      'unknown',
    ]);
    expect(statusAt(UNTRACKED, minute(0))).toBe('unknown');
  });

  test("from site to site, each crossing follows its own site's settings", () => {
    const log = inA([{ ...A, alertOnLeave: false }, B]).upload(seen(3000, minute(10)));
    expect(log.movements).toMatchObject([
      { type: 'left', siteId: 'A', heldBack: 'switched_off' },
      { type: 'returned', siteId: 'B', heldBack: null },
    ]);
    expect(inWords(log.alerts)).toEqual(['returned B']);
  });

  test('nested boundaries count on their own, and the smallest is the site', () => {
    const log = tracker([square('yard', 200), circle('room', 50, 20)]).uploadEach(scans([0, 50]));
    expect([inWords(log.alerts), log.state.currentSiteId]).toEqual([['returned room'], 'room']);
    log.upload(seen(900, minute(20)), seen(50, minute(40)), seen(-100, minute(60)));
    expect(inWords(log.alerts).slice(1)).toEqual([
      'left room',
      'left yard',
      'returned yard',
      'returned room',
      'left room',
    ]);
    expect(log.state.currentSiteId).toBe('yard');
  });

  test('of overlapping sites, one boundary can be decided while the other is in doubt', () => {
    const log = tracker([A, circle('next', 200, 150)]).uploadEach(scans([-50, 105, 105]));
    expect([inWords(log.alerts), log.state.currentSiteId]).toEqual([['returned next'], 'A']);
    log.upload(seen(250, minute(5)));
    expect([inWords(log.alerts), log.state.currentSiteId]).toEqual([['returned next', 'left A'], 'next']);
  });
});

describe.each([true, false])('redrawing, with the drift guard %s', (driftGuard) => {
  const site = (eastM, radiusM) => circle('A', eastM, radiusM, { driftGuard });

  test.each([
    ['moved away', [site(500, 100)], null],
    ['deleted', [], null],
    ['replaced by a smaller one', [circle('room', 0, 20, { driftGuard })], 'room'],
  ])('a site that is %s raises nothing, with a sighting or without', (_what, sites, currentSiteId) => {
    for (const sightings of [[], [seen(0, second(10))]]) {
      const log = Object.assign(inA([site(0, 100)]), { sites }).upload(...sightings);
      expect(log).toMatchObject({ state: { currentSiteId }, movements: [] });
    }
  });

  test('a nudged edge does not hide a theft, even when nothing was stored in between', () => {
    const log = Object.assign(inA([site(0, 100)]), { sites: [site(3, 104)] }).upload(seen(1, second(10)));
    expect(log.writes).toBe(1);
    expect(inWords(log.upload(seen(20_000, minute(600))).alerts)).toEqual(['left A']);
  });

  test('an asset that a new site is drawn around can then leave it', () => {
    const log = Object.assign(inA([]), { sites: [site(0, 100)] });
    expect(inWords(log.upload(seen(900, minute(5))).alerts)).toEqual(['left A']);
  });
});

test.each([
  ['a doubtful fix', [80, [130, 60]], [circle('A', 0, 105), circle('shed', 130, 20)]],
  ['a poor fix', [0, 0, 0, 0, 0, 0, [80, 95]], [circle('A', 0, 50)]],
])('redrawing does not place an asset by %s', (_what, stops, sites) => {
  const log = Object.assign(tracker().uploadEach(scans(stops)), { sites }).upload();
  expect(log.state.currentSiteId).toBe('A');
});

describe('time', () => {
  test('a backlog gives its alerts by seenAt, with the cooldown counted the same way', () => {
    const log = inA().upload(seen(900, minute(46)), seen(0, minute(5)), seen(900, minute(1)));
    expect(log.alerts.map(({ type, at }) => [type, at])).toEqual([
      ['left', minute(1)],
      ['returned', minute(5)],
      ['left', minute(46)],
    ]);
  });

  test('a late sighting never overrides a newer one', () => {
    const log = inA().uploadEach([seen(900, minute(20)), seen(0, minute(5)), seen(950, minute(21))]);
    expect(inWords(log.movements)).toEqual(['left A']);
    expect(log.state).toMatchObject({ status: 'off_site', lastSeenAt: minute(21) });
  });

  describe('a late upload', () => {
    const late = (stops) => stops.map((eastM, i) => seen(eastM, minute(10 + 10 * i)));

    test('with a whole trip gives movements once, and no alert or cooldown', () => {
      const trip = late([0, 900, 0]);
      const log = inA()
        .upload(seen(0, minute(31)))
        .upload(...trip)
        .upload(...trip);
      expect(log.movements).toMatchObject([
        { type: 'left', at: minute(20), reportedLate: true },
        { type: 'returned', at: minute(30), reportedLate: true },
      ]);
      expect(log).toMatchObject({ alerts: [], state: { status: 'on_site', lastSeenAt: minute(31) } });
      expect(inWords(log.upload(seen(900, minute(32))).alerts)).toEqual(['left A']);
    });

    test.each([
      [
        'a visit by an asset that was out',
        [
          [900, 5],
          [900, 60],
        ],
        [900, 3000, 900],
        ['returned B', 'left B'],
      ],
      ['a trip that ends after the newest sighting', [[0, 25]], [0, 900, 0], ['left A', 'returned A']],
      ['a trip before a known departure', [[900, 60]], [0, 900, 0, 900], ['left A', 'returned A']],
      ['half a trip', [[0, 60]], [0, 900, 950], []],
      [
        'a trip that another phone reported',
        [
          [900, 25],
          [0, 60],
        ],
        [0, 900, 900, 0],
        [],
      ],
    ])('with %s', (_what, known, stops, expected) => {
      const log = inA().uploadEach(known.map(([eastM, at]) => seen(eastM, minute(at))));
      log.upload(...late(stops));
      expect(inWords(log.movements.filter(({ reportedLate }) => reportedLate))).toEqual(expected);
    });

    const SHORT_TRIPS = [
      ['just past the gate', [0, 130, 0]],
      ['first heard outside', [130, 0]],
      ['on foot', [0, 28, 56, 84, 112, 140, 168, 140, 112, 84, 56, 28]],
      ['to the other side of the fence', [90, ...Array(18).fill(125), ...Array(18).fill(75)]],
    ];

    test.each(SHORT_TRIPS)('finds a trip %s as a timely one would, once', (_what, stops) => {
      const trip = stops.map((eastM, i) => seen(eastM, second(600 + 10 * i)));
      const timely = inA().upload(...trip).movements;
      const log = inA()
        .upload(seen(0, minute(60)))
        .upload(...trip)
        .upload(...trip);
      expect(inWords(timely)).toEqual(['left A', 'returned A']);
      expect(log.movements).toEqual(timely.map((movement) => ({ ...movement, reportedLate: true })));
    });

    test('makes no trip of drift', () => {
      const log = inA().upload(seen(80, minute(1)), seen(80, minute(60)));
      expect(log.upload(...late([80, 130, 80])).upload(...late([130, 80])).movements).toEqual([]);
    });

    test('invents no departure before the asset was ever seen on site', () => {
      expect(
        tracker()
          .upload(seen(0, minute(60)))
          .upload(...late([900, 900, 0])).movements,
      ).toEqual([]);
    });

    test('survives a site being deleted between the parts of a trip', () => {
      const [out, there, back, home] = late([900, 3000, 900, 0]);
      const log = inA()
        .upload(seen(0, minute(60)))
        .upload(out, there);
      log.sites = [B];
      expect(log.upload(back, home).state.status).toBe('off_site');
    });
  });
});

describe('a state is worth storing', () => {
  test.each([
    ['not for jitter', seen(8, second(59)), false],
    ['after a minute', seen(0, second(60)), true],
    ['for real movement', seen(30, second(10)), true],
    ['for a doubtful fix', seen(105, second(10), { accuracyM: 100 }), true],
    ['not for a late sighting', seen(900, second(-10)), false],
  ])('%s', (_when, sighting, worthStoring) => {
    expect(track({ sites: [A], sightings: [sighting], state: inA().state }).worthStoring).toBe(worthStoring);
  });

  test('not each time that phones around a resting beacon take turns', () => {
    const turns = Array.from({ length: 30 }, (_, i) => seen(i % 2 ? 20 : -20, second(i)));
    expect(tracker().uploadEach(turns).writes).toBe(2);
  });
});
