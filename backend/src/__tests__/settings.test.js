import { readSettings } from '../config/settings.js';

const MAIL = { SMTP_HOST: 'smtp.example.test', MAIL_FROM: 'alerts@example.test' };
const gatewayAt = (url) => ({ PUSH_GATEWAY_URL: url, IOS_BUNDLE_ID: 'com.example.picket' });

test('with nothing set, both channels are left out', () => {
  expect(readSettings({ GCLOUD_PROJECT: 'acme', SMTP_HOST: ' ', SMTP_PASSWORD: 'none' })).toEqual({
    mail: null,
    push: null,
    openAppUrl: 'https://us-central1-acme.cloudfunctions.net/openApp',
  });
});

test('mail uses the submission port, and a pasted secret loses its line break', () => {
  const { mail } = readSettings({ ...MAIL, SMTP_USER: 'picket', SMTP_PASSWORD: 'p@ss/word\n' });
  expect(mail).toMatchObject({ host: 'smtp.example.test', port: 587, user: 'picket', password: 'p@ss/word' });
});

test.each(['https://push.example.test', 'https://push.example.test/', 'HTTPS://push.example.test/api/push'])(
  'the gateway may be written %s',
  (url) => expect(readSettings(gatewayAt(url)).push.url).toBe('https://push.example.test'),
);

test.each([
  [{ SMTP_HOST: 'smtp.example.test' }, 'MAIL_FROM: is needed when SMTP_HOST is set'],
  [{ ...MAIL, SMTP_HOST: 'smtp://example.test:25' }, 'SMTP_HOST: must be a host name alone'],
  [{ ...MAIL, SMTP_PORT: 'tls' }, 'SMTP_PORT: it must be a whole number'],
  [{ PUSH_GATEWAY_URL: 'https://push.example.test' }, 'IOS_BUNDLE_ID: is needed'],
  [gatewayAt('push.example.test'), 'PUSH_GATEWAY_URL: must be an address'],
  [gatewayAt('http://push.example.test'), 'PUSH_GATEWAY_URL: must start with https://'],
  [gatewayAt('http://127.0.0.1.example.test'), 'PUSH_GATEWAY_URL: must start with https://'],
  [gatewayAt('https://me:secret@push.example.test'), 'PUSH_GATEWAY_URL: must hold no login'],
])('%o is refused', (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});
