import { MINUTE_MS } from '@picket/core';
import { callFunction } from './client';

export const saveTag = (firebase, tag) => callFunction(firebase, 'saveTag', tag);

export const deleteTag = (firebase, id) =>
  callFunction(firebase, 'deleteTag', { id }, { timeoutMs: MINUTE_MS });

export const listTagHolders = (firebase) => callFunction(firebase, 'listTagHolders');
