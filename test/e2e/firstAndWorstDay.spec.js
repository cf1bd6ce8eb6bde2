import { randomUUID } from 'node:crypto';
import { offsetBy } from '@picket/core';
import { beaconNumbered } from '../support/assets.js';
import { button, expect, openAs, shown, test } from '../support/browser.js';
import { mailsTo } from '../support/inbox.js';
import { phoneIn } from '../support/phone.js';
import { addYard, beaconOnAir, registerText, toolName } from '../support/registers.js';
import { chooseFromMore, countTab, pickFile, sharedBy } from '../support/registerSteps.js';
import { enrolPhone } from '../support/tracking.js';

test('800 tools are imported, a beacon is linked, and a tool that misses the roll call is found by another phone', async ({
  page,
  backend,
  company,
}) => {
  const { admin, org } = company;
  const yard = await addYard(company);
  const otherPhone = await enrolPhone(backend, await company.addMember());
  const otherPhoneHears = (minors, point) =>
    otherPhone.report(
      minors.map((minor) => ({
        id: randomUUID(),
        ...beaconNumbered(minor),
        ...point,
        accuracyM: 8,
        rssi: -70,
        seenAt: Date.now(),
      })),
    );
  const phone = phoneIn(page);
  const lostTool = toolName(3);
  await openAs(page, admin);

  await test.step('import the register', async () => {
    await button(page, 'Import from CSV').click();
    await pickFile(page, { text: registerText(800, 4) });
    await button(page, 'Preview').click();
    await expect(shown(page, '3 new tags')).toBeVisible();
    await button(page, 'Import 800 assets').click();
    await expect(shown(page, '800 assets imported')).toBeVisible();
    expect((await org.assets.count().get()).data().count).toBe(800);
  });

  await test.step('link a beacon', async () => {
    await button(page, 'Link beacons').click();
    await expect(shown(page, '4 of 800 linked')).toBeVisible();
    await button(page, 'Choose another asset').click();
    await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('10640');
    await page.getByRole('radio', { name: toolName(640) }).click();
    await expect(button(page, 'Link this beacon')).toBeDisabled();
    await phone.placeBeacons([beaconOnAir(900, -40), beaconOnAir(901, -72)]);
    await button(page, 'Link this beacon').click();
    await expect(shown(page, '5 of 800 linked')).toBeVisible();
    const linked = await org.assets.where('beaconMinor', '==', 900).get();
    expect(linked.docs.map((asset) => asset.get('name'))).toEqual([toolName(640)]);
    await button(page, 'Back').click();
  });

  await test.step('take a roll call', async () => {
    await otherPhoneHears([1, 2, 3, 900], yard.center);
    await chooseFromMore(page, 'Roll call');
    await page.getByRole('button', { name: 'North Yard 4 assets expected' }).click();
    await button(page, 'Start roll call').click();
    await expect(shown(page, '1 of 4 found')).toBeVisible();
    await phone.placeBeacons([1, 2, 4].map((minor) => beaconOnAir(minor)));
    await expect(countTab(page, 'Found, 3')).toBeVisible();
    await expect(countTab(page, 'Unexpected, 1')).toBeVisible();
    await button(page, 'Finish').click();

    const { lines } = await sharedBy(page, () => button(page, 'Export').click());
    expect(
      lines
        .slice(1)
        .map((line) => line.split(',', 2).join())
        .sort(),
    ).toEqual(
      [
        ...[1, 2, 640].map((number) => `"Found","${toolName(number)}"`),
        `"Not heard","${lostTool}"`,
        `"Unexpected","${toolName(4)}"`,
      ].sort(),
    );
  });

  await test.step('mark the unheard tool missing', async () => {
    await button(page, 'Mark 1 missing').click();
    await button(page, 'Mark as missing').click();
    await expect(page.getByRole('button', { name: lostTool })).toContainText('Missing');
  });

  await test.step('learn where it is when another phone hears it', async () => {
    await otherPhoneHears([3], offsetBy(yard.center, { eastM: 5000 }));
    const news = expect.stringContaining(`${lostTool} was found off site`);
    await expect.poll(() => phone.read('pushes')).toMatchObject([{ message: news }]);
    await expect.poll(() => mailsTo(admin.email)).toMatchObject([{ subject: news }]);
  });
});
