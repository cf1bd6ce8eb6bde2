import { test } from '../support/browser.js';
import { HOUR_MS, MINUTE_MS } from '@picket/core';
import { raiseAlerts, remindOf } from '../support/alerts.js';
import { EVENING, startDeliveryRig } from '../support/delivery.js';
import { capture } from '../support/screens.js';

const DEPOT = { type: 'returned', siteId: 'depot', siteName: 'Riverside Depot' };
const MAILS = {
  left: [{}],
  overnight: [{ lastSeenThereAt: EVENING - 4.5 * HOUR_MS }],
  moved: [{ assetId: 'drill' }, { assetId: 'drill', ...DEPOT }],
  found: [{ type: 'found', assetName: 'Thermal camera', siteId: null, siteName: null }],
  van: ['Angle grinder', 'Core drill', 'Laser level', '<b>Mitre saw</b>'].map((assetName) => ({
    assetName,
    ...DEPOT,
  })),
  backlog: [
    { at: EVENING - 50 * MINUTE_MS, lat: 41.53 },
    { assetName: 'Generator 6 kVA', at: EVENING - 20 * MINUTE_MS, ...DEPOT },
  ],
};

test('alert mails, as the mail server received them', async ({ page }) => {
  const rig = await startDeliveryRig();
  async function captureNextMail(name) {
    await rig.deliver();
    await page.setContent(rig.mailsTo(rig.admin).at(-1).html);
    await capture(page, `mail-${name}`);
  }

  for (const [name, alerts] of Object.entries(MAILS)) {
    await raiseAlerts(rig, alerts);
    await captureNextMail(name);
  }

  const { ids } = await raiseAlerts(rig);
  await rig.deliver();
  await remindOf(rig, ids);
  await captureNextMail('reminder');
  await rig.close();
});
