import './ownPorts.js';
import { execa } from 'execa';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { localSenderEnvironment } from '../../dev/functions/connect.js';
import { ports } from '../../dev/localEnvironment.js';
import { HOST } from '../../dev/ports.js';
import { startMailServer } from '../../dev/servers/mailServer.js';
import { startPushGateway } from '../../dev/servers/pushGateway.js';
import { startEmulators } from '../../dev/stack/emulators.js';
import { ROOT } from '../../dev/stack/processes.js';
import { callFunction, idTokenFor } from '../support/http.js';

const ADMIN = { email: 'owner@example.test', password: randomUUID() };
const YARD = { lat: 41.8517, lng: -87.6549 };
const ROAD = { lat: 41.8731, lng: -87.6549 };
const BEACON = { beaconUuid: randomUUID(), beaconMajor: 0, beaconMinor: 65_535 };
// The CLI takes functions only from inside the project, so a link leads it out.
const LINK = 'backend/dist/installed';

const lines = (values) =>
  Object.entries(values)
    .map(([name, value]) => `${name}=${value}\n`)
    .join('');

function firstArrival() {
  const arrival = {};
  arrival.promise = new Promise((resolve) => (arrival.note = resolve));
  return arrival;
}

const [mail, push] = [firstArrival(), firstArrival()];
const cleanUps = [];

beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'picket-functions-'));
  const mailServer = await startMailServer({ onMail: mail.note });
  const gateway = await startPushGateway({ onPush: push.note });
  cleanUps.push(() => rm(folder, { recursive: true }), mailServer.close, gateway.close);

  await execa({ cwd: ROOT })`npm run build:backend`;
  // A developer's real settings stay behind.
  await cp(join(ROOT, 'backend/dist'), folder, {
    recursive: true,
    filter: (path) => !basename(path).startsWith('.env'),
  });
  await execa({ cwd: folder })`npm install --prefer-offline --no-audit --no-fund`;

  const settings = localSenderEnvironment({ smtp: mailServer.port, pushGateway: gateway.port });
  await writeFile(
    join(folder, '.env.local'),
    lines({ ...settings, WARM_INSTANCES: 0, FUNCTIONS_REGION: 'us-central1' }),
  );
  await writeFile(
    join(folder, '.secret.local'),
    lines({ SMTP_PASSWORD: 'none', PUSH_GATEWAY_TOKEN: 'none' }),
  );
  await symlink(folder, join(ROOT, LINK));

  const emulators = startEmulators({ functionsSource: LINK });
  cleanUps.push(() => rm(join(ROOT, LINK)), emulators.stop);
  await emulators.ready;
}, 400_000);

afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

async function foundOrganization() {
  const tool = await execa({
    cwd: ROOT,
  })`node backend/bin/create-organization.js --name Acme --admin-name Owner --admin-email ${ADMIN.email} --json`;
  const oobCode = new URL(JSON.parse(tool.stdout).setPasswordLink).searchParams.get('oobCode');
  await fetch(
    `http://${HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:resetPassword?key=local`,
    {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ oobCode, newPassword: ADMIN.password }),
    },
  );
  const idToken = await idTokenFor(ADMIN);
  return (name, data) => callFunction(name, data, idToken);
}

test('the built functions, installed on their own, take a sighting to a push and a mail', async () => {
  const call = await foundOrganization();
  const deviceId = randomUUID();
  const [{ brokerUser, secret }] = await Promise.all([
    call('registerDevice', { deviceId, platform: 'android' }),
    call('saveSite', { name: 'North Yard', shape: 'circle', center: YARD, radiusM: 100 }),
    call('saveAsset', { name: 'Drill', ...BEACON }),
  ]);
  await call('savePushToken', { deviceId, token: 'android:owners-phone' });

  const now = Date.now();
  const sightings = [YARD, ROAD].map((point, step) => ({
    id: randomUUID(),
    ...BEACON,
    ...point,
    accuracyM: 8,
    rssi: -60,
    seenAt: now - (1 - step) * 240_000,
  }));
  expect(await callFunction('reportSightings', { brokerUser, secret, sentAt: now, sightings })).toMatchObject(
    { accepted: 2, rejected: [] },
  );

  expect(await push.promise).toMatchObject({
    token: 'android:owners-phone',
    message: expect.stringContaining('Drill left North Yard'),
  });
  expect(await mail.promise).toMatchObject({
    to: ADMIN.email,
    subject: expect.stringContaining('Drill left North Yard'),
  });

  const log = await readFile(join(ROOT, `emulators-${ports.hub}.log`), 'utf8');
  expect(log).toContain('reportSightings');
  for (const kept of [secret, ADMIN.email, 'owners-phone', String(ROAD.lat)]) expect(log).not.toContain(kept);
});
