import { packStored, unpackStored, userKey } from '../utils/storedData';

// Android's storage holds 2 MB a row. Spreading records by id also means that one change rewrites one row.
const BUCKETS = 32;

function bucketOf(id) {
  let sum = 0;
  for (let i = 0; i < id.length; i += 1) sum += id.charCodeAt(i);
  return sum % BUCKETS;
}

const emptyBuckets = () => Array.from({ length: BUCKETS }, () => []);
const sameRecords = (a, b) => a.length === b?.length && a.every((record, i) => record === b[i]);

/** One list of one member, kept on the phone. Its keys are the user's, so signing out removes it. */
export function createListCache(storage, { userId, orgId }, name) {
  const keyOf = (part) => userKey(userId, `${orgId}:${name}:${part}`);
  let stored = [];

  return {
    /** Gives `{ items, syncedAt }`, or null when the list has never been stored whole. */
    async read() {
      const keys = [keyOf('syncedAt'), ...emptyBuckets().map((_, index) => keyOf(index))];
      const texts = new Map(await storage.multiGet(keys));
      const [syncedAt, ...buckets] = keys.map((key) => unpackStored(texts.get(key)));
      if (syncedAt === null || buckets.includes(null)) return null;
      stored = buckets;
      return { items: buckets.flat(), syncedAt };
    },

    async write({ items, syncedAt }) {
      const buckets = emptyBuckets();
      for (const item of items) buckets[bucketOf(item.id)].push(item);
      const rows = buckets.flatMap((records, index) =>
        sameRecords(records, stored[index]) ? [] : [[keyOf(index), packStored(records)]],
      );
      stored = buckets;
      try {
        await storage.multiSet([...rows, [keyOf('syncedAt'), packStored(syncedAt)]]);
      } catch (error) {
        stored = [];
        throw error;
      }
    },
  };
}
