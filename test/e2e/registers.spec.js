import { MINUTE_MS } from '@picket/core';
import { beaconNumbered, stockAssets } from '../support/assets.js';
import { button, expect, field, openAs, shown, test } from '../support/browser.js';
import { phoneIn } from '../support/phone.js';
import { beaconOnAir } from '../support/registers.js';
import { chooseFromMore, countTab, pickFile, sharedBy } from '../support/registerSteps.js';
import { createYards } from '../support/tracking.js';

test('a register with unknown headers is corrected, survives a lost answer, and exports and imports back unchanged', async ({
  page,
  company,
}) => {
  await openAs(page, company.admin);
  await button(page, 'Import from CSV').click();

  const text = 'Nazwa;Grupa\nSäge, groß;Narzędzia\n=1+1;Narzędzia\n;Biuro';
  await pickFile(page, { bytes: [...Buffer.from(text, 'latin1')] });
  await expect(page.getByRole('alert')).toContainText('not UTF-8');

  await pickFile(page, { text });
  await expect(button(page, 'Preview')).toBeDisabled();
  for (const [header, becomes] of [
    ['Nazwa', 'Name'],
    ['Grupa', 'Tags'],
  ]) {
    await button(page, `${header}: Left out`).click();
    await page.getByRole('radio', { name: becomes }).click();
  }
  await button(page, 'Preview').click();
  await countTab(page, 'Skipped, 1').click();
  await expect(shown(page, 'Row 4')).toBeVisible();
  await expect(shown(page, 'It has no name.')).toBeVisible();

  await page.route('**/importAssets', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Import 2 assets').click();
  await expect(shown(page, "Couldn't save, retry")).toBeVisible();
  await button(page, 'Retry').click();
  await expect(shown(page, '2 assets imported')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'Narzędzia')).toHaveCount(2);

  const exported = await sharedBy(page, () => chooseFromMore(page, 'Export as CSV'));
  expect(exported.lines.slice(1)).toEqual([
    expect.stringContaining(`"'=1+1",,"Narzędzia"`),
    expect.stringContaining('"Säge, groß",,"Narzędzia"'),
  ]);
  await chooseFromMore(page, 'Import from CSV');
  await pickFile(page, exported);
  await button(page, 'Preview').click();
  await expect(shown(page, 'Nothing to import')).toBeVisible();
  await expect(shown(page, '2 rows are already in Picket')).toBeVisible();
});

test('Link beacons on an iPhone takes a new UUID, never guesses, and can undo', async ({ page, company }) => {
  const uuid = '0a0b0c0d-1111-2222-3333-444455556666';
  const [, , saw] = await stockAssets(company, [
    { name: 'Drill', ...beaconNumbered(1) },
    { name: 'Level' },
    { name: 'Saw' },
  ]);
  const beaconOfSaw = async () => (await company.org.assets.doc(saw).get()).get('beaconUuid');
  const phone = phoneIn(page);
  await openAs(page, company.admin, {
    platform: 'ios',
    beacons: [beaconOnAir(1, -42), { ...beaconOnAir(7, -40), uuid }],
  });
  await chooseFromMore(page, 'Link beacons');
  await expect(shown(page, 'It is linked to “Drill”.')).toBeVisible();

  await button(page, 'Beacon not heard?').click();
  await field(page, 'Beacon UUID').fill(uuid.toUpperCase());
  await button(page, 'Listen for it').click();
  await expect(shown(page, 'More than one is close')).toBeVisible();
  await expect(button(page, 'Link this beacon')).toBeDisabled();

  await phone.placeBeacons([beaconOnAir(1, -85)]);
  await button(page, 'Skip').click();
  await button(page, 'Link this beacon').click();
  await expect(shown(page, 'Linked Saw')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Level' })).toBeVisible();
  await expect(button(page, 'Link this beacon')).toBeDisabled();
  expect(await beaconOfSaw()).toBe(uuid);

  await button(page, 'Undo').click();
  await expect(page.getByRole('heading', { name: 'Saw' })).toBeVisible();
  await expect(button(page, 'Link this beacon')).toBeEnabled();
  expect(await beaconOfSaw()).toBeNull();
});

test('an asset’s movements are exported with why an alert was held back', async ({ page, backend }) => {
  const yards = await createYards(backend);
  const { id: tools } = await yards.admin.call('saveTag', { name: 'Tools' });
  const drill = await yards.addAsset({ name: '=Drill 1/2"', tagIds: [tools] });
  const start = Date.now() - MINUTE_MS;
  await yards.phone.report(
    [0, 900, 0, 900].map((eastM, step) => drill.sighting(eastM, start + step * 15_000)),
  );
  await openAs(page, await yards.addMember({ tagIds: [tools] }));
  await page.getByRole('button', { name: 'Drill' }).click();

  const { name, lines } = await sharedBy(page, () => button(page, 'Export movements').click());

  expect(name).toMatch(/^Movements-of-Drill-1-2-\d{4}-\d\d-\d\d\.csv$/);
  expect(lines.map((line) => line.replace(/^"[\d-]{10} [\d:]{8}"/, 'TIME'))).toEqual([
    '"Time (America/Chicago)","Asset","Serial number","Event","Site","Latitude","Longitude","Remark"',
    `TIME,"'=Drill 1/2""",,"Left","A",41.88,-87.619129,"No alert: within the site's cooldown"`,
    `TIME,"'=Drill 1/2""",,"Returned","A",41.88,-87.63,`,
    `TIME,"'=Drill 1/2""",,"Left","A",41.88,-87.619129,`,
  ]);
});
