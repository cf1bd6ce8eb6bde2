import { MINUTE_MS, SECOND_MS } from '@picket/core';
import { blocked, lacksRole, signedOut } from '../errors.js';

const PASSWORD_FRESH_FOR_MS = 2 * MINUTE_MS;

/** Refuses a caller who is signed out, or whose token has outlived their account. */
export async function requireAccount({ auth, user }) {
  const exists = user?.email && (await auth.getUsers([{ uid: user.id }])).users.length > 0;
  if (!exists) throw signedOut();
}

/** Asked again inside the transaction: an admin demoted a moment ago must not get a last change in. */
export async function requireStillAdmin({ org, user }, transaction) {
  const caller = await transaction.get(org.members.doc(user.id));
  if (caller.get('role') !== 'admin') throw lacksRole('admin');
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
