import fc from 'fast-check';
import {
  assetSchema,
  BLANK_ASSET,
  describeMovement,
  editedFields,
  newestMovementFirst,
  saveAssetSchema,
} from '../src/index.js';

const UUID = '00112233-4455-6677-8899-aabbccddeeff';
const TYPED = {
  name: 'Drill',
  serial: '',
  notes: '',
  tagIds: [],
  beaconUuid: '',
  beaconMajor: '',
  beaconMinor: ' ',
};
const DRILL = {
  ...BLANK_ASSET,
  name: 'Drill',
  tagIds: ['a', 'b'],
  beaconUuid: UUID,
  beaconMajor: 0,
  beaconMinor: 7,
};

describe('the form', () => {
  test('empty beacon fields mean no beacon', () => {
    expect(assetSchema.parse(TYPED)).toEqual({ ...BLANK_ASSET, name: 'Drill' });
  });

  test('a major of 0 is a part of a beacon, so the others are asked for', () => {
    const { issues } = assetSchema.safeParse({ ...TYPED, beaconMajor: '0' }).error;
    expect(issues.map(({ path }) => path[0])).toEqual(['beaconUuid', 'beaconMinor']);
  });

  test('the server takes unchanged whatever the form accepts', () => {
    const text = fc.string({ unit: 'binary', maxLength: 30 });
    const typed = fc.record({
      name: text.map((name) => `A${name}`),
      serial: text,
      notes: text,
      tagIds: fc.array(fc.constantFrom('a', 'b')),
      beaconUuid: fc.uuid().map((uuid) => uuid.toUpperCase()),
      beaconMajor: fc.nat(65_535).map(String),
      beaconMinor: fc.nat(65_535).map(String),
    });
    const property = fc.property(typed, (fields) => {
      const accepted = assetSchema.parse(fields);
      expect(saveAssetSchema.parse(accepted)).toEqual(accepted);
    });
    fc.assert(property, { seed: 4 });
  });
});

describe('editedFields', () => {
  test('leaves out what is unchanged, and the order of tags is no change', () => {
    expect(editedFields(DRILL, { ...DRILL, notes: 'Blue', tagIds: ['b', 'a'] })).toEqual({ notes: 'Blue' });
  });

  test('gives a beacon whole', () => {
    const beacon = { beaconUuid: UUID, beaconMajor: 0, beaconMinor: 8 };
    expect(editedFields(DRILL, { ...DRILL, beaconMinor: 8 })).toEqual(beacon);
  });
});

describe('movements', () => {
  test.each([
    [{ alertId: 'a' }, null],
    [{ heldBack: 'cooldown' }, "No alert: within the site's cooldown"],
    [{ heldBack: 'switched_off' }, 'No alert: switched off for this site'],
    [{ heldBack: 'outside_hours' }, "No alert: outside the site's alert hours"],
    [{ heldBack: 'outside_hours', alertId: 'a' }, "The alert waited for the site's alert hours"],
    [{ reportedLate: true }, 'No alert: reported late'],
  ])('%j is explained as %j', (fields, remark) => {
    expect(describeMovement({ type: 'left', siteName: 'Yard', ...fields })).toEqual({
      title: 'Left Yard',
      remark,
    });
  });

  test('an arrival stands above the departure that shares its time', () => {
    const [earlier, left, arrived] = [
      { type: 'returned', at: 1 },
      { type: 'left', at: 2 },
      { type: 'returned', at: 2 },
    ];
    expect([earlier, left, arrived].sort(newestMovementFirst)).toEqual([arrived, left, earlier]);
  });
});
