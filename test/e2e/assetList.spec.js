import { MINUTE_MS } from '@picket/core';
import { beaconNumbered, minutesAgo, seenAfterLeaving, seenIn, stockAssets } from '../support/assets.js';
import { button, card, expect, openAs, openTab, shown, signOut, test } from '../support/browser.js';
import { mailsTo, pushesTo, runSchedule } from '../support/inbox.js';
import { phoneIn } from '../support/phone.js';
import { createYards, east } from '../support/tracking.js';

const rows = (page) => page.getByRole('button', { name: /On site|Off site|Unknown/ });
const tick = (page, name) => page.getByRole('checkbox', { name }).click();
const offlineBar = (page) => page.getByText(/^Offline – last synced \d\d:\d\d/);
const storedOnPhone = (page) => page.evaluate(() => JSON.stringify(localStorage));
const expectRows = (page, names) => expect(rows(page)).toHaveText(names.map((name) => new RegExp(name)));

async function choose(page, picker, name) {
  await card(page, `${picker}:`).click();
  await page.getByRole('radio', { name }).click();
}

test('Acceptance check 1: a new organization has no assets yet, and a button to add one', async ({
  page,
  company,
}) => {
  await openAs(page, company.admin);
  await expect(shown(page, 'No assets yet')).toBeVisible();
  await button(page, 'Add asset').click();
  await expect(shown(page, 'New asset')).toBeVisible();
});

test('Acceptance check 5: staff see and hear of only the assets with their tag', async ({
  page,
  backend,
}) => {
  const yards = await createYards(backend);
  const tools = await yards.admin.call('saveTag', { name: 'Tools' });
  const it = await yards.admin.call('saveTag', { name: 'IT' });
  const laptop = await yards.addAsset({ name: 'Laptop', tagIds: [it.id] });
  const drill = await yards.addAsset({ name: 'Drill', tagIds: [tools.id] });
  const staff = await yards.addMember({ tagIds: [tools.id] });

  await openAs(page, staff);
  await expectRows(page, ['Drill']);
  await expect(button(page, 'Add asset')).toHaveCount(0);

  const token = await phoneIn(page).read('pushToken');
  await expect
    .poll(async () => (await yards.org.members.doc(staff.userId).get()).get('pushTokens'))
    .toEqual([token]);
  for (const asset of [laptop, drill]) {
    await yards.phone.report([asset.sighting(0, Date.now() - MINUTE_MS), asset.sighting(900, Date.now())]);
  }
  await expect
    .poll(async () => (await yards.alerts()).map(({ emailSent }) => emailSent))
    .toEqual([true, true]);
  await expect.poll(() => pushesTo(token)).toMatchObject([{ message: expect.stringContaining('Drill') }]);
  expect(await mailsTo(staff.email)).toMatchObject([{ subject: expect.stringContaining('Drill') }]);
  await expectRows(page, ['Drill.*Off site.*Left A']);

  await card(page, 'Drill').click();
  await expect(shown(page, 'Outside')).toBeVisible();
  await expect(card(page, 'Left A')).toBeVisible();
  await expect(card(page, /Edit|Delete|Mark missing/)).toHaveCount(0);
  await openTab(page, 'Alerts');
  await expect(card(page, 'Drill').first()).toBeVisible();
  await expect(page.getByText('Laptop')).toHaveCount(0);
});

test('Acceptance check 9: a beacon unheard for 31 minutes is Unknown, with no alert', async ({
  page,
  backend,
}) => {
  const yards = await createYards(backend);
  const drill = await yards.addAsset({ name: 'Drill' });
  await drill.see(0, Date.now() - 31 * MINUTE_MS);
  await runSchedule('markStaleAssets');

  await openAs(page, yards.admin);
  await card(page, 'Drill').click();
  await expect(shown(page, 'Nobody has scanned there since')).toBeVisible();
  await expect(shown(page, 'Unknown')).toBeVisible();
  await expect(page.getByRole('img', { name: '−65 dBm' })).toBeVisible();
  expect((await drill.read()).status).toBe('unknown');
  expect(await yards.alerts()).toEqual([]);
  expect(await mailsTo(yards.admin.email)).toEqual([]);
});

