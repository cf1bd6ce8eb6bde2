import fc from 'fast-check';
import {
  anotherAdminStays,
  canSee,
  countByTag,
  formatJoinCode,
  JOIN_CODE_ALPHABET,
  joinCodeMailSchema,
  joinCodeState,
  newJoinCodeSchema,
  normalizeJoinCode,
  openCodesKnownTo,
  organizationSchema,
  ROLES,
  tagDeletionImpact,
  tagNameKey,
} from '../src/index.js';

const SEEDED = { seed: 6, numRuns: 200 };
const problemWith = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('join codes', () => {
  const open = { code: 'AAAAAAAA', revoked: false, uses: 1, maxUses: 2, expiresAt: 100 };

  test('any code survives the ways in which people type it', () => {
    const code = fc.string({ unit: fc.constantFrom(...JOIN_CODE_ALPHABET), minLength: 8, maxLength: 8 });
    const gap = fc.constantFrom('', ' ', '-', ' – ', '\u00a0', '\n');
    fc.assert(
      fc.property(code, gap, (stored, between) => {
        expect(normalizeJoinCode(formatJoinCode(stored))).toBe(stored);
        expect(normalizeJoinCode(` ${[...stored.toLowerCase()].join(between)} `)).toBe(stored);
        expect(normalizeJoinCode(stored.replaceAll('O', '0').replaceAll('I', '1'))).toBe(stored);
      }),
      SEEDED,
    );
  });

  test.each(['', 'ABCDEFG', 'ABCDEFGHJ', 'ABCD/EFG', 'ÄBCDEFGH'])('"%s" is no code', (text) => {
    expect(normalizeJoinCode(text)).toBeNull();
  });

  test.each([
    ['open', {}, 99],
    ['expired', {}, 100],
    ['used_up', { uses: 2 }, 99],
    ['revoked', { revoked: true }, 99],
  ])('a code can be %s', (state, change, now) => {
    expect(joinCodeState({ ...open, ...change }, now)).toBe(state);
  });

  test('staff know the code that they joined with, and an admin knows every open one', () => {
    const other = { ...open, code: 'BBBBBBBB' };
    const codes = [open, other, { ...open, code: 'CCCCCCCC', revoked: true }];
    expect(openCodesKnownTo({ role: 'staff', joinedWith: other.code }, codes, 0)).toEqual([other]);
    expect(openCodesKnownTo({ role: 'admin', joinedWith: null }, codes, 0)).toEqual([open, other]);
  });

  test.each([
    [{ expiresInDays: 0 }, 'Days must be a whole number from 1 to 30'],
    [{ expiresInDays: 31 }, 'Days must be a whole number from 1 to 30'],
    [{ maxUses: 1.5 }, 'Uses must be a whole number from 1 to 1,000'],
    [{ role: 'owner' }, 'Choose a role: admin, manager or staff'],
  ])('a new code refuses %j', (change, message) => {
    expect(problemWith(newJoinCodeSchema, { role: 'staff', expiresInDays: 30, maxUses: 1, ...change })).toBe(
      message,
    );
  });
});

describe('a pasted list of addresses', () => {
  test.each([
    'ana@x.test, bo@x.test',
    'Ana@X.test;bo@x.test;',
    'ana@x.test\r\n\r\nbo@x.test\r\nana@x.test',
    ' ana@x.test\tbo@x.test ',
    '"Ruiz, Ana" <ana@x.test>; Bo Li <bo@x.test>',
    'Ruiz, Ana <ana@x.test>; Li, Bo <bo@x.test>',
    'Name\tEmail\nAna Ruiz\tana@x.test\nBo Li\tbo@x.test',
  ])('%j holds two', (addresses) => {
    expect(joinCodeMailSchema.parse({ code: 'AAAAAAAA', addresses }).addresses).toEqual([
      'ana@x.test',
      'bo@x.test',
    ]);
  });

  test.each(['bo@x', 'bo.x.test', '@x.test'])('names the mistyped %s', (typo) => {
    expect(problemWith(joinCodeMailSchema, { code: 'AAAAAAAA', addresses: `ana@x.test, ${typo}` })).toBe(
      `“${typo}” is not an email address`,
    );
  });
});

test.each([
  ['america/new york', 'America/New_York'],
  ['Asia/Kolkata', 'Asia/Kolkata'],
  ['utc', 'UTC'],
  ['Mars/Olympus', undefined],
  ['+02:00', undefined],
  ['BST', undefined],
])('the time zone %s is read as %s', (timeZone, expected) => {
  expect(organizationSchema.safeParse({ name: 'A', timeZone }).data?.timeZone).toBe(expected);
});

test('an admin who has asked to be deleted does not count as staying', () => {
  const members = [
    { userId: 'a', role: 'admin' },
    { userId: 'b', role: 'admin' },
    { userId: 'c', role: 'manager' },
  ];
  expect(anotherAdminStays('a', members, [])).toBe(true);
  expect(anotherAdminStays('a', members, ['b'])).toBe(false);
});

describe('tags', () => {
  test.each([
    ['Tools', 'TOOLS'],
    ['Straße', 'STRASSE'],
    ['Café', 'CAFE\u0301'],
  ])('%s and %s are one name', (one, other) => {
    expect(tagNameKey(one)).toBe(tagNameKey(other));
  });

  test("a deletion's impact is what each member sees before, less what they see after", () => {
    const tagIds = fc.subarray(['a', 'b', 'c', 'd']);
    const without = (record) => ({ ...record, tagIds: record.tagIds.filter((id) => id !== 'a') });
    const member = fc.record({ name: fc.constant('Sam'), role: fc.constantFrom(...ROLES), tagIds });
    fc.assert(
      fc.property(fc.array(fc.record({ tagIds })), member, (assets, sam) => {
        const lost = assets.filter(
          (asset) => canSee(sam, asset) && !canSee(without(sam), without(asset)),
        ).length;
        expect(tagDeletionImpact('a', assets, [sam])).toEqual({
          assetCount: countByTag(assets).get('a') ?? 0,
          untaggedCount: assets.filter((asset) => asset.tagIds.join() === 'a').length,
          losses: lost > 0 ? [{ name: 'Sam', assetCount: lost }] : [],
        });
      }),
      SEEDED,
    );
  });
});
