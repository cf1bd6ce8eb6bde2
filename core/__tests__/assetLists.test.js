import fc from 'fast-check';
import {
  BLANK_ASSET,
  MINUTE_MS,
  NO_FILTERS,
  countByConcern,
  countByStatus,
  describePlace,
  filterAssets,
  hasFilters,
  lastTurnToUnknown,
  silenceOf,
  sortAssets,
  statusAt,
} from '../src/index.js';

const NOW = Date.UTC(2027, 0, 12, 12);
const UUID = '00112233-4455-6677-8899-aabbccddeeff';
const SEEDED = { seed: 4, numRuns: 100 };
const ago = (minutes) => NOW - minutes * MINUTE_MS;
const YARD = { lastReportAt: ago(1) };
const WORLD = { now: NOW, sitesById: new Map([['yard', YARD]]) };

const asset = (name, fields) => ({
  ...BLANK_ASSET,
  id: name,
  name,
  beaconUuid: UUID,
  status: 'on_site',
  currentSiteId: 'yard',
  lastSiteId: 'yard',
  lastSeenAt: ago(1),
  missingSince: null,
  ...fields,
});
const names = (assets) => assets.map(({ name }) => name);
const matching = (assets, filters) => names(filterAssets(assets, { ...NO_FILTERS, ...filters }, WORLD));

describe('search', () => {
  const assets = [
    asset('Säge, groß', { serial: 'HX-20.41' }),
    asset('Hammer drill (18 V)', { beaconUuid: null }),
    asset('Перфоратор', { beaconUuid: null }),
  ];

  test.each([
    ['SAGE', ['Säge, groß']],
    ['sa\u0308ge gross', ['Säge, groß']],
    ['  drill   hammer ', ['Hammer drill (18 V)']],
    ['(18', ['Hammer drill (18 V)']],
    ['hx-20', ['Säge, groß']],
    ['HX2041', ['Säge, groß']],
    ['ПЕРФ', ['Перфоратор']],
    ['{00112233445566778899AABBCCDDEEFF}', ['Säge, groß']],
    ['.*', []],
    ['drill saw', []],
  ])('%j finds %j', (search, expected) => {
    expect(matching(assets, { search })).toEqual(expected);
  });

  test('spaces alone are no filter', () => {
    expect(matching(assets, { search: '  ' })).toHaveLength(3);
    expect(hasFilters({ ...NO_FILTERS, search: '  ' })).toBe(false);
  });
});

describe('filters', () => {
  const assets = [
    asset('Here', { tagIds: ['tools'] }),
    asset('Gone', { status: 'off_site', currentSiteId: null, tagIds: ['tools', 'it'], missingSince: ago(5) }),
    asset('Silent', { lastSeenAt: ago(31), tagIds: ['it'] }),
    asset('Elsewhere', { currentSiteId: 'depot', lastSiteId: 'depot' }),
    asset('New', {
      status: 'unknown',
      currentSiteId: null,
      lastSiteId: null,
      lastSeenAt: null,
      beaconUuid: null,
    }),
  ];

  test('an asset is Unknown after 30 minutes, whatever the server last stored', () => {
    expect(matching(assets, { status: 'unknown' })).toEqual(['Silent', 'New']);
    expect(countByStatus(assets, NOW)).toEqual({ on_site: 2, off_site: 1, unknown: 2 });
  });

  test('a site keeps the assets that left it or went silent there', () => {
    expect(matching(assets, { siteId: 'yard' })).toEqual(['Here', 'Gone', 'Silent']);
  });

  test('different filters must all hold', () => {
    expect(matching(assets, { tagId: 'it' })).toEqual(['Gone', 'Silent']);
    expect(matching(assets, { tagId: 'it', status: 'off_site', search: 'o' })).toEqual(['Gone']);
  });

  test('each concern finds and counts its assets', () => {
    expect(matching(assets, { concern: 'missing' })).toEqual(['Gone']);
    expect(matching(assets, { concern: 'unheard' })).toEqual(['Silent']);
    expect(matching(assets, { concern: 'noBeacon' })).toEqual(['New']);
    expect(countByConcern(assets, WORLD)).toEqual({ missing: 1, unheard: 1, noBeacon: 1 });
  });
});

