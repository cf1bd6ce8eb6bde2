import { SECOND_MS } from '@picket/core';
import { httpsCallable } from 'firebase/functions';

const TIMEOUT_MS = 10 * SECOND_MS;
// The SDK ends a message with the HTTP status.
const HTTP_STATUS = / \[\d+\]$/;

function asCallFailure(error) {
  const failure = new Error(error.message.replace(HTTP_STATUS, ''), { cause: error });
  return Object.assign(failure, { code: error.code?.replace('functions/', '') }, error.details);
}

/**
 * Calls a Cloud Function. A failure has a `code`. When the server said no, it is also `refused`, has a
 * message for the user, and may name a `field` and a `reason`.
 */
export async function callFunction({ functions }, name, data = {}, { timeoutMs = TIMEOUT_MS } = {}) {
  // The SDK's own timeout starts only once it has a sign-in token, which offline can take a minute.
  let timer;
  const timeout = new Promise((_, reject) => {
    const expire = () => reject(Object.assign(new Error(`${name} timed out`), { code: 'deadline-exceeded' }));
    timer = setTimeout(expire, timeoutMs);
  });
  // The SDK would send an absent field as null.
  const fields = Object.fromEntries(Object.entries(data).filter(([, value]) => value !== undefined));
  try {
    const call = httpsCallable(functions, name, { timeout: timeoutMs });
    return (await Promise.race([call(fields), timeout])).data;
  } catch (error) {
    throw asCallFailure(error);
  } finally {
    clearTimeout(timer);
  }
}
