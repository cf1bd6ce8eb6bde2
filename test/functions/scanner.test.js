import '../../dev/localEnvironment.js';
import { SCAN_WINDOW_MS } from '@picket/core';
import { unpackSightings } from '../../backend/src/db/scans.js';
import { liveBackend } from '../support/backends.js';
import { startHeadlessPhone } from '../support/headlessPhone.js';
import { beaconOf, createYards, east, inWords } from '../support/tracking.js';

const backend = liveBackend();

/** A staff member's phone, signed in and in a pocket. */
async function setUp() {
  const yards = await createYards(backend);
  const [drill, staff] = await Promise.all([yards.addAsset(), yards.addMember()]);
  const app = await startHeadlessPhone({ foreground: false, position: east(0) });
  const deviceId = await app.signIn(staff, yards.orgId);
  const storedDevice = async () => (await yards.org.devices.doc(deviceId).get()).data();
  return { ...yards, drill, staff, app, deviceId, storedDevice };
}

test.concurrent(
  'a background run from a cold start, with no screen, sign-in or network, is uploaded later',
  async () => {
    const { app, drill, alerts } = await setUp();
    await drill.see(0, Date.now());

    const beacons = [beaconOf(drill)];
    const offline = await app.restart({ signedIn: false, airplane: true, position: east(900), beacons });
    await offline.phone.wake();
    expect(offline.scanner.store.getState().queued).toBeGreaterThan(0);
    expect(await alerts()).toEqual([]);

    const online = await offline.restart({ airplane: false, beacons: [] });
    await online.drained();
    await online.close();
    expect(inWords(await alerts())).toEqual(['left A']);
  },
);

test.concurrent('a backlog gathered before a rotation arrives whole under the new credentials', async () => {
  const { app, admin, drill, deviceId, storedDevice, org, alerts } = await setUp();
  const backlog = Array.from({ length: 600 }, (_, scan) =>
    drill.sighting(scan < 550 ? 0 : 900, Date.now() - (600 - scan) * SCAN_WINDOW_MS),
  );
  await admin.call('rotateDevice', { deviceId });

  const restarted = await app.restart({ backlog });
  await restarted.drained();
  await restarted.close();
  const scans = (await org.scans.get()).docs.flatMap((scan) =>
    unpackSightings(scan.get('sightings')[drill.id]),
  );
  expect(scans.map(({ id }) => id).sort()).toEqual(backlog.map(({ id }) => id).sort());
  expect(inWords(await alerts())).toEqual(['left A']);
  expect(await storedDevice()).toMatchObject({ credVersion: 2, awaitingCredentials: false });
});

test.concurrent(
  "a queue left by an offline sign-out is sent as its own user's, not the next one's",
  async () => {
    const { app, drill, deviceId, storedDevice, org, orgId, addMember } = await setUp();
    const shared = await app.restart({ airplane: true, backlog: [drill.sighting(0, Date.now())] });
    await shared.signOut();

    const signingIn = shared.signIn(await addMember(), orgId);
    await shared.until((state) => state.deviceId);
    expect(await storedDevice()).toMatchObject({ revoked: false });
    shared.phone.setState({ airplane: false });
    const nextDeviceId = await signingIn;
    await shared.scanner.contactServer();
    await shared.close();

    expect(nextDeviceId).not.toBe(deviceId);
    expect((await org.scans.get()).docs.map((scan) => scan.get('deviceId'))).toEqual([deviceId]);
    expect(await storedDevice()).toMatchObject({ revoked: true });
    expect(Object.keys(shared.phone.getState().secrets).join()).not.toContain(deviceId);
  },
);
