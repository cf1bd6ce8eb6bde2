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
// One upload changes records in many queries of a union, and should cost one render.
const GATHER_MS = 200;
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
 * the same object. Until the server has answered them all it reports offline, with no items, and after
 * each answer on the way also `arriving`.
 */
export function watchQueries(queries, onUpdate, onError, read = toRecord) {
  const records = new Map();
  const parts = queries.map(() => ({ ids: new Set(), answered: false }));
  const stops = [];
  let gathering = null;

  const isWhole = () => parts.every(({ answered }) => answered);

  function report() {
    clearTimeout(gathering);
    gathering = null;
    onUpdate(isWhole() ? { items: [...records.values()], offline: false } : { offline: true });
  }

  function gather() {
    if (isWhole()) gathering ??= setTimeout(report, GATHER_MS);
  }

  function apply({ ids }, change) {
    const { id } = change.doc;
    if (change.type === 'removed') {
      ids.delete(id);
      if (!parts.some((part) => part.ids.has(id))) records.delete(id);
    } else {
      ids.add(id);
      records.set(id, read(change.doc));
    }
  }

  // In turn, because Firestore takes in all the answers that arrive together without a pause.
  function listenToNext() {
    const part = parts[stops.length];
    function onAnswer(snapshot) {
      for (const change of snapshot.docChanges()) apply(part, change);
      const isFollowUp = part.answered && !snapshot.metadata.fromCache && parts.length > 1;
      part.answered = !snapshot.metadata.fromCache;
      if (parts[stops.length - 1].answered && stops.length < parts.length) {
        listenToNext();
        onUpdate({ offline: true, arriving: true });
      } else if (isFollowUp) gather();
      else report();
    }
    stops.push(onSnapshot(queries[stops.length], WITH_CONNECTION_STATE, onAnswer, onError));
  }

  if (queries.length === 0) report();
  else listenToNext();
  return () => {
    clearTimeout(gathering);
    stops.forEach((stop) => stop());
  };
}

/** Makes every listener ask the server now. Left alone, Firestore waits up to a minute between tries. */
export const reconnect = ({ db }) => Promise.all([disableNetwork(db), enableNetwork(db)]);
