import { MINUTE_MS } from '@picket/core';
import { everyPermission } from '../../dev/standIns/phone.js';
import {
  button,
  expect,
  openApp,
  openAs,
  openSetting,
  openTab,
  shown,
  signIn,
  test,
} from '../support/browser.js';
import { phoneIn } from '../support/phone.js';
import { openPhoneHealth } from '../support/scanning.js';
import { beaconOf, createYards, east, inWords } from '../support/tracking.js';

test('Acceptance check 7: sightings queued in airplane mode upload in order of seenAt', async ({
  page,
  backend,
}) => {
  const { admin, addAsset, alerts } = await createYards(backend);
  const drill = await addAsset({ name: 'Drill' });
  const phone = phoneIn(page);
  const sent = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/reportSightings')) sent.push(...request.postDataJSON().data.sightings);
  });
  await page.clock.install({ time: Date.now() - 20 * MINUTE_MS });
  await openAs(page, admin, { position: east(0) });
  await openPhoneHealth(page);
  await expect(shown(page, '0 of 1')).toBeVisible();

  await phone.setState({ airplane: true, foreground: false });
  await phone.placeBeacons([beaconOf(drill)]);
  for (const eastM of [0, 900, 900, 0]) {
    await phone.moveTo(east(eastM));
    await page.clock.fastForward(4.5 * MINUTE_MS);
    await page.clock.runFor(0.5 * MINUTE_MS);
  }
  await expect(shown(page, /^\d+ sightings$/)).toBeVisible();
  expect(sent).toEqual([]);

  await phone.setState({ airplane: false });
  await expect.poll(async () => inWords(await alerts())).toEqual(['left A', 'returned A']);
  await expect(shown(page, 'nothing')).toBeVisible();
  const times = sent.map(({ seenAt }) => seenAt);
  expect(times).toEqual([...times].sort((a, b) => a - b));
  expect(times.at(-1) - times[0]).toBeGreaterThan(15 * MINUTE_MS);
});

test('Acceptance check 11: with location denied, "Scanning off" shows and Alerts still loads', async ({
  page,
  backend,
}) => {
  const { admin, addAsset } = await createYards(backend);
  const drill = await addAsset({ name: 'Drill' });
  await drill.see(0, Date.now() - 2 * MINUTE_MS);
  await drill.see(900, Date.now() - MINUTE_MS);
  const phone = phoneIn(page);
  await openAs(page, admin, {
    position: east(0),
    beacons: [beaconOf(drill)],
    permissions: { location: 'denied' },
  });

  await expect(shown(page, 'Scanning off')).toBeVisible();
  await expect(shown(page, /needs location access/)).toBeVisible();
  await openTab(page, 'Alerts');
  await expect(shown(page, 'Drill')).toBeVisible();
  expect(await drill.history()).toHaveLength(2);

  await openTab(page, 'Assets');
  await button(page, 'Open Settings').click();
  await expect.poll(() => phone.read('settingsOpen')).toBe(true);
  await phone.setPermission('location', 'granted');
  await phone.setState({ settingsOpen: false });
  await expect(shown(page, 'Scanning off')).toBeHidden();
  await expect.poll(async () => (await drill.read()).status).toBe('on_site');

  await phone.setState({ bluetooth: false });
  await expect(shown(page, 'Bluetooth is off')).toBeVisible();
});

test('onboarding asks once, a permission at a time, and a skipped one can be allowed later', async ({
  page,
  company,
}) => {
  await openApp(page, { permissions: everyPermission('undetermined') });
  await signIn(page, company.admin);
  await button(page, 'Allow Bluetooth').click();
  await expect(shown(page, 'Your position is sent only when a company beacon is near.')).toBeVisible();
  await button(page, 'Allow precise location').click();
  await expect(button(page, 'Allow in the background')).toBeVisible();
  await button(page, 'Not now').click();
  await button(page, 'Allow notifications').click();
  await expect(shown(page, 'Scanning off in the background')).toBeVisible();

  await page.reload();
  await button(page, 'Allow').click();
  await expect(shown(page, /Scanning off/)).toBeHidden();
  expect(await phoneIn(page).read('permissions')).toEqual(everyPermission('granted'));
  await expect.poll(() => phoneIn(page).read('pace')).toBe('moving');
});

test('a pause outlasts a restart, and the admin sees it', async ({ page, company }) => {
  await openAs(page, company.admin);
  await openPhoneHealth(page);
  await page.getByRole('button', { name: 'Pause until tomorrow' }).click();
  await expect(shown(page, 'Paused until 05:00')).toBeVisible();

  await page.reload();
  await openSetting(page, 'Devices');
  await expect(shown(page, 'Paused')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Paused until 05:00')).toBeVisible();
  await page.getByRole('switch', { name: 'Scan for beacons' }).click();
  await expect(shown(page, 'Scanning off')).toBeVisible();
  await expect.poll(() => phoneIn(page).read('pace')).toBeNull();
});

test('someone who switched scanning off is still told that pushes cannot reach them', async ({
  page,
  company,
}) => {
  await openAs(page, company.admin);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Scan for beacons' }).click();
  await openTab(page, 'Alerts');
  await phoneIn(page).setPermission('notifications', 'denied');
  await expect(shown(page, 'Notifications are off')).toBeVisible();
  await phoneIn(page).setPermission('notifications', 'granted');
  await expect(shown(page, /^(Notifications are|Scanning) off/)).toHaveCount(0);
});
