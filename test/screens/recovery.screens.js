import { offsetBy } from '@picket/core';
import { beaconNumbered, seenIn, stockAssets } from '../support/assets.js';
import { button, openAs, test } from '../support/browser.js';
import { phoneIn } from '../support/phone.js';
import { addYard, beaconOnAir, toolName } from '../support/registers.js';
import { chooseFromMore, countTab } from '../support/registerSteps.js';
import { capture, captureWhen } from '../support/screens.js';

const NUMBERS = Array.from({ length: 14 }, (_, index) => index + 1);

async function openRollCall(page, company) {
  const yard = await addYard(company);
  const depot = await addYard(
    company,
    'Riverside Depot and Fabrication Workshop',
    offsetBy(yard.center, { eastM: 500 }),
  );
  const tools = NUMBERS.map((number) => ({
    name: number === 1 ? 'Diesel generator 6 kVA with road trailer' : toolName(number),
    serial: `SN-${10_000 + number}`,
    ...beaconNumbered(number),
    state: seenIn(number <= 12 ? yard : depot, 9 * number),
  }));
  await stockAssets(company, tools);
  await openAs(page, company.admin);
  await chooseFromMore(page, 'Roll call');
  return { depot };
}

test('a roll call', async ({ page, company }) => {
  const phone = phoneIn(page);
  const { depot } = await openRollCall(page, company);
  await captureWhen(page, '12 assets expected', 'roll-call-sites');
  await page.getByRole('button', { name: '12 assets expected' }).click();
  await capture(page, 'roll-call-start');

  await button(page, 'Start roll call').click();
  await phone.placeBeacons(NUMBERS.slice(3, 13).map((minor) => beaconOnAir(minor)));
  await captureWhen(page, '9 of 12 found', 'roll-call-walking');
  await countTab(page, 'Found, 9').click();
  await phone.setState({ bluetooth: false });
  await captureWhen(page, 'Not listening', 'roll-call-bluetooth-off');

  await button(page, 'Finish').click();
  await countTab(page, 'Not heard, 3').click();
  await capture(page, 'roll-call-result');
  await button(page, 'Mark 3 missing').click();
  await capture(page, 'roll-call-confirm');
  await button(page, 'Mark as missing').click();
  await captureWhen(page, 'Done', 'roll-call-marked');

  await button(page, 'Back').click();
  await phone.setState({ airplane: true, position: depot.center });
  await page.getByRole('button', { name: 'North Yard' }).click();
  await captureWhen(page, 'You are not at North Yard', 'roll-call-offline-elsewhere');
});

test('finding an asset', async ({ page, company }) => {
  const phone = phoneIn(page);
  await openRollCall(page, company);
  await page.getByRole('button', { name: '12 assets expected' }).click();
  await button(page, 'Start roll call').click();
  await page.getByRole('button', { name: 'Diesel generator' }).click();
  await captureWhen(page, 'Vibrate', 'find-listening');

  for (const [rssi, title, name] of [
    [-88, 'Far away', 'far'],
    [-68, 'A few steps away', 'close'],
    [-48, 'Within reach', 'here'],
  ]) {
    await phone.placeBeacons([beaconOnAir(1, rssi)]);
    await captureWhen(page, title, `find-${name}`);
  }
  await phone.removeBeacons();
  await captureWhen(page, 'Signal lost', 'find-lost');
  await phone.setState({ bluetooth: false });
  await captureWhen(page, 'Not listening', 'find-bluetooth-off');
});
