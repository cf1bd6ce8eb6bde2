import { beaconKey, normalizeUuid } from '../beacons/identity.js';
import { LIMITS, MINUTE_MS, SECOND_MS } from '../limits.js';
import { fixProblem } from './fixes.js';

const CLOCK_TOLERANCE_MS = 30 * SECOND_MS;
const FUTURE_TOLERANCE_MS = MINUTE_MS;
// Earlier times are seconds sent as milliseconds, or a clock that was reset.
const EARLIEST_TIME = Date.UTC(2000, 0, 1);

const isId = (id) => typeof id === 'string' && id.length > 0 && id.length <= LIMITS.idLength;

const isBeaconNumber = (value) =>
  Number.isInteger(value) && value >= LIMITS.beaconNumber.min && value <= LIMITS.beaconNumber.max;

function keyOf({ beaconUuid, beaconMajor: major, beaconMinor: minor }) {
  const uuid = isId(beaconUuid) && normalizeUuid(beaconUuid);
  return uuid && isBeaconNumber(major) && isBeaconNumber(minor) ? beaconKey({ uuid, major, minor }) : null;
}

function timeProblem(seenAt, now) {
  if (!(seenAt >= EARLIEST_TIME)) return 'time_invalid';
  return seenAt > now + FUTURE_TOLERANCE_MS ? 'time_in_future' : null;
}

/**
 * Judges each sighting of an upload alone. Gives the sound `sightings`, each with its beacon's `key` and its
 * time on the server's clock, and the `rejected` ones as `{ id, reason }`.
 */
export function screenUpload({ sentAt, sightings: records }, now) {
  const shift = Math.abs(now - sentAt) > CLOCK_TOLERANCE_MS ? now - sentAt : 0;
  const byId = new Map();
  const rejected = [];
  for (const record of records) {
    if (!isId(record?.id)) {
      rejected.push({ id: null, reason: 'id_invalid' });
      continue;
    }
    const { id, lat, lng, accuracyM, rssi } = record;
    const key = keyOf(record);
    const seenAt = Number.isFinite(record.seenAt) ? Math.round(record.seenAt + shift) : NaN;
    const reason =
      (byId.has(id) ? 'id_repeated' : null) ??
      (key ? null : 'beacon_invalid') ??
      fixProblem(record) ??
      timeProblem(seenAt, now);
    if (reason) rejected.push({ id, reason });
    else
      byId.set(id, {
        id,
        key,
        lat,
        lng,
        accuracyM,
        rssi: Number.isFinite(rssi) ? Math.round(rssi) : null,
        seenAt,
      });
  }
  return { sightings: [...byId.values()], rejected };
}
