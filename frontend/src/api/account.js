import {
  EmailAuthProvider,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  updatePassword,
} from 'firebase/auth';
import { runTransaction, serverTimestamp } from 'firebase/firestore';
import { inUsersWords, isWrongLogin } from './authFailures';
import { callFunction } from './client';
import { orgDocument, watchDocument } from './live';

// A transaction fails when offline, where a plain write would wait for ever.
const writeNow = ({ db }, write) =>
  runTransaction(db, async (transaction) => write(transaction), { maxAttempts: 1 });

const deletionRequestOf = (firebase, { orgId, userId }) =>
  orgDocument(firebase, orgId, 'deletionRequests', userId);

export const saveProfile = (firebase, { orgId, userId }, { name }) =>
  writeNow(firebase, (transaction) =>
    transaction.update(orgDocument(firebase, orgId, 'members', userId), { name }),
  );

export async function mailPasswordReset({ auth }, { email }) {
  try {
    await inUsersWords(sendPasswordResetEmail(auth, email));
  } catch (error) {
    // A stranger must not learn which addresses have accounts.
    if (!isWrongLogin(error)) throw error;
  }
}

/** The server takes a sign-in this fresh as proof of the password. */
export async function provePassword({ auth: { currentUser } }, password) {
  const credential = EmailAuthProvider.credential(currentUser.email, password);
  try {
    await inUsersWords(reauthenticateWithCredential(currentUser, credential));
  } catch (error) {
    throw isWrongLogin(error)
      ? Object.assign(error, { message: 'Wrong password', field: 'password' })
      : error;
  }
}

export async function changePassword(firebase, { password, newPassword }) {
  await provePassword(firebase, password);
  await inUsersWords(updatePassword(firebase.auth.currentUser, newPassword));
}

export const watchDeletionRequest = (firebase, member, ...handlers) =>
  watchDocument(deletionRequestOf(firebase, member), ...handlers);

export function requestDeletion(firebase, member) {
  const { orgId, userId } = member;
  const ref = deletionRequestOf(firebase, member);
  return writeNow(firebase, async (transaction) => {
    if ((await transaction.get(ref)).exists()) return;
    transaction.set(ref, { id: userId, userId, orgId, requestedAt: serverTimestamp(), status: 'pending' });
  });
}

export const cancelDeletion = (firebase, member) =>
  writeNow(firebase, (transaction) => transaction.delete(deletionRequestOf(firebase, member)));

export async function deleteAccount(firebase, { password }) {
  await provePassword(firebase, password);
  await callFunction(firebase, 'deleteAccount');
}