test('the list is searched, filtered, sorted and changed many at a time', async ({ page, backend }) => {
  const yards = await createYards(backend);
  const [A, B] = [
    { id: yards.A, center: east(0) },
    { id: yards.B, center: east(3000) },
  ];
  await yards.admin.call('saveTag', { name: 'Van' });
  await yards.org.sites.doc(A.id).update({ lastReportAt: minutesAgo(1) });
  await stockAssets(yards, [
    { name: 'Drill 10', ...beaconNumbered(1), state: seenIn(A, 1) },
    { name: 'Drill 2', ...beaconNumbered(2), state: seenIn(A, 90) },
    { name: 'Säge', ...beaconNumbered(3), state: seenAfterLeaving(B, 5) },
  ]);
  await openAs(page, yards.admin);
  await expectRows(page, ['Drill 2', 'Drill 10', 'Säge']);

  await choose(page, 'Sort by', 'Status');
  await expectRows(page, ['Säge', 'Drill 2', 'Drill 10']);
  await page.getByRole('searchbox').fill('SAGE');
  await expectRows(page, ['Säge']);
  await tick(page, 'On site, 0');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await button(page, 'Show all assets').click();
  await tick(page, 'Not heard 1');
  await expectRows(page, ['Drill 2.*Others there were heard']);
  await tick(page, 'Not heard 1');

  await choose(page, 'Site', /^A$/);
  await button(page, 'More').click();
  await card(page, 'Select assets').click();
  await button(page, 'Select all').click();
  await button(page, 'Change tags').click();
  await tick(page, 'Van');
  await button(page, 'Save').click();
  await choose(page, 'Site', 'All sites');
  await choose(page, 'Tag', 'Van');
  await expectRows(page, ['Drill 2.*Van', 'Drill 10.*Van']);

  await card(page, 'Drill 2').hover();
  await page.mouse.down();
  await expect(shown(page, '1 selected')).toBeVisible();
  await page.mouse.up();
  await tick(page, 'Drill 10');
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog', { name: 'Delete 2 assets?' }), 'Delete').click();
  await button(page, 'Show all assets').click();
  await expectRows(page, ['Säge']);
});

test('the list opens with no network, catches up by itself, and leaves at sign-out', async ({
  page,
  company,
}) => {
  await stockAssets(company, [{ name: 'Drill' }]);
  await openAs(page, company.admin);
  await expectRows(page, ['Drill']);

  await phoneIn(page).setState({ airplane: true });
  await expect(offlineBar(page)).toBeVisible();
  await stockAssets(company, [{ name: 'Saw' }]);
  await page.reload();
  await expect(offlineBar(page)).toBeVisible();
  await expectRows(page, ['Drill']);

  await phoneIn(page).setState({ airplane: false });
  await expectRows(page, ['Drill', 'Saw']);
  await expect(offlineBar(page)).toHaveCount(0);

  await signOut(page);
  await expect.poll(() => storedOnPhone(page)).not.toContain('Drill');
});

test('a change of tags or role applies without a restart, from no tags to more than 30', async ({
  page,
  company,
}) => {
  const tagIds = Array.from({ length: 35 }, (_, i) => `tag${i}`);
  await stockAssets(company, [
    { name: 'Drill', tagIds: ['tag0', 'tag34'] },
    { name: 'Laptop', tagIds: ['tag33'] },
    { name: 'Safe' },
  ]);
  const staff = await company.addMember();
  const member = company.org.members.doc(staff.userId);
  await openAs(page, staff);
  await expect(shown(page, 'No assets yet')).toBeVisible();

  await member.update({ tagIds });
  await expectRows(page, ['Drill', 'Laptop']);
  await member.update({ role: 'manager' });
  await expectRows(page, ['Drill', 'Laptop', 'Safe']);
  await card(page, 'Safe').click();

  await member.update({ role: 'staff', tagIds: ['tag34'] });
  await button(page, 'Go back').click();
  await expectRows(page, ['Drill']);
  await expect(offlineBar(page)).toHaveCount(0);
  expect(await storedOnPhone(page)).not.toMatch(/Laptop|Safe/);
});

test('a long list arrives whole, stays live and mounts few rows', async ({ page, company }) => {
  const tagIds = Array.from({ length: 35 }, (_, i) => `tag${i}`);
  const tools = Array.from({ length: 1001 }, (_, i) => ({ name: `Tool ${i}`, tagIds: ['tag0'] }));
  const [drillId, toolId] = await stockAssets(company, [
    { name: 'Drill', tagIds: ['tag0', 'tag34'] },
    ...tools,
  ]);
  await openAs(page, await company.addMember({ tagIds }));
  await expect(shown(page, '1,002 assets')).toBeVisible();

  // The drill leaves one query and stays in another.
  await company.org.assets.doc(drillId).update({ name: 'Auger', tagIds: ['tag34'] });
  await expect(card(page, 'Auger')).toBeVisible();
  await company.org.assets.doc(toolId).delete();
  await expect(shown(page, '1,001 assets')).toBeVisible();

  // With any space between its cells, a FlatList mounts every row at some scroll positions.
  const [upper, lower, ...rest] = await rows(page).evaluateAll((cards) =>
    cards.map(({ parentElement }) => parentElement.getBoundingClientRect().toJSON()),
  );
  expect(lower.top).toBe(upper.bottom);
  expect(rest.length).toBeLessThan(30);
});
