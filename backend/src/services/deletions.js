import { DELETION_DELAY_MS } from '@picket/core';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { accountRef, orgRefsAbove } from '../db/refs.js';
import { sweep } from '../db/sweep.js';
import { blocked } from '../errors.js';
import { deleteSignIns, requireAccount, requireFreshPassword } from './accounts.js';
import { isLastAdmin, stageDeparture } from './members.js';

/** Takes a person out of everything that the organization keeps. Safe to repeat. */
async function eraseTraces({ db, org }, userId) {
  const devices = await org.devices.where('userId', '==', userId).get();
  for (const device of devices.docs) {
    await sweep(org.scans.where('deviceId', '==', device.id), (batch, ref) =>
      batch.update(ref, { deviceId: FieldValue.delete() }),
    );
    // Last, because the device is what leads a repeat to its scans.
    await db.batch().delete(device.ref).delete(org.deviceSecrets.doc(device.id)).commit();
  }
  await sweep(org.alerts.where('ackBy', '==', userId), (batch, ref) =>
    batch.update(ref, { ackBy: null, ackByName: null }),
  );
  await sweep(org.assets.where('createdBy', '==', userId), (batch, ref) =>
    batch.update(ref, { createdBy: null }),
  );
}

/** Deletes a sign-in, once every organization that it ever belonged to holds a request to forget it. */
async function closeAccount({ db, auth }, userId, requestedAt) {
  const memberships = await db.collectionGroup('formerMembers').where('userId', '==', userId).get();
  const batch = db.batch();
  for (const org of memberships.docs.map(({ ref }) => orgRefsAbove(ref))) {
    batch.set(org.deletionRequests.doc(userId), {
      id: userId,
      userId,
      orgId: org.id,
      requestedAt,
      status: 'pending',
    });
  }
  await batch.commit();
  await deleteSignIns(auth, [userId]);
}

/** Ends the membership behind a request. False when the request was taken back, or must wait for an admin. */
async function endMembership(ctx, request) {
  const outcome = await ctx.db.runTransaction(async (transaction) => {
    const [current, stored] = await transaction.getAll(
      request.ref,
      ctx.org.members.doc(request.get('userId')),
    );
    if (!current.exists) return null;
    if (!stored.exists) return {};
    if (await isLastAdmin(ctx, transaction, stored.data())) {
      ctx.log.warn('A deletion request waits for another admin', { orgId: ctx.org.id });
      return null;
    }
    return { signOutPhones: await stageDeparture(ctx, transaction, stored.data()) };
  });
  await outcome?.signOutPhones?.();
  return outcome !== null;
}

async function carryOut(ctx, request) {
  const { db, org, now } = ctx;
  const { userId, requestedAt } = request.data();
  if (!(await endMembership(ctx, request))) return;

  // Someone who has since joined another organization still needs their sign-in.
  if (!(await accountRef(db, userId).get()).exists) await closeAccount(ctx, userId, requestedAt);
  await eraseTraces(ctx, userId);

  // The request's id is the user's, so the receipt takes a new one.
  const receipt = org.deletionRequests.doc();
  const completedAt = Timestamp.fromMillis(now);
  await db
    .batch()
    .delete(request.ref)
    .delete(org.formerMembers.doc(userId))
    .create(receipt, {
      id: receipt.id,
      userId: null,
      orgId: org.id,
      requestedAt,
      completedAt,
      status: 'done',
    })
    .commit();
  ctx.log.info('A deletion request was carried out', { orgId: org.id });
}

export async function carryOutDeletions(ctx) {
  const pending = await ctx.db.collectionGroup('deletionRequests').where('status', '==', 'pending').get();
  const isDue = (request) => request.get('requestedAt').toMillis() + DELETION_DELAY_MS <= ctx.now;
  for (const request of pending.docs.filter(isDue)) {
    const org = orgRefsAbove(request.ref);
    try {
      await carryOut({ ...ctx, org }, request);
    } catch (error) {
      ctx.log.error('A deletion failed and will run again', { orgId: org.id, error: error.message });
    }
  }
}

/** For someone in no organization, who has nowhere to file a request. */
export async function deleteAccount(ctx) {
  await requireAccount(ctx);
  if ((await accountRef(ctx.db, ctx.user.id).get()).exists) {
    throw blocked('You belong to an organization. Request data deletion in Settings');
  }
  requireFreshPassword(ctx);
  await closeAccount(ctx, ctx.user.id, Timestamp.fromMillis(ctx.now));
}
