import { hasRole } from '@picket/core';
import { accountRef, orgRefs } from '../db/refs.js';
import { deviceSignedOut, forbidden, lacksRole, signedOut } from '../errors.js';

async function findMembership(db, userId) {
  const account = await accountRef(db, userId).get();
  if (!account.exists) return {};
  const org = orgRefs(db, account.get('orgId'));
  return { org, member: (await org.members.doc(userId).get()).data() };
}

/**
 * Works out who is calling, and refuses them unless they have the route's `access`:
 * 'anyone' (the service checks a code or a device's secret), or the least role that may call.
 */
export async function identify(db, auth, access) {
  const user = auth && { id: auth.uid, email: auth.token.email, authTime: auth.token.auth_time };
  if (access === 'anyone') return { user };
  if (!user) throw signedOut();

  const { org, member } = await findMembership(db, user.id);
  if (!member) throw forbidden('Ask your administrator for a join code', { reason: 'no-membership' });
  if (member.revokedSignIns.includes(user.authTime)) throw deviceSignedOut();
  if (!hasRole(member, access)) throw lacksRole(access);
  return { user, org, member };
}
