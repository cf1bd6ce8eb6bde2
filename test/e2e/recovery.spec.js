import { offsetBy } from '@picket/core';
import { beaconNumbered, seenIn, stockAssets } from '../support/assets.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { phoneIn } from '../support/phone.js';
import { addYard, beaconOnAir } from '../support/registers.js';
import { chooseFromMore, countTab, sharedBy } from '../support/registerSteps.js';

async function openRollCall(page) {
  await chooseFromMore(page, 'Roll call');
  await page.getByRole('button', { name: 'assets expected' }).click();
}

test('staff take a roll call of their own assets across a restart, and use Find it offline', async ({
  page,
  company,
}) => {
  const yard = await addYard(company);
  const { id: tools } = await company.admin.call('saveTag', { name: 'Tools' });
  await stockAssets(
    company,
    ['Drill', 'Level', 'Saw', 'Laptop'].map((name, minor) => ({
      name,
      tagIds: name === 'Laptop' ? [] : [tools],
      ...beaconNumbered(minor),
      state: seenIn(yard, 10),
    })),
  );
  const phone = phoneIn(page);
  await openAs(page, await company.addMember({ tagIds: [tools] }), {
    position: offsetBy(yard.center, { eastM: 500 }),
  });

  await openRollCall(page);
  await expect(shown(page, 'You are not at North Yard')).toBeVisible();
  await phone.moveTo(yard.center);
  await expect(shown(page, 'You are not at North Yard')).toBeHidden();
  await button(page, 'Start roll call').click();
  await phone.placeBeacons([beaconOnAir(0), beaconOnAir(3)]);
  await expect(shown(page, '1 of 3 found')).toBeVisible();
  await expect(countTab(page, 'Unexpected, 0')).toBeVisible();
  expect(await phone.read('keptAwake')).toBe(true);

  await phone.removeBeacons();
  await page.reload();
  await openRollCall(page);
  await page.getByRole('button', { name: 'Continue the last one' }).click();
  await expect(shown(page, '1 of 3 found')).toBeVisible();

  await phone.setState({ airplane: true });
  await page.getByRole('button', { name: 'Level' }).click();
  await expect(page.getByRole('heading', { name: 'Listening' })).toBeVisible();
  await phone.placeBeacons([beaconOnAir(1, -92)]);
  await expect(shown(page, 'Far away')).toBeVisible();
  await phone.placeBeacons([beaconOnAir(1, -40)]);
  await expect(shown(page, 'Warmer')).toBeVisible();
  await expect(shown(page, 'Within reach')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Finish').click();
  await expect(button(page, 'Done')).toBeVisible();
  await expect(button(page, 'Mark 1 missing')).toBeHidden();
  const { lines } = await sharedBy(page, () => button(page, 'Export').click());
  expect(lines.map((line) => line.split(',', 2).join())).toEqual([
    '"Result","Name"',
    '"Not heard","Saw"',
    '"Found","Level"',
    '"Found","Drill"',
  ]);
});
