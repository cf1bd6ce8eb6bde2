import { createStore } from 'zustand/vanilla';
import { endSession, watchMembership, watchUser } from '../api/session';
import { clearUserData, phoneKey, readStored, writeStored } from '../utils/storedData';

const SESSION_KEY = phoneKey('session');
const NOBODY = { user: null, member: null, organization: null, error: null };

/**
 * Who is using the app. `phase` is 'starting', 'signedOut', 'checking', 'failed', 'noMembership' or 'member'.
 * The last membership is remembered, so that a cold start with no network opens at once.
 */
export function createSessionStore(firebase, { storage }) {
  let stopMembership = () => {};

  return createStore((set, get) => {
    async function forget(user) {
      await storage.removeItem(SESSION_KEY);
      if (user) await clearUserData(storage, user.id);
    }

    function onMembership({ member, organization, offline }) {
      const { user, phase } = get();
      if (offline) {
        if (phase === 'checking') set({ phase: 'failed' });
      } else if (member) {
        set({ phase: 'member', member, organization, error: null });
        writeStored(storage, SESSION_KEY, { user, member, organization }).catch(console.error);
      } else {
        set({ ...NOBODY, user, phase: 'noMembership' });
        forget(user).catch(console.error);
      }
    }

    function onMembershipError(error) {
      // The rules refuse a user their own record only when an admin has revoked this sign-in.
      if (error.code === 'permission-denied') get().signOut({ revoked: true }).catch(console.error);
      else set({ phase: 'failed', error });
    }

    function onUser(user) {
      const before = get();
      stopMembership();
      if (before.user?.id !== user?.id) forget(before.user).catch(console.error);
      if (!user) return set({ ...NOBODY, phase: 'signedOut' });
      if (before.user?.id !== user.id || before.phase !== 'member')
        set({ ...NOBODY, user, phase: 'checking', revoked: false });
      stopMembership = watchMembership(firebase, user.id, onMembership, onMembershipError);
      return undefined;
    }

    return {
      ...NOBODY,
      phase: 'starting',
      revoked: false,

      start() {
        const watching = readStored(storage, SESSION_KEY)
          .then((remembered) => remembered && set({ ...remembered, phase: 'member' }))
          .catch(console.error)
          .then(() => watchUser(firebase, onUser));
        return () => {
          watching.then((stopUser) => stopUser());
          stopMembership();
        };
      },

      retry: () => onUser(get().user),

      async signOut({ revoked = false } = {}) {
        stopMembership();
        set({ revoked });
        await endSession(firebase);
      },
    };
  });
}
