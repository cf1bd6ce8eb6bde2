import { MINUTE_MS } from '@picket/core';
import { callFunction } from './client';

export const saveTag = (firebase, tag) => callFunction(firebase, 'saveTag', tag);

export const deleteTag = (firebase, { id }) =>
  callFunction(firebase, 'deleteTag', { id }, { timeoutMs: MINUTE_MS });

/** Reports `{ holders }` once: managers cannot listen to members, so the server answers for them. */
export function askForTagHolders(firebase, onUpdate, onError) {
  let wanted = true;
  callFunction(firebase, 'listTagHolders').then(
    (answer) => wanted && onUpdate(answer),
    (error) => wanted && onError(error),
  );
  return () => (wanted = false);
}
