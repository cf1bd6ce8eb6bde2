import { startSenders } from '../../../test/support/senders.js';
import { createTransport } from 'nodemailer';
import { createGatewaySender } from '../delivery/senders/gateway.js';
import { smtpOptions } from '../delivery/senders/smtp.js';
import { renderMail } from '../delivery/wording/mailLayout.js';

let local;
beforeEach(async () => {
  local = await startSenders();
});
afterEach(() => local.close());

describe('the mail sender', () => {
  const MAIL = { to: 'ana@example.test', subject: 'Hello', text: 'Hello' };

  test('sends nothing to a remote server that offers no TLS', async () => {
    const { mail } = local.services.settings;
    const asIfRemote = {
      ...smtpOptions({ ...mail, host: 'smtp.example.test' }),
      host: mail.host,
      pool: false,
    };
    const sending = createTransport(asIfRemote).sendMail({ ...MAIL, from: mail.fromAddress });

    await expect(sending).rejects.toMatchObject({ code: 'ETLS' });
    expect(local.mailServer.mails).toEqual([]);
  });

  test('starts no mail once its time is up', async () => {
    const sending = local.services.senders.mail.send(MAIL, { signal: AbortSignal.abort() });
    await expect(sending).rejects.toMatchObject({ name: 'AbortError' });
    expect(local.mailServer.mails).toEqual([]);
  });

  test.each([
    ['<b>Drill</b> & "bits"', '<b>Drill</b> & "bits"'],
    ['Säge 電動 🔧', 'Säge 電動 🔧'],
    ['Drill\r\nBcc: spy@example.test', 'Drill Bcc: spy@example.test'],
  ])('%j arrives as text', async (name, arrives) => {
    await local.services.senders.mail.send({ to: MAIL.to, ...renderMail({ subject: name, heading: name }) });

    expect(local.mailServer.mails).toMatchObject([{ to: MAIL.to, subject: arrives, text: `${arrives}\n` }]);
    expect(local.mailServer.mails[0].html).not.toContain('<b>');
  });

  test('a name that looks like an encoded word is not decoded', async () => {
    const mail = renderMail({ subject: '=?UTF-8?B?U2Fm?= left', heading: 'Left' });
    await local.services.senders.mail.send({ to: MAIL.to, ...mail });
    expect(local.mailServer.mails[0].subject).toContain('?UTF-8?B?U2Fm?= left');
  });
});

describe('the push sender', () => {
  const token = (platform, name) => `${platform}:0123456789:${name}:0123456789`;
  const push = (to) => ({
    id: 'n1',
    token: to,
    title: 'Left site',
    message: 'Drill left',
    data: { alertId: 'a' },
  });
  async function outcomes(tokens, sender = local.services.senders.push) {
    return (await sender.send(tokens.map(push))).map(({ outcome }) => outcome);
  }

  test("speaks the gateway's format for each platform", async () => {
    await outcomes(
      ['ios:abc', 'android:d:e'],
      createGatewaySender({ ...local.services.settings.push, token: 'key' }),
    );
    const requestFor = (to) => local.gateway.pushes.find((sent) => sent.token === to).request;

    expect(requestFor('ios:abc')).toMatchObject({
      authorization: 'Bearer key',
      notification: {
        tokens: ['abc'],
        platform: 1,
        topic: 'test.picket.app',
        priority: 'high',
        data: { body: { alertId: 'a' } },
      },
    });
    const android = requestFor('android:d:e').notification;
    expect(android).toMatchObject({ tokens: ['d:e'], platform: 2, data: { body: '{"alertId":"a"}' } });
    expect(android).not.toHaveProperty('topic');
  });

  test('splits more than 100 pushes', async () => {
    const tokens = Array.from({ length: 250 }, (_, i) => token('android', i));
    expect(await outcomes(tokens)).toEqual(tokens.map(() => 'sent'));
    expect(local.gateway.pushes).toHaveLength(250);
  });

  test('notices a platform that the gateway drops silently', async () => {
    local.gateway.faults.disabled.add('ios');
    expect(await outcomes(['android:a', 'ios:b', 'android:c'])).toEqual(['sent', 'failed', 'sent']);
  });

  test.each([false, true])('tells dead tokens from failures (tokens hidden: %s)', async (hidesTokens) => {
    const tokens = ['fine', 'gone', 'misfiled'].map((name) => token('ios', name));
    Object.assign(local.gateway.faults, { hidesTokens });
    local.gateway.faults.errors.set(tokens[1], 'Unregistered').set(tokens[2], 'BadDeviceToken');
    expect(await outcomes(tokens)).toEqual(['sent', 'dead', 'failed']);
  });

  test('calls no token dead when a hidden one could be either of two', async () => {
    const tokens = ['ios:aaaaaaaaaa-same-aaaaaaaaaa', 'ios:bbbbbbbbbb-same-bbbbbbbbbb'];
    local.gateway.faults.hidesTokens = true;
    local.gateway.faults.errors.set(tokens[0], 'Unregistered');
    expect(await outcomes(tokens)).toEqual(['failed', 'failed']);
  });
});
