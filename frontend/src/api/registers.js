import { SECOND_MS } from '@picket/core';
import { getDocsFromServer, orderBy, query } from 'firebase/firestore';
import { callFunction } from './client';
import { orgCollection, toRecord } from './live';

const BATCH_TIMEOUT_MS = 45 * SECOND_MS;

/** Writes one batch of a plan. Gives the rows that the server skipped, each with its `reason`. */
export async function importRows(firebase, writes) {
  const rows = writes.map(({ id, isNew, values }) => ({ id, isNew, values }));
  const { skipped } = await callFunction(firebase, 'importAssets', { rows }, { timeoutMs: BATCH_TIMEOUT_MS });
  const reasons = new Map(skipped.map(({ id, reason }) => [id, reason]));
  return writes
    .filter(({ id }) => reasons.has(id))
    .map((write) => ({ ...write, reason: reasons.get(write.id) }));
}

export async function fetchMovements(firebase, orgId, assetId) {
  const movements = orgCollection(firebase, orgId, 'assets', assetId, 'movements');
  return (await getDocsFromServer(query(movements, orderBy('at', 'desc')))).docs.map(toRecord);
}
