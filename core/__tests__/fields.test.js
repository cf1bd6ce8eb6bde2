import {
  foldText,
  idField,
  nameField,
  normalizeJoinCode,
  normalizeUuid,
  passwordResetSchema,
  tagIdsField,
  tagNameKey,
  wholeNumberField,
} from '../src/index.js';

const refusalOf = (schema, input) => schema.safeParse(input).error?.issues.map(({ message }) => message);
const minutes = wholeNumberField({ min: 0, max: 1440 }, 'Cooldown');

test.each(['', 'a/b', '..', '__name__', 'a b', 'a'.repeat(129)])('%j is no id', (id) => {
  expect(refusalOf(idField, id)).toEqual(['That id is not valid']);
});

test('a name becomes one line, and has a length', () => {
  expect(nameField().parse('  Hammer\r\n\tdrill ')).toBe('Hammer drill');
  expect(refusalOf(nameField(), ' \n')).toEqual(['Enter a name']);
  expect(refusalOf(nameField(), 'x'.repeat(81))).toEqual(['At most 80 characters']);
});

test.each([
  [0, 0],
  [' 15 ', 15],
  ['1,440', 1440],
  ['1\u202f440', 1440],
  ['1’440', 1440],
  ['15.0', 15],
  ['١٥', 15],
  ['１５', 15],
])('%j is the number %i', (typed, number) => {
  expect(minutes.parse(typed)).toBe(number);
});

test.each(['', '1,5', '1.5', '1.000', '0,500', -1, 1441, null, true])(
  '%j is refused as a number',
  (typed) => {
    expect(refusalOf(minutes, typed)).toEqual(['Cooldown must be a whole number from 0 to 1,440']);
  },
);

test('what comes along with pasted text is dropped', () => {
  expect(refusalOf(nameField(), '\u200b')).toEqual(['Enter a name']);
  expect(nameField().parse('\u202aCrew 👩\u200d🔧\u202c')).toBe('Crew 👩\u200d🔧');
  expect(normalizeJoinCode('\u202a“abcd-efgh”.\u202c')).toBe('ABCDEFGH');
  expect(passwordResetSchema.parse({ email: 'mailto:O’Neil@x.test\u200b ' }).email).toBe("o'neil@x.test");
});

test.each(['Proximity UUID: *', 'urn:uuid:*', '"*"', '<*>', '\u200e*'])(
  'a UUID is read from %j',
  (around) => {
    const uuid = 'fda50693-a4e2-4fb1-afcf-c6eb07647825';
    expect(normalizeUuid(around.replace('*', uuid))).toBe(uuid);
  },
);

test('a tag is the same with either apostrophe', () => {
  expect(tagNameKey('Bob’s crew')).toBe("bob's crew");
});

test('an oversized list is refused without reading its items', () => {
  expect(refusalOf(tagIdsField, Array(100_000).fill('a/b'))).toEqual(['At most 100 tags']);
});

test('search ignores letter case and accents', () => {
  expect(foldText('SÄGE, Groß – Łódź')).toBe('sage, gross – lodz');
});
