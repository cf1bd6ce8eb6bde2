import { button, expect, openAs, openTab, shown, test } from '../support/browser.js';
import { DAY_MS, HOUR_MS, MINUTE_MS, offsetBy } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { ORIGIN } from '../../dev/world/origin.js';
import { raiseAlerts } from '../support/alerts.js';
import { phoneIn } from '../support/phone.js';
import { capture } from '../support/screens.js';

const AT_THE_GATE = offsetBy(ORIGIN, { eastM: 125, northM: -20 });
const VAN_LOAD = ['Angle grinder', 'Cable reel 50 m', 'Core drill', 'Laser level', 'Mitre saw', 'Site radio'];
const LONG_NAME = 'Wacker Neuson reversible vibratory plate compactor DPU 6555 with extension plates';

async function raiseADay(company) {
  const { admin, org } = company;
  const ago = (elapsed) => Date.now() - elapsed;
  const [site, asset, manager] = await Promise.all([
    admin.call('saveSite', { name: 'North Yard', shape: 'circle', center: ORIGIN, radiusM: 90 }),
    admin.call('saveAsset', {
      name: 'Hammer drill',
      beaconUuid: crypto.randomUUID(),
      beaconMajor: 1,
      beaconMinor: 1,
    }),
    company.addMember({ role: 'manager', name: 'Priya Raman' }),
  ]);
  await org.assets
    .doc(asset.id)
    .update({ status: 'off_site', lastSiteId: site.id, lastSeenAt: Timestamp.now() });
  const raise = (shared, each = [{}]) =>
    raiseAlerts(
      company,
      each.map((own) => ({ siteId: site.id, ...AT_THE_GATE, ...shared, ...own })),
    );

  const drill = await raise({
    assetId: asset.id,
    at: ago(20 * MINUTE_MS),
    lastSeenThereAt: ago(14 * HOUR_MS),
  });
  await raise(
    { at: ago(HOUR_MS), type: 'returned', ...ORIGIN },
    VAN_LOAD.map((assetName) => ({ assetName })),
  );
  const moved = await raise({ at: ago(2 * HOUR_MS), assetId: 'generator', assetName: 'Generator 6 kVA' }, [
    {},
    { type: 'returned', siteId: 'depot', siteName: 'Riverside Depot' },
  ]);
  await raise({ at: ago(DAY_MS), type: 'found', assetName: 'Thermal camera', siteId: null, siteName: null });
  const gone = await raise({
    at: ago(DAY_MS + HOUR_MS),
    assetName: LONG_NAME,
    siteId: 'gone',
    siteName: 'Harbour Bridge east abutment compound',
  });
  await manager.call('acknowledgeAlerts', { alertIds: [...moved.ids, ...gone.ids] });
  await expect.poll(async () => (await org.outbox.get()).size).toBe(0);
  await org.alerts.doc(drill.ids[0]).update({
    remindedAt: Timestamp.fromMillis(ago(5 * MINUTE_MS)),
    'delivery.push': { state: 'sent', people: 12, reached: 11, missed: 0 },
    'delivery.email': { state: 'retrying', people: 12, reached: 11, missed: 1 },
  });
}

test('the Alerts tab and its pages', async ({ page, company }) => {
  const open = (headline) => page.getByRole('button', { name: `Open: ${headline}` }).click();
  async function captureWith(text, name) {
    await shown(page, text).first().scrollIntoViewIfNeeded();
    await capture(page, name);
  }
  await openAs(page, company.admin);
  await openTab(page, 'Alerts');
  await captureWith('No alerts', 'alerts-empty');

  await raiseADay(company);
  await captureWith('Reminder: still out', 'alerts-full');
  await open('Hammer drill');
  await captureWith('Hammer drill left North Yard', 'alert-detail');
  await captureWith(/Still trying/, 'alert-delivery');
  await button(page, 'Back').click();
  await open('6 assets');
  await captureWith('6 assets returned to North Yard', 'alert-group');
  await button(page, 'Back').click();
  await open(LONG_NAME);
  await captureWith(/ left Harbour/, 'alert-deleted');
  await button(page, 'Back').click();

  await page.getByRole('checkbox', { name: 'Unacknowledged' }).click();
  await captureWith(/^Acknowledge these/, 'alerts-unacknowledged');
  await button(page, 'Site: All sites').click();
  await page.getByRole('radio', { name: 'North Yard' }).click();
  await button(page, 'Type: All types').click();
  await captureWith('All types', 'alerts-filter');
  await page.getByRole('radio', { name: 'Found' }).click();
  await captureWith('Nothing matches', 'alerts-no-match');
  await button(page, 'Show all alerts').click();

  await phoneIn(page).openLink('picket://alerts/unknown');
  await captureWith('Alert not available', 'alert-unavailable');
  await button(page, 'Go back').click();
  await expect(shown(page, 'Hammer drill')).toBeVisible();
  await phoneIn(page).setState({ airplane: true });
  await captureWith(/^Offline/, 'alerts-offline');
  await page.getByRole('checkbox', { name: 'Unacknowledged' }).click();
  await captureWith("Couldn't load alerts", 'alerts-failed');
});

test('the Alerts tab while loading, on a server without push', async ({ page, company }) => {
  const json = { result: { push: false, email: true } };
  await page.route('**/getDeliveryChannels', (route) => route.fulfill({ json }));
  await openAs(page, company.admin);
  await expect(shown(page, 'No assets yet')).toBeVisible();
  await page.route('**/Listen/channel*', () => {});
  await openTab(page, 'Alerts');
  await expect(shown(page, "Push isn't set up")).toBeVisible();
  await capture(page, 'alerts-loading');
});
