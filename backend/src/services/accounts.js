import { MINUTE_MS, SECOND_MS } from '@picket/core';
import { blocked, unauthenticated } from '../errors.js';

const PASSWORD_FRESH_FOR_MS = 2 * MINUTE_MS;

/** Refuses a caller who is signed out, or whose token has outlived their account. */
export async function requireAccount({ auth, user }) {
  const exists = user?.email && (await auth.getUsers([{ uid: user.id }])).users.length > 0;
  if (!exists) throw unauthenticated('Sign in first', { reason: 'signed-out' });
}

/** For what cannot be undone. Firebase checks the password, and the token says when it last did. */
export function requireFreshPassword({ user, now }) {
  if (now - user.authTime * SECOND_MS <= PASSWORD_FRESH_FOR_MS) return;
  throw blocked('Enter your password again', { field: 'password' });
}

/** Deletes up to 1,000 accounts. One that is already gone is no failure. */
export async function deleteSignIns(auth, userIds) {
  const { errors } = await auth.deleteUsers(userIds);
  if (errors.length > 0) throw errors[0].error;
}
