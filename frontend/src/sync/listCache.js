import { sameItems, unique } from '@picket/core';
import { packStored, unpackStored, userKey } from '../utils/storedData';

// Android's storage holds 2 MB a row. Spreading records by id also means that one change rewrites one row.
const BUCKETS = 32;

function bucketOf(id) {
  let sum = 0;
  for (let i = 0; i < id.length; i += 1) sum += id.charCodeAt(i);
  return sum % BUCKETS;
}

const emptyBuckets = () => Array.from({ length: BUCKETS }, () => []);

// Field names are half of a record's size, so a bucket stores them once.
function toTable(records) {
  const fields = unique(records.flatMap(Object.keys));
  return { fields, rows: records.map((record) => fields.map((field) => record[field])) };
}

function fromTable({ fields, rows }) {
  return rows.map((row) => {
    const record = {};
    for (let i = 0; i < fields.length; i += 1) record[fields[i]] = row[i];
    return record;
  });
}

/** One list of one member, kept on the phone. Its keys are the user's, so signing out removes it. */
export function createListCache(storage, { userId, orgId }, name) {
  const keyOf = (part) => userKey(userId, `${orgId}:${name}:${part}`);
  let stored = [];

  return {
    /** Gives `{ items, syncedAt }`, or null when the list has never been stored whole. */
    async read() {
      const keys = [keyOf('syncedAt'), ...emptyBuckets().map((_, index) => keyOf(index))];
      const texts = new Map(await storage.multiGet(keys));
      const [syncedAt, ...tables] = keys.map((key) => unpackStored(texts.get(key)));
      if (syncedAt === null || tables.includes(null)) return null;
      stored = tables.map(fromTable);
      return { items: stored.flat(), syncedAt };
    },

    async write({ items, syncedAt }) {
      const buckets = emptyBuckets();
      for (const item of items) buckets[bucketOf(item.id)].push(item);
      const changed = buckets.flatMap((records, index) =>
        stored[index] && sameItems(records, stored[index])
          ? []
          : [[keyOf(index), packStored(toTable(records))]],
      );
      stored = buckets;
      try {
        await storage.multiSet([...changed, [keyOf('syncedAt'), packStored(syncedAt)]]);
      } catch (error) {
        stored = [];
        throw error;
      }
    },
  };
}
