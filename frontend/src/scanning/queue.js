import { bySeenAt, chunk, fitSightings, LIMITS } from '@picket/core';
import pLimit from 'p-limit';
import { phoneKey, unpackStored, writeStored } from '../utils/storedData';

// Android caps a stored row at 2 MB, and a small row is quick to rewrite.
const SIGHTINGS_PER_ROW = 250;

const NUMBER_FIELDS = ['beaconMajor', 'beaconMinor', 'lat', 'lng', 'accuracyM', 'seenAt'];

const isSighting = (record) =>
  typeof record?.id === 'string' && NUMBER_FIELDS.every((field) => Number.isFinite(record[field]));

/**
 * One device's unsent sightings. Each stored row stands alone and is written whole, so being killed can
 * leave a sighting in two rows but never in none. The batch being sent has a row of its own, which keeps
 * it unchanged until the server answers.
 */
export function createQueue({ storage, deviceId, onFault, onSize }) {
  const prefix = phoneKey(`queue:${deviceId}:`);
  const batchKey = `${prefix}batch`;
  const rows = new Map();
  const unsaved = new Set();
  const oneAtATime = pLimit(1);
  let loaded = false;
  let newestKey = null;

  const waiting = () => [...rows].flatMap(([key, sightings]) => (key === batchKey ? [] : sightings));
  const size = () => [...rows.values()].reduce((sum, sightings) => sum + sightings.length, 0);

  function setRow(key, sightings) {
    if (sightings.length > 0) rows.set(key, sightings);
    else rows.delete(key);
    unsaved.add(key);
  }

  function keepWaiting(isKept) {
    for (const [key, sightings] of rows) {
      const kept = key === batchKey ? sightings : sightings.filter(isKept);
      if (kept.length < sightings.length) setRow(key, kept);
    }
  }

  function dropCopiesOfBatch() {
    const ids = new Set(rows.get(batchKey)?.map(({ id }) => id));
    keepWaiting(({ id }) => !ids.has(id));
  }

  function loadRow(key, text) {
    try {
      const sightings = unpackStored(text);
      rows.set(key, sightings);
      if (sightings.every(isSighting)) return;
      setRow(key, sightings.filter(isSighting));
      onFault(new Error('A queued sighting was unreadable'));
    } catch (error) {
      setRow(key, []);
      onFault(error);
    }
  }

  async function load() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    if (keys.length > 0) for (const [key, text] of await storage.multiGet(keys)) loadRow(key, text);
    dropCopiesOfBatch();
    loaded = true;
  }

  /** In the order changed. When storage fails, the rest wait in memory and uploads go on. */
  async function save() {
    try {
      for (const key of unsaved) {
        const sightings = rows.get(key);
        if (sightings) await writeStored(storage, key, sightings);
        else await storage.removeItem(key);
        unsaved.delete(key);
      }
    } catch (error) {
      onFault(error);
    }
  }

  const operation =
    (change) =>
    (...args) =>
      oneAtATime(async () => {
        if (!loaded) await load();
        const result = change(...args);
        await save();
        onSize(size());
        return result;
      });

  function makeRoom() {
    const capacity = LIMITS.queuedSightings - (rows.get(batchKey)?.length ?? 0);
    const kept = new Set(fitSightings(waiting(), capacity));
    keepWaiting((sighting) => kept.has(sighting));
  }

  return {
    size: operation(size),

    add: operation((sightings) => {
      for (const part of chunk(sightings, SIGHTINGS_PER_ROW)) {
        const newest = rows.get(newestKey);
        if (!newest || newest.length + part.length > SIGHTINGS_PER_ROW) newestKey = prefix + part[0].id;
        setRow(newestKey, [...(rows.get(newestKey) ?? []), ...part]);
      }
      if (size() > LIMITS.queuedSightings) makeRoom();
    }),

    /** The oldest sightings, or none. The same batch is given again until `settleBatch`. */
    nextBatch: operation(() => {
      if (!rows.has(batchKey) && rows.size > 0) {
        setRow(batchKey, waiting().sort(bySeenAt).slice(0, LIMITS.sightingsPerUpload));
        dropCopiesOfBatch();
      }
      return rows.get(batchKey) ?? [];
    }),

    settleBatch: operation(() => setRow(batchKey, [])),

    clear: operation(() => [...rows.keys()].forEach((key) => setRow(key, []))),
  };
}
