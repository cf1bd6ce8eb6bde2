import { clearUserData, phoneKey, readStored, writeStored } from './storedData';

const SESSION_KEY = phoneKey('session');

export const recallSession = (storage) => readStored(storage, SESSION_KEY);

export const rememberSession = (storage, session) => writeStored(storage, SESSION_KEY, session);

export async function forgetSession(storage, userId) {
  await storage.removeItem(SESSION_KEY);
  if (userId) await clearUserData(storage, userId);
}
