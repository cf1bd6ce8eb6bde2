import { canSee, unique } from '@picket/core';
import { FieldValue } from 'firebase-admin/firestore';
import { digest } from '../digest.js';
import { openLedger } from './ledger.js';
import { stageReports } from './reports.js';
import { composeNotice } from './wording/notice.js';

/**
 * One channel's part of one attempt: who would be told what, and how far earlier attempts got.
 * People and addresses appear in `progress` only as digests, so the outbox holds nothing personal.
 */
export function planRound({ entry, members, alerts }, channel) {
  const carried = alerts.filter(channel.carries);
  const recipients = members.flatMap((member) => {
    const visible = carried.filter((alert) => canSee(member, alert));
    if (visible.length === 0) return [];
    const key = digest(entry.id, member.userId);
    const parcels = channel.addressesOf(member).map((address) => ({
      key: `${key}.${digest(entry.id, address)}`,
      userId: member.userId,
      address,
      alerts: visible,
    }));
    return { key, alerts: visible, parcels };
  });
  const progress = entry.progress[channel.name] ?? {
    owed: recipients.filter(({ parcels }) => parcels.length > 0).map(({ key }) => key),
    served: [],
    finished: false,
  };
  return { channel, recipients, progress };
}

/** Most people see the same alerts, so each distinct notice is worded once. */
function withContent({ settings, now }, { entry, organization }, channel, parcels) {
  const worded = new Map();
  return parcels.map((parcel) => {
    const view = parcel.alerts.map(({ id }) => id).join();
    if (!worded.has(view)) {
      const notice = composeNotice({ entry, organization, alerts: parcel.alerts, now });
      worded.set(view, channel.word(notice, settings));
    }
    return { ...parcel, content: worded.get(view) };
  });
}

async function removeDeadTokens({ org, log }, parcels) {
  const remove = ({ userId, address }) =>
    org.members
      .doc(userId)
      .update({ pushTokens: FieldValue.arrayRemove(address) })
      .catch(({ code }) => log.warn('A dead push token was not removed', { orgId: org.id, code }));
  await Promise.all(parcels.map(remove));
}

/** Sends to those who are still owed a notice, and records on the entry and the alerts how that went. */
export async function serveRound(ctx, attempt, { channel, recipients, progress }) {
  if (progress.finished) return progress;
  const { entry, signal, isLast } = attempt;
  const sender = channel.senderIn(ctx.senders);
  const field = `progress.${channel.name}`;
  const ledger = openLedger(ctx, { ref: entry.ref, field: `${field}.served`, served: progress.served });
  const owed = new Set(progress.owed);
  const isMissed = ({ key, parcels }) => owed.has(key) && parcels.some(ledger.isWaiting);

  // A pooled connection can go stale unnoticed, so the first attempt tries again at once.
  const tries = entry.attempts === 0 ? 2 : 1;
  for (let tried = 0; sender && tried < tries && recipients.some(isMissed); tried += 1) {
    const waiting = recipients.filter(isMissed).flatMap(({ parcels }) => parcels.filter(ledger.isWaiting));
    await channel.send(sender, withContent(ctx, attempt, channel, waiting), {
      report: ledger.report,
      signal,
    });
  }
  const { served, dead, reasons } = await ledger.close();
  await removeDeadTokens(ctx, dead);

  const missed = recipients.filter(isMissed).map(({ key }) => key);
  const next = { owed: missed, served, finished: missed.length === 0 || isLast || !sender };
  const batch = ctx.db.batch().update(entry.ref, { [field]: next });
  stageReports(ctx, batch, attempt, {
    channel,
    configured: Boolean(sender),
    recipients,
    reached: new Set(served.map((key) => key.split('.')[0])),
    missed: new Set(missed),
  });
  await batch.commit();

  const facts = { orgId: ctx.org.id, entryId: entry.id, channel: channel.name, attempt: entry.attempts + 1 };
  const trouble = { ...facts, missed: missed.length, reasons: sender ? unique(reasons) : ['not configured'] };
  if (missed.length === 0) ctx.log.info('Notices delivered', { ...facts, served: served.length });
  else if (next.finished) ctx.log.error('Notices were not delivered', trouble);
  else ctx.log.warn('Notices will be retried', trouble);
  return next;
}
