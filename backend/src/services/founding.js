import { randomUUID } from 'node:crypto';
import { foldText } from '@picket/core';
import { accountRef, orgRefs } from '../db/refs.js';
import { conflict } from '../errors.js';
import { stageMember } from './members.js';
import { stageOrganization } from './organizations.js';

async function findOrCreateUser(auth, email) {
  try {
    return await auth.createUser({ email });
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error;
    return auth.getUserByEmail(email);
  }
}

/** Refuses a member unless they are an admin of an organization with this name, as after an earlier run. */
async function requireSameFounding(transaction, org, userId, { name, adminEmail }) {
  const [organization, member] = await transaction.getAll(org.doc, org.members.doc(userId));
  if (foldText(organization.get('name')) === foldText(name) && member.get('role') === 'admin') {
    return organization.data();
  }
  throw conflict(
    `${adminEmail} already belongs to “${organization.get('name')}” as ${member.get('role')}. ` +
      'A person can be in only one organization, so use another address.',
  );
}

/** Creates an organization and its first admin. Repeating it changes nothing, and gives a fresh link. */
export async function foundOrganization(ctx, input) {
  const { db, auth } = ctx;
  const { adminName: name, adminEmail: email } = input;
  const { uid: userId, emailVerified, providerData } = await findOrCreateUser(auth, email);
  const account = accountRef(db, userId);

  // Anyone with a join code can open an account under any address, so an unproven one loses its password.
  if (!emailVerified && providerData.length > 0 && !(await account.get()).exists) {
    await auth.updateUser(userId, { password: randomUUID() });
  }

  const founding = await db.runTransaction(async (transaction) => {
    const orgId = (await transaction.get(account)).get('orgId');
    if (orgId) {
      const { timeZone } = await requireSameFounding(transaction, orgRefs(db, orgId), userId, input);
      return { orgId, timeZone, created: false };
    }
    const org = stageOrganization(ctx, transaction, input);
    stageMember({ ...ctx, org }, transaction, { userId, name, email, role: 'admin', tagIds: [] });
    return { orgId: org.id, timeZone: input.timeZone, created: true };
  });
  return { ...founding, userId, setPasswordLink: await auth.generatePasswordResetLink(email) };
}
