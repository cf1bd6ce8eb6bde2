import { statusAt, track } from '@picket/core';
import { stageState, stateOf } from '../db/trackedAssets.js';
import { stageAlerts } from './alerts.js';
import { alertAbout, stageMovement } from './movements.js';

/** What `track` makes of an asset's sightings: an outcome. `world` is `{ sites, timeZone }`. */
export function evaluate(world, { asset, sightings, before = stateOf(asset) }) {
  return { asset, sightings, before, ...track({ ...world, sightings, state: before }) };
}

function lastSeenBefore({ before, sightings }, at) {
  const earlier = sightings.map(({ seenAt }) => seenAt).filter((seenAt) => seenAt < at);
  return Math.max(before?.lastSeenAt ?? 0, ...earlier);
}

/** A backlog from before the asset was marked missing does not find it. */
function findingOf({ asset, sightings, state }) {
  const missingSince = asset.get('missingSince')?.toMillis();
  if (!missingSince) return null;
  const { seenAt, lat, lng, accuracyM } = sightings.reduce((a, b) => (b.seenAt > a.seenAt ? b : a));
  if (seenAt < missingSince) return null;
  return { type: 'found', siteId: state.currentSiteId, at: seenAt, lat, lng, accuracyM };
}

/** Stages what an outcome changes on its asset, and gives the alerts that it raises. */
function stageOutcome(ctx, batch, world, outcome) {
  const { asset, state, worthStoring, movements } = outcome;
  const finding = findingOf(outcome);
  if (!worthStoring && !finding && asset.get('status') === statusAt(state, ctx.now)) return [];

  stageState(ctx, batch, { asset, world, state }, finding && { missingSince: null });
  for (const movement of movements) stageMovement(ctx, batch, { asset, world, movement });
  const alerts = outcome.alerts.map((alert) =>
    alert.type === 'left' ? { ...alert, lastSeenThereAt: lastSeenBefore(outcome, alert.at) } : alert,
  );
  if (finding) alerts.push(finding);
  return alerts.map((alert) => alertAbout(asset, world, alert));
}

/** Stages outcomes whose alerts people get as one notice. */
export function stageOutcomes(ctx, batch, { world, groupId, outcomes }) {
  const alerts = outcomes.flatMap((outcome) => stageOutcome(ctx, batch, world, outcome));
  stageAlerts(ctx, batch, { groupId, alerts });
}
