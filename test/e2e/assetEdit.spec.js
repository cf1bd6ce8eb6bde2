import { beaconNumbered, STOCK_UUID, stockAssets } from '../support/assets.js';
import { button, card, expect, field, openAs, shown, test } from '../support/browser.js';
import { phoneIn } from '../support/phone.js';

const storedAssets = async ({ org }) =>
  (await org.assets.orderBy('name').get()).docs.map((each) => each.data());

/** The server carries out the next call, and its answer never arrives. */
function loseNextAnswer(page, name, meanwhile) {
  async function lose(route) {
    await route.fetch();
    await meanwhile?.();
    await route.abort();
  }
  return page.route(`**/${name}`, lose, { times: 1 });
}

test('a beacon is on one asset until that asset is deleted', async ({ page, company }) => {
  await stockAssets(company, [{ name: 'Drill', ...beaconNumbered(1) }]);
  const beacons = [-60, -85, -40].map((rssi, i) => ({ uuid: STOCK_UUID, major: 1, minor: i + 1, rssi }));
  await openAs(page, company.admin, { beacons });

  await button(page, 'Add asset').click();
  await field(page, 'Name').fill('Saw');
  await button(page, 'Scan nearby').click();
  await expect(page.getByRole('dialog')).toContainText(/Minor 3.*Minor 1.*Linked to Drill.*Minor 2/);
  await expect(card(page, 'Minor 1')).toHaveCount(0);
  await card(page, 'Minor 3').click();
  await expect(field(page, 'UUID')).toHaveValue(STOCK_UUID);

  await field(page, 'Minor').fill('1');
  await button(page, 'Save').click();
  await expect(shown(page, 'This beacon is already linked to “Drill”')).toBeVisible();
  await field(page, 'Minor').fill('3');
  await expect(page.getByText('already linked')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await card(page, 'Drill').click();
  await button(page, 'Delete asset').click();
  await loseNextAnswer(page, 'deleteAssets', () => expect(page.getByText('1 asset')).toBeAttached());
  await button(page, 'Delete').click();
  await card(page, 'Saw').click();
  await button(page, 'Edit').click();
  await field(page, 'Minor').fill('1');
  await button(page, 'Save').click();
  await expect(page.getByText('Major 1 · Minor 1')).toBeVisible();
  expect(await storedAssets(company)).toMatchObject([{ name: 'Saw', ...beaconNumbered(1) }]);
});

test('a retry makes no second asset, and an edit undoes no colleague’s', async ({ page, company }) => {
  await openAs(page, company.admin);
  await button(page, 'Add asset').click();
  await field(page, 'Name').fill('Drill');
  await loseNextAnswer(page, 'saveAsset');
  await button(page, 'Save').click();
  await expect(shown(page, "Couldn't save, retry")).toBeVisible();
  await expect(field(page, 'Name')).toHaveValue('Drill');
  await button(page, 'Save').click();

  await card(page, 'Drill').click();
  await button(page, 'Edit').click();
  const [{ id }] = await storedAssets(company);
  await company.admin.call('saveAsset', { id, notes: 'From a colleague' });
  await field(page, 'Name').fill('Wrong name');
  await loseNextAnswer(page, 'saveAsset');
  await button(page, 'Save').click();
  await expect(shown(page, "Couldn't save, retry")).toBeVisible();
  await field(page, 'Name').fill('Drill');
  await field(page, 'Serial number').fill('SN-1');
  await button(page, 'Save').click();
  await expect(shown(page, 'SN-1')).toBeVisible();
  expect(await storedAssets(company)).toMatchObject([
    { name: 'Drill', serial: 'SN-1', notes: 'From a colleague' },
  ]);

  await button(page, 'Copy the serial number').click();
  await expect.poll(() => phoneIn(page).read('clipboard')).toBe('SN-1');
  await button(page, 'Mark missing').click();
  await expect(button(page, 'Mark found')).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Drill')).toContainText('Missing');
});
