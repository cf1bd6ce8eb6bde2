import { canSee, REMINDER_GROUP_PREFIX } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { stageNotice } from '../delivery/outbox.js';
import { digest } from '../digest.js';
import { notFound } from '../errors.js';

const NOT_YET_DELIVERED = { push: { state: 'pending' }, email: { state: 'pending' } };

const timestampOrNull = (time) => (time == null ? null : Timestamp.fromMillis(time));

/** The same crossing has the same id, whichever phone reports it. */
export const alertIdOf = ({ assetId, siteId, type, at }) => digest(assetId, siteId, type, at);

function alertRecord({ org, now }, groupId, alert) {
  return {
    id: alertIdOf(alert),
    orgId: org.id,
    groupId,
    type: alert.type,
    assetId: alert.assetId,
    assetName: alert.assetName,
    tagIds: alert.tagIds,
    siteId: alert.siteId,
    siteName: alert.siteName,
    lat: alert.lat,
    lng: alert.lng,
    accuracyM: alert.accuracyM,
    createdAt: Timestamp.fromMillis(alert.at),
    receivedAt: Timestamp.fromMillis(now),
    lastSeenThereAt: timestampOrNull(alert.lastSeenThereAt),
    leftAt: timestampOrNull(alert.leftAt),
    ackBy: null,
    ackByName: null,
    ackAt: null,
    remindedAt: null,
    pushSent: false,
    emailSent: false,
    delivery: NOT_YET_DELIVERED,
  };
}

/** Stages alerts with their outbox entry, so that none is stored without being sent. */
export function stageAlerts(ctx, batch, { groupId, alerts }) {
  if (alerts.length === 0) return;
  const records = alerts.map((alert) => alertRecord(ctx, groupId, alert));
  for (const record of records) batch.set(ctx.org.alerts.doc(record.id), record);
  stageNotice(ctx, batch, { groupId, alertIds: records.map(({ id }) => id), reminder: false });
}

/** Stages one reminder of earlier alerts. It shows on them and raises no new one. */
export function stageReminders(ctx, batch, { alertIds }) {
  if (alertIds.length === 0) return;
  const groupId = `${REMINDER_GROUP_PREFIX}${digest(ctx.now, alertIds)}`;
  for (const alertId of alertIds) {
    batch.update(ctx.org.alerts.doc(alertId), {
      remindedAt: Timestamp.fromMillis(ctx.now),
      reminderGroupId: groupId,
      reminderDelivery: NOT_YET_DELIVERED,
    });
  }
  stageNotice(ctx, batch, { groupId, alertIds, reminder: true });
}

/** The first acknowledgement stands. Gives how many of the alerts this call acknowledged. */
export function acknowledgeAlerts({ db, org, member, now }, { alertIds }) {
  return db.runTransaction(async (transaction) => {
    const alerts = await transaction.getAll(...alertIds.map((id) => org.alerts.doc(id)), {
      fieldMask: ['tagIds', 'ackAt'],
    });
    const visible = alerts.filter((alert) => alert.exists && canSee(member, alert.data()));
    if (visible.length === 0) throw notFound('This alert is no longer available');

    const open = visible.filter((alert) => !alert.get('ackAt'));
    const acknowledgement = {
      ackBy: member.userId,
      ackByName: member.name,
      ackAt: Timestamp.fromMillis(now),
    };
    for (const { ref } of open) transaction.update(ref, acknowledgement);
    return { acknowledged: open.length };
  });
}

export function getDeliveryChannels({ senders }) {
  return { push: Boolean(senders.push), email: Boolean(senders.mail) };
}
