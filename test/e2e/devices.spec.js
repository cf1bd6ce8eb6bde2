import { button, expect, openAs, openSetting, shown, signIn, signOut, test } from '../support/browser.js';
import { phoneIn } from '../support/phone.js';
import { deviceCard } from '../support/scanning.js';
import { beaconOf, createYards, east, inWords } from '../support/tracking.js';

/** A second admin, signed in, whose phone has reported a drill on site. */
async function setUp(page, backend) {
  const yards = await createYards(backend);
  const [drill, dana] = await Promise.all([
    yards.addAsset({ name: 'Drill' }),
    yards.addMember({ role: 'admin', name: 'Dana' }),
  ]);
  await openAs(page, dana, { position: east(0), beacons: [beaconOf(drill)] });
  await expect.poll(async () => (await drill.read()).status).toBe('on_site');

  const phone = phoneIn(page);
  const storedDevice = async () =>
    (await yards.org.devices.where('userId', '==', dana.userId).get()).docs[0].data();
  const pushTokens = async () => (await yards.org.members.doc(dana.userId).get()).get('pushTokens');
  const { id: deviceId } = await storedDevice();
  const credentials = JSON.parse((await phone.read('secrets'))[`picket.device.${deviceId}`]).value;
  const uploadAsBefore = () =>
    backend.call('reportSightings', { ...credentials, sentAt: Date.now(), sightings: [] });
  await expect.poll(pushTokens).toEqual([await phone.read('pushToken')]);
  return { ...yards, dana, phone, deviceId, storedDevice, pushTokens, uploadAsBefore };
}

const appStorage = (page) =>
  page.evaluate(() =>
    JSON.stringify(Object.entries(localStorage).filter(([key]) => key.startsWith('picket:'))),
  );

test('Acceptance check 8: after a rotation the old credentials fail and the device reconnects', async ({
  page,
  backend,
}) => {
  const { dana, phone, uploadAsBefore, alerts } = await setUp(page, backend);
  await openSetting(page, 'Devices');
  const card = deviceCard(page, dana);
  await expect(card).toContainText('Last scan just now');
  expect(await uploadAsBefore()).toMatchObject({ accepted: 0 });

  await button(card, 'Rotate credentials').click();
  await expect(card).toContainText('Credentials v2');
  await expect(uploadAsBefore()).rejects.toMatchObject({ code: 'unauthenticated' });

  await phone.moveTo(east(900));
  await expect.poll(async () => inWords(await alerts())).toEqual(['left A']);
  await expect(card.getByText(/Credentials v2$/)).toBeVisible();
});

test('a revoked device shows "Device signed out", holds no data, and works again after the password', async ({
  page,
  backend,
}) => {
  const { admin, dana, phone, deviceId, storedDevice, pushTokens, uploadAsBefore } = await setUp(
    page,
    backend,
  );
  await expect.poll(() => appStorage(page)).toContain('Drill');

  await admin.call('revokeDevice', { deviceId });
  await expect(shown(page, 'Device signed out')).toBeVisible();
  await expect(uploadAsBefore()).rejects.toThrow('Device signed out');
  expect([await pushTokens(), await phone.read('pace')]).toEqual([[], null]);

  await page.reload();
  await expect(shown(page, 'Device signed out')).toBeVisible();
  expect(await appStorage(page)).not.toMatch(new RegExp(`Drill|${dana.userId}|${deviceId}`));

  await signIn(page, dana);
  await expect(shown(page, 'Drill')).toBeVisible();
  await expect.poll(storedDevice).toMatchObject({ id: deviceId, revoked: false });
  await expect.poll(pushTokens).toHaveLength(1);
});

test('signing out offline stops scanning, and the push token goes at the next connection', async ({
  page,
  backend,
}) => {
  const { phone, pushTokens, uploadAsBefore } = await setUp(page, backend);
  await phone.setState({ airplane: true });
  await signOut(page);
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await phone.read('pace')).toBeNull();

  await phone.setState({ airplane: false });
  await expect.poll(pushTokens).toEqual([]);
  await expect(uploadAsBefore()).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(shown(page, 'Device signed out')).toBeHidden();
});
