import { EVENING, startDeliveryRig } from '../support/delivery.js';
import { MINUTE_MS } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { raiseAlerts, remindOf } from '../support/alerts.js';

const TOOL = { tagIds: ['tools'] };

let rig;
beforeEach(async () => {
  rig = await startDeliveryRig();
});
afterEach(() => rig.close());

test('everyone who may see an alert gets one push and one mail, and the alert says so', async () => {
  const { ids } = await raiseAlerts(rig, [TOOL]);
  expect(await rig.alert(ids[0])).toMatchObject({ pushSent: false, emailSent: false });
  await rig.deliver();

  for (const member of [rig.admin, rig.manager, rig.staff]) {
    expect(rig.pushesTo(member)).toMatchObject([
      { message: 'Hammer drill left North Yard at 21:30 CST.', data: { alertId: ids[0] } },
    ]);
    expect(rig.mailsTo(member)).toMatchObject([
      { subject: 'Hammer drill left North Yard (11 January, 21:30 CST)' },
    ]);
  }
  const sent = { state: 'sent', people: 3, reached: 3, missed: 0 };
  expect(await rig.alert(ids[0])).toMatchObject({
    pushSent: true,
    emailSent: true,
    delivery: { push: sent, email: sent },
  });
  expect(await rig.outbox()).toEqual([]);
  expect(JSON.stringify(rig.mailsTo(rig.staff))).not.toContain(rig.admin.email);
});

test('forty tools in a van are one notice each, naming only what that person may see', async () => {
  const laptops = Array.from({ length: 39 }, (_, i) => ({ assetName: `Laptop ${i}`, tagIds: ['it'] }));
  const outsider = await rig.addMember({ tagIds: ['vehicles'] });
  const { ids, groupId } = await raiseAlerts(rig, [TOOL, ...laptops]);
  await rig.deliver();

  expect(rig.pushesTo(rig.admin)).toMatchObject([
    {
      message: '40 assets left North Yard at 21:30 CST. Hammer drill, Laptop 0 and 38 more.',
      data: { groupId },
    },
  ]);
  expect(rig.mailsTo(rig.admin)).toMatchObject([{ text: expect.stringContaining('Laptop 38') }]);
  expect(rig.pushesTo(rig.staff)).toMatchObject([{ data: { alertId: ids[0] } }]);
  expect(rig.mailsTo(rig.staff)).toHaveLength(1);
  expect(JSON.stringify([rig.mailsTo(rig.staff), rig.pushesTo(rig.staff)])).not.toContain('Laptop');
  expect(rig.mailsTo(outsider)).toEqual([]);
  expect((await rig.alert(ids[1])).delivery.email).toMatchObject({ people: 2, reached: 2 });
});

test('a site with email off sends only the push, but a found asset is always mailed', async () => {
  await rig.org.sites.doc('north-yard').set({ emailEnabled: false });
  const { ids } = await raiseAlerts(rig, [{}, { assetName: 'Saw', type: 'found' }]);
  await rig.deliver();

  expect(rig.pushesTo(rig.admin)[0].message).toContain('Hammer drill');
  expect(rig.mailsTo(rig.admin)).toMatchObject([
    { subject: expect.stringMatching(/^Saw was found at North Yard/) },
  ]);
  expect(await rig.alert(ids[0])).toMatchObject({
    pushSent: true,
    emailSent: false,
    delivery: { email: { state: 'off' } },
  });
});

test('visibility is decided when sending', async () => {
  const retagged = await rig.addMember({ tagIds: ['plant'] });
  await raiseAlerts(rig, [{ assetId: 'drill', ...TOOL }, { tagIds: ['plant'] }]);
  await Promise.all([
    rig.manager.ref.delete(),
    rig.org.members.doc(retagged.userId).update({ tagIds: [] }),
    rig.org.assets.doc('drill').set({ tagIds: ['it'] }),
  ]);
  await rig.deliver();

  expect(rig.mailServer.mails.map(({ to }) => to)).toEqual([rig.admin.email]);
  expect(rig.gateway.pushes.map(({ token }) => token)).toEqual([rig.admin.token]);
});

test("a phone that two members list gets only its current user's alerts", async () => {
  const { admin, staff } = rig;
  await Promise.all([
    admin.ref.update({ pushTokens: [staff.token] }),
    rig.org.devices.add({ userId: admin.userId, pushToken: staff.token, authTime: 1 }),
    rig.org.devices.add({ userId: staff.userId, pushToken: staff.token, authTime: 2 }),
  ]);
  const { ids } = await raiseAlerts(rig, [TOOL, { assetName: 'Safe' }]);
  await rig.deliver();

  expect(rig.pushesTo(staff)).toMatchObject([{ data: { alertId: ids[0] } }]);
});

test('a reminder opens the earlier alert, shows on it and tells of the latest position', async () => {
  const { ids } = await raiseAlerts(rig, [{ assetId: 'drill' }]);
  await rig.deliver();
  const lastSeenAt = Timestamp.fromMillis(EVENING + 14 * MINUTE_MS);
  await rig.org.assets
    .doc('drill')
    .set({ tagIds: [], lastLat: 42.5, lastLng: -88.25, lastAccuracyM: 5, lastSeenAt });
  rig.backend.now += 15 * MINUTE_MS;
  await remindOf(rig, ids);
  await rig.deliver();

  expect(rig.pushesTo(rig.admin)[1]).toMatchObject({
    message: 'Hammer drill is still out of North Yard, as of 11 January, 21:45 CST.',
    data: { alertId: ids[0] },
  });
  expect(rig.mailsTo(rig.admin)[1].text).toContain('Last position: 42.50000, -88.25000');
  const alert = await rig.alert(ids[0]);
  expect(alert.remindedAt.toMillis()).toBe(rig.backend.now);
  expect(alert.reminderDelivery.push.state).toBe('sent');
  expect((await rig.org.alerts.get()).size).toBe(1);
});

describe('acknowledging', () => {
  test('when two people tap, the first stands', async () => {
    const { ids: alertIds } = await raiseAlerts(rig, [TOOL, TOOL]);
    const people = [rig.staff, rig.manager];
    const answers = await Promise.all(people.map(({ call }) => call('acknowledgeAlerts', { alertIds })));
    expect(answers.map(({ acknowledged }) => acknowledged).sort()).toEqual([0, 2]);

    rig.backend.now += MINUTE_MS;
    expect(await rig.admin.call('acknowledgeAlerts', { alertIds })).toEqual({ acknowledged: 0 });
    const first = people[answers.findIndex(({ acknowledged }) => acknowledged > 0)];
    const { ackBy, ackByName, ackAt } = await rig.alert(alertIds[1]);
    expect([ackBy, ackByName, ackAt.toMillis()]).toEqual([first.userId, first.name, EVENING]);
  });

  test('staff acknowledge only what they may see', async () => {
    const { ids } = await raiseAlerts(rig, [TOOL, { tagIds: ['it'] }]);
    const acknowledge = (alertIds) => rig.staff.call('acknowledgeAlerts', { alertIds });

    await expect(acknowledge([ids[1]])).rejects.toMatchObject({ code: 'not-found' });
    await expect(acknowledge([])).rejects.toMatchObject({ message: 'Choose at least one alert' });
    await expect(acknowledge(Array(501).fill(ids[0]))).rejects.toMatchObject({
      message: 'At most 500 alerts',
    });
    expect(await acknowledge([...ids, 'no-such-alert'])).toEqual({ acknowledged: 1 });
    expect((await rig.alert(ids[1])).ackAt).toBeNull();
  });
});
