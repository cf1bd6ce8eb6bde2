import { DAY_MS, MINUTE_MS, SECOND_MS, unique } from '@picket/core';
import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { orgRefsAbove } from '../db/refs.js';
import { readAudience } from './audience.js';
import { CHANNELS } from './channels.js';
import { planRound, serveRound } from './round.js';

const FIRST_RETRY_MS = 30 * SECOND_MS;
const LONGEST_RETRY_MS = 15 * MINUTE_MS;
const GIVE_UP_AFTER_MS = DAY_MS;
const ENTRIES_AT_ONCE = 50;
// No send starts after the window, and the lease outlasts the function, so two attempts never overlap.
const SENDING_WINDOW_MS = 40 * SECOND_MS;
const LEASE_MS = 100 * SECOND_MS;
export const DELIVERY_OPTIONS = { timeoutSeconds: 90 };

/** Stages the promise of one push and one mail to each person who may see any of these alerts. */
export function stageNotice({ org, now }, batch, { groupId, alertIds, reminder }) {
  const ref = org.outbox.doc();
  batch.create(ref, {
    id: ref.id,
    orgId: org.id,
    groupId,
    alertIds: unique(alertIds),
    reminder,
    createdAt: Timestamp.fromMillis(now),
    dueAt: Timestamp.fromMillis(now),
    attempts: 0,
    progress: {},
  });
}

/** False when another attempt has taken or finished the entry since it was read. */
async function claim({ now }, snapshot, rounds) {
  const lease = {
    attempts: snapshot.get('attempts') + 1,
    dueAt: Timestamp.fromMillis(now + LEASE_MS),
    progress: Object.fromEntries(rounds.map(({ channel, progress }) => [channel.name, progress])),
  };
  try {
    await snapshot.ref.update(lease, { lastUpdateTime: snapshot.updateTime });
    return true;
  } catch (error) {
    if ([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND].includes(error.code)) return false;
    throw error;
  }
}

async function attemptDelivery(baseCtx, snapshot, signal) {
  const ctx = { ...baseCtx, org: orgRefsAbove(snapshot.ref) };
  const entry = { ...snapshot.data(), ref: snapshot.ref, createdAt: snapshot.get('createdAt').toMillis() };
  const retryAt = ctx.now + Math.min(FIRST_RETRY_MS * 2 ** entry.attempts, LONGEST_RETRY_MS);
  const isLast = retryAt > entry.createdAt + GIVE_UP_AFTER_MS;
  const attempt = { entry, signal, isLast, ...(await readAudience(ctx, entry)) };

  const rounds = CHANNELS.map((channel) => planRound(attempt, channel));
  if (!(await claim(ctx, snapshot, rounds))) return;

  // Settled, not raced: a fault in one channel must not end the function under the other.
  const results = await Promise.allSettled(rounds.map((round) => serveRound(ctx, attempt, round)));
  const fault = results.find(({ status }) => status === 'rejected');
  if (fault) throw fault.reason;

  if (results.every(({ value }) => value.finished)) await entry.ref.delete();
  else await entry.ref.update({ dueAt: Timestamp.fromMillis(retryAt) });
}

/** The first attempt. A trigger can fire twice, so the entry is read again. */
export async function deliverNewEntry(ctx, ref) {
  const snapshot = await ctx.db.doc(ref.path).get();
  if (snapshot.get('attempts') !== 0) return;
  await attemptDelivery(ctx, snapshot, AbortSignal.timeout(SENDING_WINDOW_MS));
}

/** Takes up every entry that is due: those that missed someone, were cut short, or never began. */
export async function deliverDueEntries(ctx) {
  const signal = AbortSignal.timeout(SENDING_WINDOW_MS);
  const attemptAlone = (snapshot) =>
    attemptDelivery(ctx, snapshot, signal).catch((error) =>
      ctx.log.error('A delivery stopped and will run again', {
        entry: snapshot.ref.path,
        error: error.message,
      }),
    );

  let query = ctx.db
    .collectionGroup('outbox')
    .where('dueAt', '<=', Timestamp.fromMillis(ctx.now))
    .orderBy('dueAt')
    .limit(ENTRIES_AT_ONCE);
  while (!signal.aborted) {
    const { docs } = await query.get();
    await Promise.all(docs.map(attemptAlone));
    if (docs.length < ENTRIES_AT_ONCE) return;
    query = query.startAfter(docs.at(-1));
  }
}
