import { chunk, followUp } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { readSites } from '../db/catalog.js';
import { followUpTimeOf, reviseAssets, stageState, stateOf } from '../db/trackedAssets.js';
import { digest } from '../digest.js';
import { stageAlerts, stageReminders } from './alerts.js';
import { forDueAssets } from './dueAssets.js';
import { alertAbout, crossingIdOf, movementRef } from './movements.js';

// One commit is one notice per person, so this is as large as a commit safely allows.
const ASSETS_PER_COMMIT = 1000;

function stageFollowUps(ctx, batch, world, assets) {
  const alerts = [];
  const alertIds = [];
  const owing = assets.filter(followUpTimeOf);
  for (const asset of owing) {
    const result = followUp({ ...world, state: stateOf(asset), now: ctx.now });
    stageState(ctx, batch, { asset, world, state: result.state });
    alertIds.push(...result.reminders.map((earlier) => crossingIdOf(asset, earlier)));
    for (const alert of result.alerts) {
      batch.update(movementRef(asset, { ...alert, at: alert.leftAt }), {
        alertId: crossingIdOf(asset, alert),
      });
      alerts.push(alertAbout(asset, world, alert));
    }
  }
  stageAlerts(ctx, batch, { groupId: digest(ctx.now, assets[0]?.id), alerts });
  stageReminders(ctx, batch, { alertIds });
  return owing.length > 0;
}

async function followUpAssets(ctx, due) {
  const [organization, sites] = await Promise.all([ctx.org.doc.get(), readSites(ctx.org)]);
  if (!organization.exists) return;
  const world = { sites, timeZone: organization.get('timeZone') };
  for (const found of chunk(due, ASSETS_PER_COMMIT)) {
    await reviseAssets(ctx, found, (batch, assets) => stageFollowUps(ctx, batch, world, assets));
  }
}

/** Reminds people when a cooldown has hidden a move, and alerts for what is still out when alert hours begin. */
export function sendFollowUps(ctx) {
  const due = ctx.db
    .collectionGroup('assets')
    .where('followUpAt', '<=', Timestamp.fromMillis(ctx.now))
    .orderBy('followUpAt')
    .select('followUpAt', 'name', 'tagIds', 'tracking');
  return forDueAssets(ctx, due, followUpAssets);
}
