import { randomUUID } from 'node:crypto';
import { MINUTE_MS, offsetBy } from '@picket/core';
import { ORIGIN } from '../../dev/world/origin.js';
import {
  beaconNumbered,
  minutesAgo,
  seenAfterLeaving,
  seenIn,
  STOCK_UUID,
  stockAssets,
} from '../support/assets.js';
import { button, card, expect, field, openAs, shown, test } from '../support/browser.js';
import { phoneIn } from '../support/phone.js';
import { capture, forgetCachedList } from '../support/screens.js';
import { enrolPhone } from '../support/tracking.js';

const LONG_NAME = 'Concrete saw with the long diamond blade, water kit and folding transport cart';

async function stockCompany(company) {
  const { call } = company.admin;
  async function addSite(name, center) {
    return { center, ...(await call('saveSite', { name, shape: 'circle', center, radiusM: 90 })) };
  }
  const yard = await addSite('North Yard', ORIGIN);
  const depot = await addSite(
    'Riverside depot and training ground',
    offsetBy(ORIGIN, { eastM: 400, northM: 0 }),
  );
  const tags = [];
  for (const name of ['Power tools', 'Van 2', 'Survey and setting-out'])
    tags.push((await call('saveTag', { name })).id);

  const assets = [
    {
      name: 'Angle grinder',
      tagIds: tags.slice(0, 2),
      serial: 'GWS-18V-40412',
      notes: 'Spare discs are in the lid.',
    },
    { name: 'Breaker', tagIds: [tags[0]], state: seenIn(yard, 2) },
    { name: LONG_NAME, tagIds: tags, state: seenAfterLeaving(depot, 12) },
    { name: 'Core drill', tagIds: [tags[0]], state: { ...seenIn(yard, 190), missingSince: minutesAgo(45) } },
    { name: 'Generator', state: seenIn(depot, 3000) },
    { name: 'Laser level', tagIds: [tags[2]] },
  ];
  const linked = assets.map((asset, index) => ({ ...asset, ...beaconNumbered(index + 1) }));
  await stockAssets(company, [...linked, { name: 'Ladder' }]);
}

/** The first asset leaves, returns, and leaves again within the cooldown. */
async function sendOnErrands({ backend, admin }) {
  const phone = await enrolPhone(backend, admin);
  const sightings = [0, 5, 10, 160, 220, 0, 170].map((northM, index) => ({
    id: randomUUID(),
    ...beaconNumbered(1),
    ...offsetBy(ORIGIN, { eastM: 0, northM }),
    accuracyM: 6 + index,
    rssi: -92 + index * 6,
    seenAt: Date.now() - (14 - index * 2) * MINUTE_MS,
  }));
  await phone.report(sightings);
}

test('the asset list', async ({ page, company }) => {
  await openAs(page, company.admin);
  await expect(shown(page, 'No assets yet')).toBeVisible();
  await capture(page, 'assets-empty');

  await stockCompany(company);
  await sendOnErrands(company);
  await expect(card(page, 'Angle grinder')).toContainText('Off site');
  await capture(page, 'assets-full');

  await page.getByRole('checkbox', { name: 'Unknown,' }).click();
  await capture(page, 'assets-unknown');
  await page.getByRole('searchbox').fill('crane');
  await capture(page, 'assets-nothing-matches');
  await button(page, 'Show all assets').click();

  await button(page, 'More').click();
  await capture(page, 'assets-menu');
  await card(page, 'Select assets').click();
  await page.getByRole('checkbox', { name: 'Angle grinder' }).click();
  await capture(page, 'assets-selecting');
  await button(page, 'Change tags').click();
  await page.getByRole('checkbox', { name: 'Take off Van 2' }).click();
  await capture(page, 'assets-tagging');
  await button(page, 'Close').click();
  await button(page, 'Stop selecting').click();

  await phoneIn(page).setState({ airplane: true });
  await expect(page.getByText(/^Offline – last synced/)).toBeVisible();
  await capture(page, 'assets-offline');
  await card(page, 'Breaker').click();
  await capture(page, 'asset-offline');
  await shown(page, "Couldn't load movements").evaluate((text) => text.scrollIntoView());
  await capture(page, 'asset-failed');

  await forgetCachedList(page, 'assets');
  await page.reload();
  await expect(shown(page, "Couldn't load assets")).toBeVisible();
  await capture(page, 'assets-failed');

  // Firestore asks nothing until sign-in has answered, so leaving that unanswered holds the list loading.
  await phoneIn(page).setState({ airplane: false });
  await page.route(/accounts:lookup/, () => {});
  await page.reload();
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture(page, 'assets-loading');
});

