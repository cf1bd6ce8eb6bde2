import { normalizeUuid } from './identity.js';

const IBEACON_PREFIX = [0x4c, 0x00, 0x02, 0x15];
const OFFSET = { uuid: 4, major: 20, minor: 22, txPower: 24, end: 25 };
const MANUFACTURER_BLOCK = 0xff;

/** Reads manufacturer data, company id first. Null for anything but an iBeacon frame. */
export function decodeIBeacon(bytes) {
  if (bytes.length < OFFSET.end || IBEACON_PREFIX.some((byte, i) => bytes[i] !== byte)) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const digits = Array.from(bytes.subarray(OFFSET.uuid, OFFSET.major), (byte) =>
    byte.toString(16).padStart(2, '0'),
  );
  return {
    uuid: normalizeUuid(digits.join('')),
    major: view.getUint16(OFFSET.major),
    minor: view.getUint16(OFFSET.minor),
    txPower: view.getInt8(OFFSET.txPower),
  };
}

/** The frame that a beacon with this identity sends. iOS reports identities, never their bytes. */
export function encodeIBeacon({ uuid, major, minor, txPower }) {
  const bytes = new Uint8Array(OFFSET.end);
  const view = new DataView(bytes.buffer);
  bytes.set(IBEACON_PREFIX);
  bytes.set(
    uuid.match(/[0-9a-f]{2}/gi).map((pair) => parseInt(pair, 16)),
    OFFSET.uuid,
  );
  view.setUint16(OFFSET.major, major);
  view.setUint16(OFFSET.minor, minor);
  view.setInt8(OFFSET.txPower, txPower);
  return bytes;
}

/** Every manufacturer block of a raw scan record, which is a run of (length, type, data) blocks. */
export function manufacturerBlocks(record) {
  const blocks = [];
  for (let at = 0; record[at] > 0; at += record[at] + 1) {
    if (record[at + 1] === MANUFACTURER_BLOCK) blocks.push(record.subarray(at + 2, at + 1 + record[at]));
  }
  return blocks;
}
