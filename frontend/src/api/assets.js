import { chunk, LIMITS, SECOND_MS } from '@picket/core';
import { limit, orderBy, query } from 'firebase/firestore';
import { callFunction } from './client';
import { orgCollection, watchQueries } from './live';

const SELECTION_TIMEOUT_MS = 30 * SECOND_MS;

async function callForEach(firebase, name, assetIds, fields) {
  for (const ids of chunk(assetIds, LIMITS.recordsPerCall)) {
    await callFunction(firebase, name, { assetIds: ids, ...fields }, { timeoutMs: SELECTION_TIMEOUT_MS });
  }
}

export const saveAsset = (firebase, fields) => callFunction(firebase, 'saveAsset', fields);

export const deleteAssets = (firebase, assetIds) => callForEach(firebase, 'deleteAssets', assetIds);

/** `change` is `{ addTagIds, removeTagIds }`. */
export const tagAssets = (firebase, assetIds, change) => callForEach(firebase, 'tagAssets', assetIds, change);

export const markMissing = (firebase, assetIds, missing = true) =>
  callForEach(firebase, 'markMissing', assetIds, { missing });

export const listSightings = async (firebase, assetId) =>
  (await callFunction(firebase, 'listSightings', { assetId })).sightings;

export function watchMovements(firebase, { orgId, assetId, count }, onUpdate, onError) {
  const movements = orgCollection(firebase, orgId, 'assets', assetId, 'movements');
  return watchQueries([query(movements, orderBy('at', 'desc'), limit(count))], onUpdate, onError);
}
