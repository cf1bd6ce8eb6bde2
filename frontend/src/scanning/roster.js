import { v5 } from 'uuid';
import { newId } from '../utils/ids';
import { phoneKey, readStored, writeStored } from '../utils/storedData';
import { createEnrolment } from './enrolment';

const ROSTER_KEY = phoneKey('enrolments');
// In the secure store, which a backup does not carry to another phone.
const PHONE_ID_KEY = 'picket.phone';

/** The phone's enrolments: the `current` member's, and those `leaving`, who signed out with a goodbye unsent. */
export function createRoster(runtime) {
  const { device, secrets, storage } = runtime.adapters;

  const save = () =>
    writeStored(storage, ROSTER_KEY, {
      current: roster.current?.identity ?? null,
      leaving: roster.leaving.map(({ identity }) => identity),
    });

  async function phoneId() {
    const stored = await secrets.get(PHONE_ID_KEY);
    if (stored) return stored;
    const id = newId(device);
    await secrets.set(PHONE_ID_KEY, id);
    return id;
  }

  const roster = {
    current: null,
    leaving: [],

    async restore() {
      const { current = null, leaving = [] } = (await readStored(storage, ROSTER_KEY)) ?? {};
      roster.current = current && createEnrolment(runtime, current);
      roster.leaving = leaving.map((identity) => createEnrolment(runtime, identity));
    },

    /** A member is the same device at each sign-in on this phone, and takes up the queue that they left. */
    async admit({ userId, orgId }) {
      const deviceId = v5(`${orgId}/${userId}`, await phoneId());
      const returning = roster.leaving.find(({ identity }) => identity.deviceId === deviceId);
      roster.leaving = roster.leaving.filter((enrolment) => enrolment !== returning);
      roster.current = returning ?? createEnrolment(runtime, { userId, orgId, deviceId });
      await save();
    },

    async dismiss() {
      roster.leaving = [...roster.leaving, roster.current];
      roster.current = null;
      await save();
    },

    /** Erases an enrolment that is leaving, unless its member has signed in again meanwhile. */
    async forget(enrolment) {
      if (!roster.leaving.includes(enrolment)) return;
      await enrolment.erase();
      roster.leaving = roster.leaving.filter((other) => other !== enrolment);
      await save();
    },
  };
  return roster;
}
