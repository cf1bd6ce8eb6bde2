import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { endSession, watchMembership, watchUser } from '../api/session';
import { follow } from '../utils/follow';
import { forgetSession, recallSession, rememberSession } from '../utils/storedSession';

const NOBODY = { user: null, member: null, organization: null, error: null };

// Listeners keyed on a record subscribe again whenever it is a new object.
const unlessEqual = (next, held) => (isEqual(next, held) ? held : next);

/** Keeps the scanner working for whoever is signed in. Gives the function that stops that. */
function directScanner(session, scanner) {
  const stops = [
    follow(
      session,
      ({ phase, member }) => ({
        gone: phase === 'signedOut' || phase === 'noMembership',
        userId: member?.userId,
        orgId: member?.orgId,
      }),
      ({ gone, ...identity }) => {
        if (gone) scanner.signOut().catch(console.error);
        else if (identity.userId) scanner.signIn(identity);
      },
    ),
    follow(
      session,
      ({ organization }) => organization?.catalogVersion,
      (catalogVersion) => catalogVersion && scanner.noteCatalogVersion(catalogVersion),
    ),
    follow(
      scanner.store,
      ({ revoked }) => revoked,
      (revoked) => session.setState({ revoked }),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

/**
 * Who is using the app. `phase` is 'starting', 'signedOut', 'checking', 'failed', 'noMembership' or 'member'.
 * The last membership is remembered, so that a cold start with no network opens at once.
 */
export function createSessionStore(firebase, { storage }, scanner) {
  let stopMembership = () => {};

  return createStore((set, get, session) => {
    const forget = (user) => forgetSession(storage, user?.id).catch(console.error);

    function onMembership({ member, organization, offline }) {
      const { user, phase } = get();
      if (offline) {
        if (phase === 'checking') set({ phase: 'failed' });
      } else if (member) {
        set({
          phase: 'member',
          member: unlessEqual(member, get().member),
          organization: unlessEqual(organization, get().organization),
          error: null,
        });
        rememberSession(storage, { user, member, organization }).catch(console.error);
      } else {
        set({ ...NOBODY, user, phase: 'noMembership' });
        forget(user);
      }
    }

    function onMembershipError(error) {
      // The rules refuse a user their own record only when an admin has revoked this sign-in.
      if (error.code === 'permission-denied') scanner.obeyRevocation().catch(console.error);
      else set({ phase: 'failed', error });
    }

    function onUser(user) {
      const before = get();
      stopMembership();
      if (before.user?.id !== user?.id) forget(before.user);
      if (!user) return set({ ...NOBODY, phase: 'signedOut' });
      if (before.user?.id !== user.id || before.phase !== 'member')
        set({ ...NOBODY, user, phase: 'checking' });
      stopMembership = watchMembership(firebase, user.id, onMembership, onMembershipError);
      return undefined;
    }

    return {
      ...NOBODY,
      phase: 'starting',
      revoked: false,

      start() {
        const stopDirecting = directScanner(session, scanner);
        const watching = recallSession(storage)
          .then((remembered) => remembered && set({ ...remembered, phase: 'member' }))
          .catch(console.error)
          .then(() => watchUser(firebase, onUser));
        return () => {
          watching.then((stopUser) => stopUser());
          stopMembership();
          stopDirecting();
        };
      },

      retry: () => onUser(get().user),

      async signOut() {
        stopMembership();
        await scanner.signOut().finally(() => endSession(firebase));
      },
    };
  });
}
