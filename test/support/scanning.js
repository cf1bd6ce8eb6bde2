import { beaconFromKey, beaconKeyOf } from '@picket/core';
import { openTab } from './browser.js';

/** An asset of `createYards` as a beacon for the simulated phone. */
export const beaconOf = (asset) => beaconFromKey(beaconKeyOf(asset.sighting(0, 0)));

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

export const deviceCard = (page, { name }) => page.getByRole('group', { name: `${name}'s phone` });
