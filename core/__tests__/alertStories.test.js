import fc from 'fast-check';
import {
  appLinkTo,
  foldAlerts,
  MINUTE_MS,
  nameSome,
  noticeTarget,
  pageOfFolds,
  storyOf,
  targetOfAppLink,
} from '../src/index.js';

const SEEDED = { seed: 18, numRuns: 300 };

function alert(assetName, type, siteName, minute = 0, groupId = 'upload') {
  return {
    id: [assetName, type, siteName, minute].join('-'),
    assetId: assetName,
    assetName,
    type,
    siteId: siteName,
    siteName,
    createdAt: minute * MINUTE_MS,
    groupId,
  };
}
const tools = (count, ...rest) => Array.from({ length: count }, (_, i) => alert(`Tool ${i}`, ...rest));

const someAlerts = fc.uniqueArray(
  fc
    .tuple(
      fc.constantFrom('Drill', 'Saw', 'Pump', 'Lamp'),
      fc.constantFrom('left', 'returned', 'found'),
      fc.constantFrom('Yard', 'Depot'),
      fc.nat(25),
      fc.constantFrom('one', 'two'),
    )
    .map((parts) => alert(...parts)),
  { selector: ({ id }) => id, minLength: 1, maxLength: 30, size: 'max' },
);

describe('the headline of some alerts', () => {
  test.each([
    ['Drill left Yard', [alert('Drill', 'left', 'Yard')]],
    ['Drill returned to Yard', [alert('Drill', 'returned', 'Yard')]],
    ['Drill moved from Yard to Depot', [alert('Drill', 'returned', 'Depot'), alert('Drill', 'left', 'Yard')]],
    ['Drill left Store and Yard', [alert('Drill', 'left', 'Yard'), alert('Drill', 'left', 'Store')]],
    [
      'Drill left and came back to Yard',
      [alert('Drill', 'left', 'Yard'), alert('Drill', 'returned', 'Yard', 9)],
    ],
    [
      'Drill left Yard',
      [
        alert('Drill', 'left', 'Yard'),
        alert('Drill', 'returned', 'Yard', 9),
        alert('Drill', 'left', 'Yard', 50),
      ],
    ],
    ['Drill was found off site', [alert('Drill', 'found', null), alert('Drill', 'left', 'Yard')]],
    ['Drill was found at Depot', [alert('Drill', 'found', 'Depot'), alert('Drill', 'returned', 'Depot')]],
    ['Drill was found off site', [alert('Drill', 'found', 'Depot'), alert('Drill', 'left', 'Depot', 5)]],
    ['40 assets left Yard', tools(40, 'left', 'Yard')],
    ['2 assets were found off site', tools(2, 'found', null)],
    [
      'Saw left Depot, 40 assets returned to Yard',
      [...tools(40, 'returned', 'Yard'), alert('Saw', 'left', 'Depot')],
    ],
    [
      '2 assets left their sites, 3 assets returned',
      [...tools(3, 'returned', 'Yard'), alert('Saw', 'left', 'Depot'), alert('Pump', 'left', 'Quarry')],
    ],
  ])('%s', (headline, alerts) => {
    expect(storyOf(alerts).headline).toBe(headline);
  });

  test('does not depend on their order', () => {
    const sameBothWays = (alerts) =>
      expect(storyOf([...alerts].reverse()).headline).toBe(storyOf(alerts).headline);
    fc.assert(fc.property(someAlerts, sameBothWays), SEEDED);
  });

  test('names a few and counts the rest', () => {
    const lists = ['A', 'AB', 'ABC', 'ABCD'].map((letters) => nameSome([...letters]));
    expect(lists).toEqual(['A', 'A and B', 'A, B and C', 'A, B and 2 more']);
  });
});

describe('folding', () => {
  const sizes = (alerts) => foldAlerts(alerts).map((fold) => fold.alerts.length);

  test('a van load is one fold, and so is a move between sites', () => {
    expect(sizes(tools(40, 'left', 'Yard'))).toEqual([40]);
    expect(sizes([alert('Drill', 'left', 'Yard'), alert('Drill', 'returned', 'Depot')])).toEqual([2]);
  });

  test('a tool that another phone sees leaving at the same moment stays apart from the van', () => {
    expect(sizes([...tools(3, 'left', 'Yard'), alert('Saw', 'left', 'Yard', 0, 'other')]).sort()).toEqual([
      1, 3,
    ]);
  });

  test('a backlog folds into its separate movements', () => {
    const backlog = [
      ...tools(3, 'left', 'Yard'),
      ...tools(2, 'returned', 'Yard', 1),
      alert('Saw', 'left', 'Yard', 45),
    ];
    expect(sizes(backlog)).toEqual([1, 2, 3]);
  });

  test('every alert is in exactly one fold, and folds come newest first', () => {
    const holds = (alerts) => {
      const folds = foldAlerts(alerts);
      const ids = (some) => some.map(({ id }) => id).sort();
      expect(ids(folds.flatMap((fold) => fold.alerts))).toEqual(ids(alerts));
      expect(folds.map(({ to }) => to)).toEqual(folds.map(({ to }) => to).sort((a, b) => b - a));
    };
    fc.assert(fc.property(someAlerts, holds), SEEDED);
  });

  test('a page is the start of the whole list, with no fold cut short', () => {
    const holds = (alerts, count) => {
      const { folds, more } = pageOfFolds(alerts, count);
      expect(more).toBe(alerts.length > count);
      expect(folds).toEqual(foldAlerts(alerts).slice(0, more ? folds.length : undefined));
    };
    fc.assert(fc.property(someAlerts, fc.integer({ min: 1, max: 30 }), holds), SEEDED);
  });

  test('a page keeps the folds that are surely whole', () => {
    const { folds } = pageOfFolds([alert('Saw', 'left', 'Yard', 30), ...tools(40, 'left', 'Yard')], 12);
    expect(folds.map(({ alerts }) => alerts[0].assetName)).toEqual(['Saw']);
  });
});

describe('links', () => {
  test.each([
    [{ alertId: 'a1' }, 'picket://alerts/a1'],
    [{ groupId: 'reminder-9' }, 'picket://alert-groups/reminder-9'],
  ])('%o is %s', (target, link) => {
    expect(appLinkTo(target)).toBe(link);
    expect(targetOfAppLink(link)).toEqual(target);
  });

  test.each([
    'picket://alerts/',
    'picket://alerts/a/b',
    'picket://alerts/..',
    'picket://sites/a',
    'https://alerts/a',
  ])('%s opens nothing', (link) => expect(targetOfAppLink(link)).toBeNull());

  test.each([null, {}, { alertId: 'a/b' }, { groupId: ['a'] }])('a push with %o opens nothing', (data) => {
    expect(noticeTarget(data)).toBeNull();
  });
});
