import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@picket/core';
import { everyPermission } from '../../dev/standIns/phone.js';
import { button, expect, openApp, openAs, openSetting, shown, signIn, test } from '../support/browser.js';
import { phoneIn } from '../support/phone.js';
import { deviceCard, openPhoneHealth } from '../support/scanning.js';
import { capture } from '../support/screens.js';
import { beaconOf, createYards, east } from '../support/tracking.js';

const ONBOARDING_BUTTONS = {
  bluetooth: 'Allow Bluetooth',
  location: 'Allow precise location',
  background: 'Allow in the background',
  notifications: 'Allow notifications',
};

const FLEET = [
  {
    name: 'Maximiliana Featherstonehaugh-Okonkwo',
    platform: 'android',
    model: 'Samsung Galaxy XCover7 Pro',
    hindrance: 'background_denied',
    scannedAgoMs: 3 * HOUR_MS,
  },
  { name: 'Luis Ortega', platform: 'ios', model: 'iPhone 15', scannedAgoMs: 2 * DAY_MS },
  { name: 'Priya Nair', platform: 'android', model: 'Pixel 9', scannedAgoMs: 2 * MINUTE_MS },
];

test('onboarding, and a phone that was refused', async ({ page, company }) => {
  await openApp(page, {
    permissions: everyPermission('undetermined'),
    answers: { location: 'approximate', notifications: 'denied' },
  });
  await signIn(page, company.admin);
  for (const [name, label] of Object.entries(ONBOARDING_BUTTONS)) {
    await expect(button(page, label)).toBeVisible();
    await capture(page, `onboarding-${name}`);
    await button(page, label).click();
  }
  await expect(shown(page, 'No assets yet')).toBeVisible();
  await capture(page, 'scanning-off');
  await openPhoneHealth(page);
  await expect(shown(page, 'What to fix')).toBeVisible();
  await capture(page, 'phone-health-hindered');
});

test('phone health', async ({ page, backend }) => {
  const { admin, addAsset } = await createYards(backend);
  const tools = await Promise.all([addAsset(), addAsset(), addAsset()]);
  await openAs(page, admin, { position: east(0), beacons: tools.slice(1).map(beaconOf) });
  await openPhoneHealth(page);
  await expect(shown(page, 'just now')).toHaveCount(2);
  await capture(page, 'phone-health');

  await phoneIn(page).setState({ airplane: true });
  await expect(shown(page, /^\d+ sightings$/)).toBeVisible();
  await capture(page, 'phone-health-offline');

  await page.getByRole('button', { name: 'Pause until tomorrow' }).click();
  await expect(button(page, 'Resume now')).toBeVisible();
  await capture(page, 'phone-health-paused');
});

test('devices while loading', async ({ page, company }) => {
  await openAs(page, company.admin);
  await expect(shown(page, 'No assets yet')).toBeVisible();
  await page.route('**/Listen/channel*', () => {});
  await openSetting(page, 'Devices');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture(page, 'devices-loading');
});

test('devices before any has enrolled', async ({ page, company }) => {
  await page.route('**/registerDevice', () => {});
  await openAs(page, company.admin);
  await openSetting(page, 'Devices');
  await expect(shown(page, 'No devices yet')).toBeVisible();
  await capture(page, 'devices-empty');
});

test('devices', async ({ page, company, backend }) => {
  for (const { name, ...device } of FLEET) {
    const member = await company.addMember({ name });
    const credentials = await member.call('registerDevice', {
      ...device,
      deviceId: randomUUID(),
      appVersion: '1.0.0',
    });
    await backend.call('checkInDevice', { ...credentials, ...device });
  }
  const phone = phoneIn(page);
  await openAs(page, company.admin);
  await phone.setState({ airplane: true });
  await openSetting(page, 'Devices');
  await expect(shown(page, "Couldn't load devices")).toBeVisible();
  await capture(page, 'devices-failed');

  await phone.setState({ airplane: false });
  await expect(deviceCard(page, company.admin)).toBeVisible();
  await capture(page, 'devices');

  await phone.setState({ airplane: true });
  await page.getByRole('searchbox', { name: 'Search devices' }).fill('tablet');
  await expect(shown(page, /^Offline/)).toBeVisible();
  await capture(page, 'devices-offline-no-match');

  await phone.setState({ airplane: false });
  await button(page, 'Show all devices').click();
  await button(deviceCard(page, company.admin), 'Revoke').click();
  await capture(page, 'devices-revoke');
  await button(page, 'Revoke device').click();
  await expect(shown(page, 'Device signed out')).toBeVisible();
  await capture(page, 'device-signed-out');
});
