import fc from 'fast-check';
import {
  beaconFields,
  beaconFromKey,
  beaconKey,
  beaconKeyOf,
  decodeIBeacon,
  encodeIBeacon,
  manufacturerBlocks,
  normalizeUuid,
} from '../src/index.js';

const SEEDED = { seed: 14 };
const UUID = '00112233-4455-6677-8899-aabbccddeeff';
const FRAME = '4c000215 00112233445566778899aabbccddeeff 9c40 0000 c5';

const bytes = (hex) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
const identities = fc.record({ uuid: fc.uuid(), major: fc.nat(65_535), minor: fc.nat(65_535) });

test('a frame gives unsigned numbers and a signed power', () => {
  expect(decodeIBeacon(bytes(FRAME))).toEqual({ uuid: UUID, major: 40_000, minor: 0, txPower: -59 });
});

test("a maker's extra byte after the frame is ignored", () => {
  expect(decodeIBeacon(bytes(`${FRAME} 64`))).toEqual(decodeIBeacon(bytes(FRAME)));
});

test.each([
  ['nothing', ''],
  ['a cut frame', FRAME.slice(0, -2)],
  ["another company's frame", FRAME.replace('4c00', '5900')],
  ["another of Apple's frames", FRAME.replace('0215', '1215')],
])('%s is no iBeacon', (_name, hex) => {
  expect(decodeIBeacon(bytes(hex))).toBeNull();
});

test('every manufacturer block of a scan record is found, padding or not', () => {
  const blocks = manufacturerBlocks(bytes(`020106 1aff ${FRAME} 04ff590064 0000`));
  expect(blocks.map(decodeIBeacon)).toEqual([decodeIBeacon(bytes(FRAME)), null]);
});

test('a record cut anywhere gives the whole beacon or none', () => {
  const record = bytes(`020106 1aff ${FRAME}`);
  const found = [...record.keys()].flatMap((end) =>
    manufacturerBlocks(record.slice(0, end)).map(decodeIBeacon),
  );
  expect(new Set(found)).toEqual(new Set([null]));
});

test('any identity survives its frame and its key', () => {
  const survives = (identity, txPower) => {
    expect(decodeIBeacon(encodeIBeacon({ ...identity, txPower }))).toEqual({ ...identity, txPower });
    expect(beaconFromKey(beaconKeyOf(beaconFields(identity)))).toEqual(identity);
    expect(beaconKeyOf(beaconFields(identity))).toBe(beaconKey(identity));
  };
  fc.assert(fc.property(identities, fc.integer({ min: -128, max: 127 }), survives), SEEDED);
});

test.each([
  UUID.toUpperCase(),
  `{${UUID}}`,
  UUID.replaceAll('-', ''),
  ` ${UUID.replaceAll('-', ' ')}\n`,
  UUID.replaceAll('-', '–'),
  `0x${UUID.replaceAll('-', '')}`,
])('%j is the same UUID', (typed) => {
  expect(normalizeUuid(typed)).toBe(UUID);
});

test.each(['', UUID.slice(1), `${UUID}0`, UUID.replace('a', 'g')])('%j is no UUID', (typed) => {
  expect(normalizeUuid(typed)).toBeNull();
});
