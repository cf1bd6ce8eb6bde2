import { onAuthStateChanged, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';
import { inUsersWords } from './authFailures';
import { orgDocument, watchDocument } from './live';

export const startSession = ({ auth }, { email, password }) =>
  inUsersWords(signInWithEmailAndPassword(auth, email, password));

export const endSession = ({ auth }) => signOut(auth);

/** Reports `{ id, email }`, or null when nobody is signed in. */
export const watchUser = ({ auth }, onUser) =>
  onAuthStateChanged(auth, (user) => onUser(user && { id: user.uid, email: user.email }));

/**
 * Follows a user to their member record and organization. Reports `{ member, organization }`, with a null
 * member for someone who has not joined, or `{ offline: true }`.
 */
export function watchMembership(firebase, userId, onUpdate, onError) {
  let followedOrgId;
  let stopFollowing = () => {};

  function follow(orgId) {
    const found = {};
    let stopOrganization;
    const report = () => found.member && found.organization && onUpdate({ ...found });
    const onOrganization = ({ record }) => {
      found.organization = record ?? found.organization;
      report();
    };
    // The member's own listener tells a removal from a revoked sign-in; this one is refused in both.
    const onOrganizationError = (error) => error.code === 'permission-denied' || onError(error);
    const onMember = ({ record, offline }) => {
      if (offline) return onUpdate({ offline });
      found.member = record;
      if (!record) return onUpdate({ member: null });
      stopOrganization ??= watchDocument(orgDocument(firebase, orgId), onOrganization, onOrganizationError);
      return report();
    };
    const stopMember = watchDocument(orgDocument(firebase, orgId, 'members', userId), onMember, onError);
    return () => {
      stopMember();
      stopOrganization?.();
    };
  }

  function onAccount({ record, offline }) {
    if (offline) return onUpdate({ offline });
    if (record && record.orgId === followedOrgId) return undefined;
    stopFollowing();
    followedOrgId = record?.orgId;
    stopFollowing = record ? follow(record.orgId) : () => {};
    return record ? undefined : onUpdate({ member: null });
  }

  const stopAccount = watchDocument(doc(firebase.db, 'accounts', userId), onAccount, onError);
  return () => {
    stopAccount();
    stopFollowing();
  };
}
