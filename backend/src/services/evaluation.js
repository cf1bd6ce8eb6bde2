import { statusAt, STORE_EVERY_MS, track } from '@picket/core';
import { readNewestTimes } from '../db/scans.js';
import { stageState, stateOf } from '../db/trackedAssets.js';
import { alertAbout, stageMovement } from './movements.js';

function evaluate(world, { asset, sightings, before }) {
  return { asset, sightings, before, ...track({ ...world, sightings, state: before }) };
}

/** The time of a crossing that a newer sighting, which was not worth storing on the asset, may overrule. */
function contestableAt({ before, movements }) {
  const first = movements.find(({ reportedLate }) => !reportedLate);
  return first && before && first.at < before.lastSeenAt + STORE_EVERY_MS ? first.at : null;
}

/** Runs `track` for each asset of an upload. `byAsset` holds the sightings by asset id. */
export async function evaluateAssets({ org }, world, assets, byAsset) {
  const outcomes = assets.map((asset) =>
    evaluate(world, { asset, sightings: byAsset.get(asset.id), before: stateOf(asset) }),
  );
  const contestable = outcomes.filter(contestableAt);
  if (contestable.length === 0) return outcomes;

  const newest = await readNewestTimes(
    org,
    contestable.map(({ asset }) => asset),
    Math.min(...contestable.map(contestableAt)),
  );
  return outcomes.map((outcome) => {
    const lastSeenAt = newest.get(outcome.asset.id);
    return lastSeenAt > contestableAt(outcome)
      ? evaluate(world, { ...outcome, before: { ...outcome.before, lastSeenAt } })
      : outcome;
  });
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
export function stageOutcome(ctx, batch, world, outcome) {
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
