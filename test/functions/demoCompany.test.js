import { isolatedBackend } from '../support/backends.js';
import { canSee, countByStatus } from '@picket/core';
import { FIRST_TO_CARRY } from '../../dev/demo/company.js';
import { playLastDay } from '../../dev/demo/history.js';
import { setUpCompany } from '../../dev/demo/setUp.js';
import { recordsOf } from '../support/database.js';

let company;
let beacons;

beforeAll(async () => {
  company = await setUpCompany(isolatedBackend().context(), 'example.test');
  beacons = await playLastDay(company);
});

test('its sixty assets show every status, and one is missing', async () => {
  const assets = await recordsOf(company.org.assets);
  const asPhonesSeeThem = assets.map((asset) => ({
    ...asset,
    lastSeenAt: asset.lastSeenAt?.toMillis() ?? null,
  }));
  expect(countByStatus(asPhonesSeeThem, Date.now())).toMatchObject({ on_site: 54, off_site: 3, unknown: 3 });
  expect(assets.filter(({ missingSince }) => missingSince).map(({ name }) => name)).toEqual([
    'Demolition hammer',
  ]);
});

test('its last day raises the alerts of its moves and no others', async () => {
  const alerts = await recordsOf(company.org.alerts, 'createdAt', 'type', 'assetName');
  expect(alerts.map(({ assetName, type, siteName }) => `${assetName} ${type} ${siteName}`)).toEqual([
    'Pipe inspection camera left North Yard',
    'Pipe inspection camera returned North Yard',
    'Demolition hammer left Riverside Lofts',
    'Concrete vibrator left North Yard',
    'Plate compactor left North Yard',
    'Power trowel left North Yard',
    'Concrete vibrator returned Riverside Lofts',
    'Plate compactor returned Riverside Lofts',
    'Power trowel returned Riverside Lofts',
    'Laser level left Linden School',
    'Laser level returned Linden School',
    'Cable locator left North Yard',
    'Total station left North Yard',
    'GNSS rover left Riverside Lofts',
  ]);
  expect(alerts.filter(({ ackAt }) => !ackAt)).toEqual([alerts.at(-1)]);
});

test('every login may see the asset that is carried first', async () => {
  const asset = (await recordsOf(company.org.assets)).find(({ name }) => name === FIRST_TO_CARRY);
  const { admin, manager, staff } = company.people;
  expect([admin, manager, staff].map((person) => canSee(person, asset))).toEqual([true, true, true]);
});

test('a colleague’s phone outlives a rotation, and not a revocation', async () => {
  const { admin, luis } = company.people;
  const itsDevice = async () =>
    (await recordsOf(company.org.devices.where('model', '==', 'Galaxy XCover7')))[0];
  const { id: deviceId } = await itsDevice();
  const report = () => luis.report(beacons.slice(0, 1), Date.now());

  await admin.call('rotateDevice', { deviceId });
  await report();
  expect(await itsDevice()).toMatchObject({ credVersion: 2, awaitingCredentials: false });

  await admin.call('revokeDevice', { deviceId });
  await expect(report()).rejects.toThrow('Device signed out');
});
