import { SECOND_MS } from '@picket/core';
import { onIdTokenChanged } from 'firebase/auth';
import { callFunction } from './client';
import { orgCollection, watchQueries } from './live';

// A full batch has to fit through a weak mobile signal.
const UPLOAD_TIMEOUT_MS = 30 * SECOND_MS;

const signInOf = async (user) => ({
  userId: user.uid,
  authTime: (await user.getIdTokenResult()).claims.auth_time,
});

/** Reports `{ userId, authTime }`, which changes each time that someone gives their password. */
export const watchSignIn = ({ auth }, onSignIn, onError) =>
  onIdTokenChanged(auth, (user) => (user ? signInOf(user).then(onSignIn, onError) : onSignIn(null)));

/** Gives a device's new credentials and the `authTime` that they belong to, only while `userId` is signed in. */
export async function registerDevice(firebase, userId, device) {
  await firebase.auth.authStateReady();
  const user = firebase.auth.currentUser;
  if (user?.uid !== userId) throw Object.assign(new Error('Sign in first'), { code: 'unauthenticated' });
  const { authTime } = await signInOf(user);
  const { brokerUser, secret } = await callFunction(firebase, 'registerDevice', device);
  return { brokerUser, secret, authTime };
}

export const reportSightings = (firebase, credentials, sightings) =>
  callFunction(
    firebase,
    'reportSightings',
    { ...credentials, sentAt: Date.now(), sightings },
    { timeoutMs: UPLOAD_TIMEOUT_MS },
  );

export const checkInDevice = (firebase, credentials, health) =>
  callFunction(firebase, 'checkInDevice', { ...credentials, ...health }, { timeoutMs: UPLOAD_TIMEOUT_MS });

export const signOutDevice = (firebase, credentials) => callFunction(firebase, 'signOutDevice', credentials);

export const savePushToken = (firebase, deviceId, token) =>
  callFunction(firebase, 'savePushToken', { deviceId, token });

export const rotateDevice = (firebase, deviceId) => callFunction(firebase, 'rotateDevice', { deviceId });

export const revokeDevice = (firebase, deviceId) => callFunction(firebase, 'revokeDevice', { deviceId });

export const watchDevices = (firebase, orgId, onUpdate, onError) =>
  watchQueries([orgCollection(firebase, orgId, 'devices')], onUpdate, onError);