describe('silence', () => {
  const silent = asset('Drill', { lastSeenAt: ago(60) });

  test.each([
    ['others were heard later', ago(10), 'unheard'],
    ['its sighting was the last report', ago(60), 'unscanned'],
    ['the last phone was still walking out', ago(57), 'unscanned'],
    ['the site has never reported', null, 'unscanned'],
  ])('when %s', (_case, lastReportAt, expected) => {
    expect(silenceOf(silent, { lastReportAt }, NOW)).toBe(expected);
  });

  test.each([
    ['is still heard', { lastSeenAt: ago(20) }, YARD],
    ['was last seen outside', { currentSiteId: null }, YARD],
    ['was in a site that is deleted', {}, undefined],
  ])('says nothing of an asset that %s', (_case, fields, site) => {
    expect(silenceOf({ ...silent, ...fields }, site, NOW)).toBeNull();
  });
});

describe('place', () => {
  const outside = { status: 'off_site', currentSiteId: null };

  test.each([
    ['Yard', {}, 'Yard'],
    ['Last at Yard', { lastSeenAt: ago(31) }, 'Yard'],
    ['Left Yard', outside, 'Yard'],
    ['Left Yard', { ...outside, lastSeenAt: ago(31) }, 'Yard'],
    ['Outside every site', outside, undefined],
    ['Last outside every site', { ...outside, lastSeenAt: ago(31) }, undefined],
    ['Not seen yet', { lastSeenAt: null }, undefined],
    ['No beacon yet', { lastSeenAt: null, beaconUuid: null }, undefined],
  ])('reads %j', (expected, fields, siteName) => {
    expect(describePlace(asset('Drill', fields), siteName, NOW)).toBe(expected);
  });
});

describe('order', () => {
  test('names sort as people read them', () => {
    const inOrder = ['Ängle grinder', 'Drill', 'drill 2', 'Drill 10', 'Échelle', 'Zinc tub'];
    expect(
      names(
        sortAssets(
          [...inOrder].reverse().map((name) => asset(name)),
          'name',
        ),
      ),
    ).toEqual(inOrder);
  });

  test('last seen puts the newest first and the never seen last', () => {
    const assets = [asset('A', { lastSeenAt: null }), asset('B', { lastSeenAt: ago(90) }), asset('C')];
    expect(names(sortAssets(assets, 'lastSeen', NOW))).toEqual(['C', 'B', 'A']);
  });

  test('status puts the most urgent first', () => {
    const assets = [
      asset('A'),
      asset('B', { lastSeenAt: ago(31) }),
      asset('C', { status: 'off_site' }),
      asset('D', { missingSince: ago(1) }),
    ];
    expect(names(sortAssets(assets, 'status', NOW))).toEqual(['D', 'C', 'B', 'A']);
  });
});

describe('for any assets', () => {
  const anyAssets = fc
    .array(
      fc.record({
        name: fc.oneof(fc.constantFrom('Drill', 'drill', 'Drill 1'), fc.string({ unit: 'grapheme' })),
        status: fc.constantFrom('on_site', 'off_site', 'unknown'),
        lastSeenAt: fc.nat(60).map(ago),
      }),
    )
    .map((all) => all.map((fields, i) => asset(fields.name, { ...fields, id: `id${i}` })));

  test('each count is the length of the list that tapping it shows', () => {
    const property = fc.property(anyAssets, (assets) => {
      for (const [status, count] of Object.entries(countByStatus(assets, NOW))) {
        expect(matching(assets, { status })).toHaveLength(count);
      }
    });
    fc.assert(property, SEEDED);
  });

  test('every status is the same now as at the last turn to Unknown', () => {
    const property = fc.property(anyAssets, (assets) => {
      const statusesAt = (time) => assets.map((each) => statusAt(each, time));
      expect(statusesAt(lastTurnToUnknown(assets, NOW))).toEqual(statusesAt(NOW));
    });
    fc.assert(property, SEEDED);
  });

  test('the order does not depend on the order of arrival', () => {
    const property = fc.property(
      anyAssets,
      fc.constantFrom('name', 'lastSeen', 'status'),
      (assets, order) => {
        expect(sortAssets([...assets].reverse(), order, NOW)).toEqual(sortAssets(assets, order, NOW));
      },
    );
    fc.assert(property, SEEDED);
  });

  test('an asset is found by its own name', () => {
    const property = fc.property(anyAssets, (assets) => {
      for (const { name } of assets) expect(matching(assets, { search: name })).toContain(name);
    });
    fc.assert(property, SEEDED);
  });
});
