import { idRangesFor } from '@picket/core';
import { documentId, endBefore, getCountFromServer, orderBy, query, startAt } from 'firebase/firestore';
import { orgCollection, toRecord, visibleQueries, watchQueries } from './live';

function toListed(snapshot) {
  // The server's working state is several times the size of what the screens use.
  const { tracking, followUpAt, orgId, createdBy, ...record } = toRecord(snapshot);
  return record;
}

/** Firestore takes in a query's answer without a pause, which for thousands of records freezes the app. */
function inSlices(whole, count) {
  return idRangesFor(count).map(({ from, before }) => {
    const bounds = [from && startAt(from), before && endBefore(before)].filter(Boolean);
    return query(whole, orderBy(documentId()), ...bounds);
  });
}

async function countLargest(queries) {
  const answers = await Promise.all(queries.map((each) => getCountFromServer(each)));
  return Math.max(0, ...answers.map((answer) => answer.data().count));
}

/**
 * Follows the assets that a member may see, or the sites or tags. `adopt` picks the object for each record.
 * `countHeld()` resolves to how many the phone already has.
 */
export function watchOrgList(firebase, { member, name, countHeld, adopt }, onUpdate, onError) {
  const all = orgCollection(firebase, member.orgId, name);
  const watch = (queries) =>
    watchQueries(queries, onUpdate, onError, (snapshot) => adopt(toListed(snapshot)));
  if (name !== 'assets') return watch([all]);

  const visible = visibleQueries(all, member);
  if (visible.length === 0) return watch([]);

  let stopped = false;
  let stopSlices;
  async function start() {
    const count = (await countHeld()) || (await countLargest(visible));
    if (!stopped) stopSlices = watch(visible.flatMap((each) => inSlices(each, count)));
  }
  start().catch((error) => stopped || onError(error));
  return () => {
    stopped = true;
    stopSlices?.();
  };
}
