import { ORIGIN } from '../../dev/world/origin.js';
import { beaconNumbered } from '../support/assets.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';

test('a new organization is led from its first asset to a site and beacons', async ({ page, company }) => {
  const { call } = company.admin;
  const { id } = await call('saveAsset', { name: 'Drill' });
  await openAs(page, company.admin);
  await button(page, 'Add site').click();
  await expect(shown(page, 'New site')).toBeVisible();
  await button(page, 'Back').click();

  await call('saveSite', { name: 'Yard', shape: 'circle', center: ORIGIN, radiusM: 80 });
  await button(page, 'Start linking').click();
  await expect(shown(page, '0 of 1 linked')).toBeVisible();
  await button(page, 'Back').click();

  await expect(shown(page, /^Next, /)).toBeVisible();
  await call('saveAsset', { id, ...beaconNumbered(1) });
  await expect(shown(page, /^Next, /)).toHaveCount(0);
});
