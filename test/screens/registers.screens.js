import { beaconNumbered, STOCK_UUID, stockAssets } from '../support/assets.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { phoneIn } from '../support/phone.js';
import { beaconOnAir, registerText } from '../support/registers.js';
import { chooseFromMore, countTab, pickFile } from '../support/registerSteps.js';
import { capture, captureWhen } from '../support/screens.js';

const BAD_ROWS = `Core drill;1.23457E+14;Plant\n;SN-20001;Plant\nPipe laser;SN-20002;Survey;;${STOCK_UUID};1;70000`;

test('importing', async ({ page, company }) => {
  await stockAssets(company, [{ name: 'Grinder, small', serial: 'SN-10001' }]);
  const text = registerText(800, 3) + BAD_ROWS;
  await openAs(page, company.admin);
  await chooseFromMore(page, 'Import from CSV');
  await capture(page, 'import-choose');
  await pickFile(page, { name: 'Tool register 2027.xlsx', text });
  await capture(page, 'import-refused');

  await pickFile(page, { text });
  await expect(button(page, 'Preview')).toBeVisible();
  await capture(page, 'import-columns');
  await button(page, 'Bought: Left out').click();
  await capture(page, 'import-column-choice');
  await page.getByRole('radio', { name: 'Leave out' }).click();

  await button(page, 'Preview').click();
  await capture(page, 'import-preview');
  await countTab(page, 'To change, 1').click();
  await capture(page, 'import-preview-changes');
  await countTab(page, 'Skipped, 3').click();
  await capture(page, 'import-preview-skipped');

  const batches = [];
  await page.route('**/importAssets', (route) => batches.push(route) !== 2 && route.continue());
  await button(page, 'Import 800 assets').click();
  await expect.poll(() => batches.length).toBe(2);
  await capture(page, 'import-progress');
  await batches[1].abort();
  await expect(button(page, 'Retry')).toBeVisible();
  await capture(page, 'import-failed');
  await button(page, 'Retry').click();
  await expect(shown(page, '800 assets imported')).toBeVisible();
  await capture(page, 'import-done');

  await button(page, 'Done').click();
  await chooseFromMore(page, 'Import from CSV');
  await pickFile(page, { text: 'Name\nWelder 6\nWelder 13' });
  await button(page, 'Preview').click();
  await capture(page, 'import-nothing-new');
  await button(page, 'Back').click();
  await phoneIn(page).setState({ airplane: true });
  await expect(button(page, 'Preview')).toBeDisabled();
  await capture(page, 'import-offline');
});

test('linking beacons', async ({ page, company }) => {
  const phone = phoneIn(page);
  const { id: plant } = await company.admin.call('saveTag', { name: 'Plant' });
  await stockAssets(company, [
    { name: 'Angle grinder 12', ...beaconNumbered(1) },
    { name: 'Diesel generator 6 kVA with road trailer', serial: 'GN-5520-0417', tagIds: [plant] },
    { name: 'Laser level', serial: 'LL-0387' },
  ]);
  await openAs(page, company.admin, { platform: 'ios' });
  await chooseFromMore(page, 'Link beacons');
  await capture(page, 'link-waiting');

  await phone.placeBeacons([beaconOnAir(1, -40)]);
  await captureWhen(page, 'This beacon is taken', 'link-taken');
  await phone.placeBeacons([beaconOnAir(1, -85), beaconOnAir(40417, -40)]);
  await captureWhen(page, 'Major 1 · Minor 40417', 'link-held');
  await button(page, 'Link this beacon').click();
  await captureWhen(page, 'Now the next beacon', 'link-next');
  await phone.setState({ bluetooth: false });
  await captureWhen(page, 'Not listening', 'link-bluetooth-off');
  await phone.setState({ bluetooth: true });
  await phone.placeBeacons([beaconOnAir(40417, -85), beaconOnAir(2, -40)]);
  await button(page, 'Link this beacon').click();
  await captureWhen(page, 'Every asset has a beacon', 'link-done');
});
