import { movementsOf } from '@picket/backend/src/db/refs.js';
import { canSee } from '@picket/core';
import { Router } from 'express';
import { Timestamp } from 'firebase-admin/firestore';

/** The server's newest verdict on an asset since a time, and whether this user is among those told. */
async function verdictOn(org, { assetId, userId, since }) {
  const { docs } = await movementsOf(org.assets.doc(assetId))
    .where('at', '>=', Timestamp.fromMillis(Number(since)))
    .orderBy('at', 'desc')
    .limit(1)
    .get();
  if (docs.length === 0) return null;

  const { type, siteId, siteName, at, alertId, heldBack } = docs[0].data();
  const verdict = { type, siteId, siteName, heldBack, at: at.toMillis() };
  if (!alertId) return verdict;
  const [alert, member] = await Promise.all([org.alerts.doc(alertId).get(), org.members.doc(userId).get()]);
  return {
    ...verdict,
    noticeIds: [alertId, alert.get('groupId')],
    visible: member.exists && canSee(member.data(), alert.data()),
  };
}

export function worldRoutes(worlds) {
  return Router()
    .get('/', async ({ query }, response) => {
      response.json((await worlds.seenBy(query.userId)).describe(Number(query.version)));
    })
    .put('/beacons/:key', async ({ query, params, body }, response) => {
      const world = await worlds.seenBy(query.userId);
      world.move(params.key, body);
      response.json(world.describe());
    })
    .get('/verdict', async ({ query }, response) => {
      response.json(await verdictOn((await worlds.seenBy(query.userId)).org, query));
    });
}