test('assets with no site yet', async ({ page, company }) => {
  await stockAssets(company, [{ name: 'Angle grinder' }, { name: 'Ladder' }]);
  await openAs(page, company.admin);
  await expect(shown(page, 'Next, draw a site')).toBeVisible();
  await capture(page, 'assets-setting-up');
});

test('an asset', async ({ page, company }) => {
  await stockCompany(company);
  await sendOnErrands(company);
  await openAs(page, company.admin);
  await card(page, 'Angle grinder').click();
  await expect(button(page, 'Show the last 7 sightings')).toBeVisible();
  await capture(page, 'asset-detail');
  await shown(page, 'Movements').evaluate((heading) => heading.scrollIntoView());
  await capture(page, 'asset-history');
  await button(page, 'Delete asset').click();
  await capture(page, 'asset-delete');
  await button(page, 'Cancel').click();
  await button(page, 'Edit').click();
  await capture(page, 'asset-edit-full');
  await button(page, 'Back').click();

  await button(page, 'Back').click();
  await page.route('**/listSightings', () => {}, { times: 1 });
  await card(page, 'Breaker').click();
  await page
    .getByRole('progressbar', { name: 'Loading sightings' })
    .evaluate((spinner) => spinner.scrollIntoView());
  await capture(page, 'asset-loading');

  const states = {
    'Core drill': 'missing',
    [LONG_NAME]: 'long-name',
    Generator: 'silent',
    Ladder: 'no-beacon',
  };
  for (const [name, state] of Object.entries(states)) {
    await button(page, 'Back').click();
    await card(page, name).click();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await capture(page, `asset-${state}`);
  }

  const [ladder] = (await company.org.assets.where('name', '==', 'Ladder').get()).docs;
  await company.admin.call('deleteAssets', { assetIds: [ladder.id] });
  await expect(shown(page, 'No longer in your list')).toBeVisible();
  await capture(page, 'asset-gone');
});

test('the asset form', async ({ page, company }) => {
  await stockCompany(company);
  const phone = phoneIn(page);
  await openAs(page, company.admin, { platform: 'ios' });
  await button(page, 'Add asset').click();
  await capture(page, 'asset-edit-empty');
  await field(page, 'UUID').fill('1234');
  await field(page, 'Major').fill('70000');
  await button(page, 'Save').click();
  await capture(page, 'asset-edit-invalid');

  await button(page, 'Scan nearby').click();
  await capture(page, 'scan-nearby-listening');
  await expect(shown(page, 'No beacons heard')).toBeVisible();
  await capture(page, 'scan-nearby-empty');
  const signals = [
    [40, -48],
    [3, -66],
    [41, -79],
    [2, -90],
  ];
  await phone.placeBeacons(signals.map(([minor, rssi]) => ({ uuid: STOCK_UUID, major: 1, minor, rssi })));
  await button(page, 'Scan again').click();
  await expect(shown(page, '4 beacons heard')).toBeVisible();
  await capture(page, 'scan-nearby-full');
  await phone.setState({ bluetooth: false });
  await capture(page, 'scan-nearby-bluetooth-off');
  await card(page, 'Minor 40').click();

  await field(page, 'Name').fill('Impact driver');
  await page.getByRole('checkbox', { name: 'Power tools' }).click();
  await phone.setState({ airplane: true });
  await button(page, 'Save').click();
  await expect(shown(page, "Couldn't save, retry")).toBeVisible();
  await capture(page, 'asset-edit-failed');
});
