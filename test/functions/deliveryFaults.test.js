import { startDeliveryRig } from '../support/delivery.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@picket/core';
import { triggers } from '../../backend/src/triggers/index.js';
import { raiseAlerts } from '../support/alerts.js';

const ONCE_EACH = { pushes: [1, 1, 1], mails: [1, 1, 1] };

let rig;
afterEach(() => rig.close());

async function withOneAlert(options) {
  rig = await startDeliveryRig(options);
  const { ids } = await raiseAlerts(rig, [{ tagIds: ['tools'] }]);
  return () => rig.alert(ids[0]);
}

/** How many notices the admin, the manager and the staff member have had. */
function received() {
  const everyone = [rig.admin, rig.manager, rig.staff];
  return {
    pushes: everyone.map((member) => rig.pushesTo(member).length),
    mails: everyone.map((member) => rig.mailsTo(member).length),
  };
}

function stored(ref, isReady) {
  return new Promise((resolve, reject) => {
    const stop = ref.onSnapshot((snapshot) => {
      if (!isReady(snapshot.data())) return;
      stop();
      resolve();
    }, reject);
  });
}

test('a trigger that fires twice, beside the schedule and again afterwards, sends once', async () => {
  await withOneAlert();
  const [entry] = await rig.outbox();
  const fire = () => triggers.deliverNotice.run(rig.backend.context(), entry);
  await Promise.all([fire(), fire(), rig.deliver()]);
  await fire();

  expect(received()).toEqual(ONCE_EACH);
  expect(rig.backend.logs.filter(({ level }) => level !== 'info')).toEqual([]);
});

test('with the mail server down the push goes out, and the mail follows after recovery', async () => {
  const alert = await withOneAlert();
  rig.mailServer.faults.down = true;
  await rig.deliver();
  expect(received()).toEqual({ pushes: [1, 1, 1], mails: [0, 0, 0] });
  expect(await alert()).toMatchObject({
    pushSent: true,
    emailSent: false,
    delivery: { email: { state: 'retrying', missed: 3 } },
  });

  rig.mailServer.faults.down = false;
  await rig.deliver(10 * MINUTE_MS);
  expect(received()).toEqual(ONCE_EACH);
  expect(rig.mailsTo(rig.admin)[0].text).toContain('This notice is late');
  expect((await alert()).emailSent).toBe(true);
});

test('with the gateway failing the mail goes out, and the push follows with its date', async () => {
  const alert = await withOneAlert();
  rig.gateway.faults.down = true;
  await rig.deliver();
  expect(await alert()).toMatchObject({ pushSent: false, emailSent: true });

  rig.gateway.faults.down = false;
  await rig.deliver(10 * MINUTE_MS);
  expect(received()).toEqual(ONCE_EACH);
  expect(rig.pushesTo(rig.admin)[0].message).toBe('Hammer drill left North Yard on 11 January, 21:30 CST.');
  expect((await alert()).pushSent).toBe(true);
});

test('a refused address and a failing token are retried alone, and never stored or logged', async () => {
  const alert = await withOneAlert();
  rig.mailServer.faults.refused.add(rig.manager.email);
  rig.gateway.faults.errors.set(rig.staff.token, 'Internal error encountered');
  await rig.deliver();
  const newcomer = await rig.addMember({ role: 'manager' });
  await rig.deliver(MINUTE_MS);
  expect(received()).toEqual({ pushes: [1, 1, 0], mails: [1, 0, 1] });
  expect((await alert()).delivery.email).toMatchObject({ state: 'retrying', reached: 2, missed: 1 });
  const traces = JSON.stringify([rig.backend.logs, (await rig.outbox())[0].data()]);
  for (const personal of [rig.manager.email, rig.manager.userId, rig.staff.userId]) {
    expect(traces).not.toContain(personal);
  }

  rig.mailServer.faults.refused.clear();
  rig.gateway.faults.errors.clear();
  await rig.deliver(MINUTE_MS);
  expect(received()).toEqual(ONCE_EACH);
  expect(rig.mailsTo(newcomer)).toEqual([]);
  expect(await alert()).toMatchObject({ pushSent: true, emailSent: true });
});

test('a hanging mail server delays no push, and a delivery stopped halfway resumes with the rest', async () => {
  const alert = await withOneAlert();
  const [entry] = await rig.outbox();
  const { senders } = rig.backend.context();
  const hangsAfterAdmin = {
    send: (mail) => (mail.to === rig.admin.email ? senders.mail.send(mail) : new Promise(() => {})),
  };
  triggers.deliverNotice.run(rig.backend.context({ senders: { ...senders, mail: hangsAfterAdmin } }), entry);
  await stored(entry.ref, ({ progress }) => progress.push?.finished && progress.email.served.length === 1);
  expect(await alert()).toMatchObject({ pushSent: true, emailSent: false });

  await rig.deliver(MINUTE_MS);
  expect(received()).toEqual({ pushes: [1, 1, 1], mails: [1, 0, 0] });
  await rig.deliver(MINUTE_MS);
  expect(received()).toEqual(ONCE_EACH);
  expect((await alert()).delivery.email).toMatchObject({ state: 'sent', reached: 3 });
});

test('someone who loses the tag during an outage gets nothing after it', async () => {
  await withOneAlert();
  rig.mailServer.faults.down = true;
  await rig.deliver();
  await rig.staff.ref.update({ tagIds: [] });
  rig.mailServer.faults.down = false;
  await rig.deliver(MINUTE_MS);

  expect(received().mails).toEqual([1, 1, 0]);
  expect(await rig.outbox()).toEqual([]);
});

test('retries back off, and end after 24 hours without claiming success', async () => {
  const alert = await withOneAlert();
  rig.gateway.faults.down = true;
  const waits = [0];
  while (waits.length <= 7) {
    await rig.deliver(waits.at(-1) * SECOND_MS);
    const [entry] = await rig.outbox();
    waits.push((entry.get('dueAt').toMillis() - rig.backend.now) / SECOND_MS);
  }
  expect(waits).toEqual([0, 30, 60, 120, 240, 480, 900, 900]);

  await rig.deliver(DAY_MS);
  expect(await rig.outbox()).toEqual([]);
  expect(await alert()).toMatchObject({
    pushSent: false,
    delivery: { push: { state: 'failed', missed: 3 } },
  });
});

test('dead tokens are removed, and a push that reached nobody is not marked sent', async () => {
  const alert = await withOneAlert();
  rig.gateway.faults.errors.set(rig.admin.token, 'Unregistered');
  rig.gateway.faults.errors.set(rig.manager.token, 'Requested entity was not found.');
  await rig.staff.ref.update({ pushTokens: [] });
  await rig.deliver();

  for (const { ref } of [rig.admin, rig.manager]) expect((await ref.get()).get('pushTokens')).toEqual([]);
  expect(await alert()).toMatchObject({
    pushSent: false,
    delivery: { push: { state: 'nobody', people: 3 } },
  });
  expect(await rig.outbox()).toEqual([]);
});

test('a channel that is not configured is reported and never marked sent', async () => {
  const alert = await withOneAlert({ without: 'push' });
  await rig.deliver();

  expect(await alert()).toMatchObject({
    pushSent: false,
    emailSent: true,
    delivery: { push: { state: 'not_configured' } },
  });
  expect(await rig.admin.call('getDeliveryChannels')).toEqual({ push: false, email: true });
});
