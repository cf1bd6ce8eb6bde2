import { checkInDevice, registerDevice, reportSightings, savePushToken, signOutDevice } from '../api/devices';
import { packStored, unpackStored } from '../utils/storedData';
import { createQueue } from './queue';
import { drainQueue } from './uploader';

const isStale = (error) => error.reason === 'credentials-stale';
export const isRevoked = (error) => error.reason === 'device-revoked';

const credentialsIn = ({ brokerUser, secret }) => ({ brokerUser, secret });

/**
 * One member's place on this phone: a device id, its credentials and its queue. They stay together, so one
 * user's sightings are never sent as another's. Its calls must not overlap, since any of them may enrol.
 */
export function createEnrolment({ firebase, adapters, store, noteFault }, identity) {
  const { device, secrets, storage } = adapters;
  const { userId, deviceId } = identity;
  const secretKey = `picket.device.${deviceId}`;
  let held;
  let savedPushToken;

  const queue = createQueue({
    storage,
    deviceId,
    onFault: (error) => noteFault('storage', error),
    onSize: (queued) => store.getState().deviceId === deviceId && store.setState({ queued }),
  });

  const readHeld = async () => (held ??= unpackStored(await secrets.get(secretKey)));

  async function enrol() {
    const { platform, model, appVersion } = device;
    held = await registerDevice(firebase, userId, { deviceId, platform, model, appVersion });
    savedPushToken = undefined;
    await secrets.set(secretKey, packStored(held));
    return credentialsIn(held);
  }

  /** A new sign-in enrols again, because revoking a device refuses the sign-in that it enrolled with. */
  async function currentCredentials() {
    await readHeld();
    const { signIn } = store.getState();
    const signedInAgain = signIn?.userId === userId && signIn.authTime > held?.authTime;
    return !held || signedInAgain ? enrol() : credentialsIn(held);
  }

  async function authorized(call, input) {
    try {
      return await call(firebase, await currentCredentials(), input);
    } catch (error) {
      if (!isStale(error)) throw error;
      return call(firebase, await enrol(), input);
    }
  }

  async function erase() {
    await queue.clear();
    await secrets.remove(secretKey);
    held = undefined;
  }

  /** After sign-out: sends what is left under the credentials in hand, then gives them up. */
  async function leave() {
    if (!(await readHeld())) return;
    const credentials = credentialsIn(held);
    const unlessFinal = (error) => {
      if (!isStale(error) && !isRevoked(error)) throw error;
    };
    const send = (sightings) => reportSightings(firebase, credentials, sightings);
    await drainQueue(queue, { send }).catch(unlessFinal);
    await signOutDevice(firebase, credentials).catch(unlessFinal);
  }

  return {
    identity,
    queue,
    erase,
    leave,
    upload: (onAnswer) =>
      drainQueue(queue, { send: (sightings) => authorized(reportSightings, sightings), onAnswer }),
    checkIn: (health) => authorized(checkInDevice, health),

    async savePushToken(token) {
      await currentCredentials();
      if (token === savedPushToken) return;
      await savePushToken(firebase, deviceId, token);
      savedPushToken = token;
    },
  };
}
