// A quiet sighting, of an asset at rest, is stored in its scan but not on the asset. So a crossing in the
// minute after the asset's `lastSeenAt` may be older than it looks.
import { STORE_EVERY_MS } from '@picket/core';
import { commitOptimistically } from '../db/conflicts.js';
import { readSightingsAfter } from '../db/scans.js';
import { readAssets } from '../db/trackedAssets.js';
import { evaluate, stageOutcomes } from './evaluation.js';

function contestableAt({ before, movements }) {
  const first = movements.find(({ reportedLate }) => !reportedLate);
  return first && before && first.at < before.lastSeenAt + STORE_EVERY_MS ? first.at : null;
}

/** A Map from each outcome with a contested crossing to the stored sightings that are newer than it. */
async function findNewer(org, outcomes) {
  const contestable = outcomes.filter(contestableAt);
  const assets = contestable.map(({ asset }) => asset);
  const stored = await readSightingsAfter(org, assets, Math.min(...contestable.map(contestableAt)));
  const newerThan = (outcome) =>
    stored.get(outcome.asset.id).filter(({ seenAt }) => seenAt > contestableAt(outcome));
  return new Map(
    contestable.map((outcome) => [outcome, newerThan(outcome)]).filter(([, newer]) => newer.length > 0),
  );
}

/** The outcomes, with each crossing that a newer stored sighting overrules worked out again as late. */
export async function yieldToNewer({ org }, world, outcomes) {
  const newer = await findNewer(org, outcomes);
  return outcomes.map((outcome) => {
    if (!newer.has(outcome)) return outcome;
    const lastSeenAt = Math.max(...newer.get(outcome).map(({ seenAt }) => seenAt));
    return evaluate(world, { ...outcome, before: { ...outcome.before, lastSeenAt } });
  });
}

/** Run after the commit. A quiet upload at the same moment does not conflict with it, and is followed here. */
export async function followOverlooked(ctx, { world, groupId, outcomes }) {
  const moves = ({ movements }) => movements.some(({ reportedLate }) => !reportedLate);
  const overlooked = [...(await findNewer(ctx.org, outcomes))]
    .map(([{ asset, state }, sightings]) => evaluate(world, { asset, sightings, before: state }))
    .filter(moves);
  if (overlooked.length === 0) return;

  await commitOptimistically(ctx, async (batch) => {
    const assets = await readAssets(
      ctx.db,
      overlooked.map(({ asset }) => asset.ref),
    );
    const standing = assets
      .map((asset, i) => evaluate(world, { asset, sightings: overlooked[i].sightings }))
      .filter((outcome) => outcome.before && moves(outcome));
    stageOutcomes(ctx, batch, { world, groupId, outcomes: standing });
    return { staged: standing.length > 0 };
  });
}
