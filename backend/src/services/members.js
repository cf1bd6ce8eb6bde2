import { anotherAdminStays, hasRole, NEEDS_AN_ADMIN } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { accountRef } from '../db/refs.js';
import { blocked, notFound } from '../errors.js';
import { signOutFormerMember } from '../jobs/members.js';
import { requireStillAdmin } from './accounts.js';
import { stageJob } from './jobs.js';
import { revokeCodesKnownTo } from './joinCodes.js';
import { requireTags } from './tags.js';

/** Stages a membership and gives its record. The commit fails if the user already has one anywhere. */
export function stageMember({ db, org, now }, writer, person) {
  const { userId, name, email, role, tagIds, joinedWith = null, revokedSignIns = [] } = person;
  const member = {
    userId,
    orgId: org.id,
    name,
    email,
    role,
    tagIds,
    pushTokens: [],
    revokedSignIns,
    joinedAt: Timestamp.fromMillis(now),
    joinedWith,
  };
  writer.create(accountRef(db, userId), { orgId: org.id });
  writer.create(org.members.doc(userId), member);
  return member;
}

async function requireMember({ org }, transaction, userId) {
  const member = (await transaction.get(org.members.doc(userId))).data();
  if (!member) throw notFound('This person is no longer on the team');
  return member;
}

/** Read in the transaction that acts on it, so that two admins cannot each rely on the other. */
export async function isLastAdmin({ org }, transaction, member) {
  if (member.role !== 'admin') return false;
  const admins = await transaction.get(org.members.where('role', '==', 'admin'));
  const leaving = await transaction.get(org.deletionRequests.where('status', '==', 'pending'));
  return !anotherAdminStays(
    member.userId,
    admins.docs.map((admin) => admin.data()),
    leaving.docs.map((request) => request.get('userId')),
  );
}

export async function updateMember(ctx, { userId, role, tagIds }) {
  await ctx.db.runTransaction(async (transaction) => {
    const member = await requireMember(ctx, transaction, userId);
    const change = { role: role ?? member.role, tagIds: tagIds ?? member.tagIds };
    if (change.role !== 'admin' && (await isLastAdmin(ctx, transaction, member))) {
      throw blocked(NEEDS_AN_ADMIN);
    }
    await requireStillAdmin(ctx, transaction);
    await requireTags(ctx, tagIds ?? [], transaction);
    if (!hasRole(change, member.role)) await revokeCodesKnownTo(ctx, transaction, member);
    transaction.update(ctx.org.members.doc(userId), change);
  });
}

/**
 * Stages the end of a membership, after the transaction's other reads, and revokes the codes that would
 * undo it. Await the returned function after the commit: it signs their phones out.
 */
export async function stageDeparture(ctx, transaction, member) {
  const { db, org } = ctx;
  const { userId, revokedSignIns } = member;
  await revokeCodesKnownTo(ctx, transaction, member);
  transaction.delete(org.members.doc(userId));
  transaction.delete(accountRef(db, userId));
  // Says where their name remains, should they ask for deletion later.
  transaction.set(org.formerMembers.doc(userId), { userId, orgId: org.id, revokedSignIns });
  return stageJob(ctx, transaction, signOutFormerMember, { userId });
}

export async function removeMember(ctx, { userId }) {
  const signOutPhones = await ctx.db.runTransaction(async (transaction) => {
    const member = await requireMember(ctx, transaction, userId);
    if (await isLastAdmin(ctx, transaction, member)) throw blocked(NEEDS_AN_ADMIN);
    await requireStillAdmin(ctx, transaction);
    return stageDeparture(ctx, transaction, member);
  });
  await signOutPhones();
  ctx.log.info('A member was removed', { orgId: ctx.org.id });
}
