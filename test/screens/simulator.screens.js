import { expect, test } from '../support/browser.js';
import { addDemoCompany } from '../support/inbox.js';
import { phoneIn } from '../support/phone.js';
import { capture } from '../support/screens.js';
import { DESKTOP, openSimulator } from '../support/simulator.js';

const WINDOWS = [DESKTOP, { width: 1280, height: 680 }, { width: 1024, height: 768 }];

// The demo company keeps this machine's time, so its notices then agree with the phone's clock.
test.use({ timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone });

test('the simulator', async ({ page }) => {
  const [admin] = (await addDemoCompany()).logins;
  await page.setViewportSize(DESKTOP);
  const { app, press, flip, push, narration } = await openSimulator(page, admin);
  await expect(app.getByRole('button', { name: /^Angle grinder On site/ })).toBeVisible();
  await capture(page, 'simulator', WINDOWS);

  await press('Carry it out');
  await push.hover();
  await expect(narration).toContainText('Tap the push');
  await capture(page, 'simulator-alert', [DESKTOP]);

  await flip('App in background');
  await flip('GPS noise');
  await press('Bring it back');
  await expect(push).toContainText('returned');
  await capture(page, 'simulator-background', [DESKTOP]);
});

test('the simulated phone’s own dialogs', async ({ page }) => {
  await page.goto('/');
  const closed = { prompt: null, settingsOpen: false, pickerOpen: false, shared: [] };
  const dialogs = {
    prompt: { prompt: 'location' },
    settings: { settingsOpen: true },
    picker: { pickerOpen: true },
    share: {
      shared: [{ name: 'Assets.csv', text: 'Name,Status\nAngle grinder,On site\nBand saw,Off site' }],
    },
  };
  for (const [name, state] of Object.entries(dialogs)) {
    await phoneIn(page).setState({ ...closed, ...state });
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(page, `simulator-${name}`, [{ width: 320, height: 640 }]);
  }
});
