import { chunk, nextFollowUpAt, track } from '@picket/core';
import { readSites } from '../db/catalog.js';
import { pagesOf } from '../db/pages.js';
import { followUpTimeOf, reviseAssets, stageState, stateOf } from '../db/trackedAssets.js';

// Few enough that a commit usually fits between the uploads that also write these assets.
const ASSETS_PER_COMMIT = 200;

function changesFor(world, assets) {
  return assets.flatMap((asset) => {
    const { state, worthStoring } = track({ ...world, sightings: [], state: stateOf(asset) });
    const changed = worthStoring || nextFollowUpAt({ ...world, state }) !== followUpTimeOf(asset);
    return changed ? [{ asset, world, state }] : [];
  });
}

async function placeUnder(ctx, world) {
  const stage = (batch, assets) => {
    const changes = changesFor(world, assets);
    for (const change of changes) stageState(ctx, batch, change);
    return changes.length > 0;
  };
  for await (const page of pagesOf(ctx.org.assets.select('tracking', 'followUpAt'))) {
    const misplaced = changesFor(world, page).map(({ asset }) => asset);
    await Promise.all(chunk(misplaced, ASSETS_PER_COMMIT).map((assets) => reviseAssets(ctx, assets, stage)));
  }
}

/**
 * Brings every asset's site, and the time of its next follow-up, in line with the sites and the time zone
 * as they are now. It raises nothing and is safe to repeat.
 */
export async function placeAssetsAgain(ctx) {
  let placedVersion = null;
  // An edit during a pass could be undone by that pass, so it is followed by another.
  for (;;) {
    const organization = (await ctx.org.doc.get()).data();
    if (!organization || organization.sitesVersion === placedVersion) return;
    await placeUnder(ctx, { sites: await readSites(ctx.org), timeZone: organization.timeZone });
    placedVersion = organization.sitesVersion;
  }
}
