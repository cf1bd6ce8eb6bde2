import { indexSites } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { movementsOf } from '../db/refs.js';
import { alertIdOf } from './alerts.js';

export const siteNameOf = ({ sites }, siteId) => indexSites(sites).byId.get(siteId)?.site.name ?? null;

/** A movement and the alert that it raises share this id. */
export const crossingIdOf = (asset, { siteId, type, at }) =>
  alertIdOf({ assetId: asset.id, siteId, type, at });

export const movementRef = (asset, crossing) => movementsOf(asset.ref).doc(crossingIdOf(asset, crossing));

export function stageMovement({ org }, batch, { asset, world, movement }) {
  const ref = movementRef(asset, movement);
  batch.set(ref, {
    ...movement,
    id: ref.id,
    orgId: org.id,
    siteName: siteNameOf(world, movement.siteId),
    at: Timestamp.fromMillis(movement.at),
    alertId: movement.heldBack || movement.reportedLate ? null : ref.id,
  });
}

/** An alert with the names and tags that let it be read after its asset or site is gone. */
export function alertAbout(asset, world, alert) {
  return {
    ...alert,
    assetId: asset.id,
    assetName: asset.get('name'),
    tagIds: asset.get('tagIds'),
    siteName: siteNameOf(world, alert.siteId),
  };
}
