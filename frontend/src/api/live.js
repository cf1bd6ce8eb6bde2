import { chunk, SECOND_MS, seesEverything } from '@picket/core';
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  onSnapshot,
  query,
  Timestamp,
  where,
} from 'firebase/firestore';

// Firestore answers from its memory before it asks the server, which for a moment looks like being offline.
export const OFFLINE_AFTER_MS = 2 * SECOND_MS;

const TAGS_PER_QUERY = 30;
const WITH_CONNECTION_STATE = { includeMetadataChanges: true };

export const orgCollection = ({ db }, orgId, ...path) => collection(db, 'orgs', orgId, ...path);
export const orgDocument = ({ db }, orgId, ...path) => doc(db, 'orgs', orgId, ...path);

/** A document as plain data, with its times in epoch milliseconds. */
export function toRecord(snapshot) {
  const record = { ...snapshot.data(), id: snapshot.id };
  for (const [field, value] of Object.entries(record)) {
    if (value instanceof Timestamp) record[field] = value.toMillis();
  }
  return record;
}

/** The queries that together give what a member may see of `base`. Staff with no tags get none. */
export function visibleQueries(base, member) {
  if (seesEverything(member)) return [base];
  return chunk(member.tagIds, TAGS_PER_QUERY).map((tagIds) =>
    query(base, where('tagIds', 'array-contains-any', tagIds)),
  );
}

/** Reports `{ record, offline }`. The record is null if there is none, and absent while offline. */
export function watchDocument(ref, onUpdate, onError) {
  const report = (snapshot) =>
    onUpdate(
      snapshot.metadata.fromCache
        ? { offline: true }
        : { record: snapshot.exists() ? toRecord(snapshot) : null, offline: false },
    );
  return onSnapshot(ref, WITH_CONNECTION_STATE, report, onError);
}

/**
 * Reports `{ items, offline }` for the union of some queries, in no set order. An unchanged record stays
 * the same object. Items are absent while offline, since what Firestore gives then may be partial.
 */
export function watchQueries(queries, onUpdate, onError, read = toRecord) {
  const results = queries.map(() => ({ records: new Map(), answered: false, offline: false }));

  function report() {
    if (results.some((result) => result.offline)) onUpdate({ offline: true });
    else if (results.every((result) => result.answered)) {
      const union =
        results.length === 1 ? results[0].records : new Map(results.flatMap(({ records }) => [...records]));
      onUpdate({ items: [...union.values()], offline: false });
    }
  }

  const stops = queries.map((each, index) => {
    const result = results[index];
    const apply = (snapshot) => {
      for (const change of snapshot.docChanges()) {
        if (change.type === 'removed') result.records.delete(change.doc.id);
        else result.records.set(change.doc.id, read(change.doc));
      }
      Object.assign(result, { answered: true, offline: snapshot.metadata.fromCache });
      report();
    };
    return onSnapshot(each, WITH_CONNECTION_STATE, apply, onError);
  });

  if (queries.length === 0) report();
  return () => stops.forEach((stop) => stop());
}

/** Makes every listener ask the server now. Left alone, Firestore waits up to a minute between tries. */
export const reconnect = ({ db }) => Promise.all([disableNetwork(db), enableNetwork(db)]);
