import { FORMAT_VERSION } from '@picket/core';

export const phoneKey = (name) => `picket:${name}`;

/** The key of something that belongs to one user, and goes when they sign out. */
export const userKey = (userId, name) => phoneKey(`user:${userId}:${name}`);

export const packStored = (value) => JSON.stringify({ formatVersion: FORMAT_VERSION, value });

export const unpackStored = (text) => (text == null ? null : JSON.parse(text).value);

export const readStored = async (storage, key) => unpackStored(await storage.getItem(key));

export const writeStored = (storage, key, value) => storage.setItem(key, packStored(value));

export async function clearUserData(storage, userId) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(userKey(userId, ''))));
}
