// A quiet sighting, of an asset at rest, is stored in its scan but not on the asset. So a crossing in the
// minute after the asset's `lastSeenAt` may be older than it looks.
import { groupBy, STORE_EVERY_MS } from '@picket/core';
import { commitOptimistically } from '../db/conflicts.js';
import { readScansBetween } from '../db/scans.js';
import { readAssets } from '../db/trackedAssets.js';
import { evaluate, stageOutcomes } from './evaluation.js';

function contestableAt({ before, movements }) {
  const first = movements.find(({ reportedLate }) => !reportedLate);
  return first && before && first.at < before.lastSeenAt + STORE_EVERY_MS ? first.at : null;
}

async function findNewerTogether(org, outcomes) {
  const sightingsOf = await readScansBetween(
    org,
    Math.min(...outcomes.map(contestableAt)),
    Math.max(...outcomes.map(({ before }) => before.lastSeenAt)) + STORE_EVERY_MS,
  );
  return outcomes.map((outcome) => [
    outcome,
    sightingsOf(outcome.asset).filter(({ seenAt }) => seenAt > contestableAt(outcome)),
  ]);
}

/** A Map from each outcome with a contested crossing to the stored sightings that are newer than it. */
async function findNewer(org, outcomes) {
  const byMinute = groupBy(outcomes.filter(contestableAt), (outcome) =>
    Math.floor(contestableAt(outcome) / STORE_EVERY_MS),
  );
  const found = await Promise.all([...byMinute.values()].map((together) => findNewerTogether(org, together)));
  return new Map(found.flat().filter(([, newer]) => newer.length > 0));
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
