import { randomUUID } from 'node:crypto';
import { MINUTE_MS, openBeaconList } from '@picket/core';
import { revokeDevicesOf } from '../../backend/src/services/revocations.js';
import { isolatedBackend } from '../support/backends.js';
import { createCompany } from '../support/company.js';

const UUID = 'e2c56db5-dffb-48d2-b060-d0f5a71096e0';
const STALE = { code: 'unauthenticated', details: { reason: 'credentials-stale' } };
const SIGNED_OUT = { code: 'unauthenticated', message: 'Device signed out' };

const backend = isolatedBackend();

async function setUp() {
  const company = await createCompany(backend);
  const { org } = company;

  async function enrol(member, deviceId = randomUUID()) {
    const { credVersion, ...credentials } = await member.call('registerDevice', {
      deviceId,
      platform: 'ios',
    });
    return {
      deviceId,
      credVersion,
      credentials,
      upload: () => backend.call('reportSightings', { ...credentials, sentAt: Date.now(), sightings: [] }),
      checkIn: (health) => backend.call('checkInDevice', { ...credentials, ...health }),
      saveToken: (token) => member.call('savePushToken', { deviceId, token }),
      stored: async () => (await org.devices.doc(deviceId).get()).data(),
    };
  }

  const staff = await company.addMember();
  const tokensOf = async ({ userId }) => (await org.members.doc(userId).get()).get('pushTokens');
  return { ...company, staff, phone: await enrol(staff), enrol, tokensOf };
}

const newToken = () => `ios:${randomUUID()}`;

describe('credentials', () => {
  test('authorize an upload by themselves, and the secret is not stored', async () => {
    const { org, staff, phone } = await setUp();
    expect(await phone.upload()).toMatchObject({ accepted: 0 });
    const records = [await phone.stored(), (await org.deviceSecrets.doc(phone.deviceId).get()).data()];
    expect(records[0]).toMatchObject({
      userId: staff.userId,
      platform: 'ios',
      credVersion: 1,
      revoked: false,
    });
    expect(JSON.stringify(records)).not.toContain(phone.credentials.secret);
  });

  test('fail alike when the secret or the name is wrong', async () => {
    const { orgId, admin, phone, enrol } = await setUp();
    const { secret } = (await enrol(admin)).credentials;
    const names = ['', orgId, `${orgId}.missing`, `${orgId}.a/b`, `${phone.credentials.brokerUser}.more`];
    for (const wrong of [{ secret }, { secret: '' }, ...names.map((brokerUser) => ({ brokerUser }))]) {
      await expect(phone.checkIn(wrong)).rejects.toMatchObject(STALE);
    }
  });

  test('stop at rotation, and the next ones carry the rotated version', async () => {
    const { admin, staff, phone, enrol } = await setUp();
    await admin.call('rotateDevice', { deviceId: phone.deviceId });
    await expect(phone.upload()).rejects.toMatchObject(STALE);
    expect(await phone.stored()).toMatchObject({ credVersion: 2, awaitingCredentials: true });

    const renewed = await enrol(staff, phone.deviceId);
    expect(await renewed.stored()).toMatchObject({ credVersion: 2, awaitingCredentials: false });
    expect(await renewed.upload()).toMatchObject({ accepted: 0 });
    await expect(phone.upload()).rejects.toMatchObject(STALE);
  });

  test("are never issued for someone else's device, even a revoked one", async () => {
    const { admin, phone, enrol } = await setUp();
    await expect(enrol(admin, phone.deviceId)).rejects.toMatchObject({ code: 'permission-denied' });
    await admin.call('revokeDevice', { deviceId: phone.deviceId });
    await expect(enrol(admin, phone.deviceId)).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe('revoking', () => {
  test("ends one phone's uploads, pushes and sign-in, until the password is given again", async () => {
    const { admin, staff, phone, enrol, tokensOf } = await setUp();
    const tablet = await enrol({ call: await backend.signIn(staff) });
    const tabletToken = newToken();
    await phone.saveToken(newToken());
    await tablet.saveToken(tabletToken);

    await admin.call('revokeDevice', { deviceId: phone.deviceId });
    await expect(phone.upload()).rejects.toMatchObject(SIGNED_OUT);
    await expect(phone.checkIn()).rejects.toMatchObject(SIGNED_OUT);
    await expect(enrol(staff, phone.deviceId)).rejects.toMatchObject(SIGNED_OUT);
    await expect(enrol(staff)).rejects.toMatchObject(SIGNED_OUT);
    await expect(admin.call('rotateDevice', { deviceId: phone.deviceId })).rejects.toThrow('signed out');
    expect(await tokensOf(staff)).toEqual([tabletToken]);
    expect(await tablet.upload()).toMatchObject({ accepted: 0 });

    const again = await enrol({ call: await backend.signIn(staff) }, phone.deviceId);
    expect(await again.upload()).toMatchObject({ accepted: 0 });
  });

  test("reaches all of a user's devices after their membership is gone", async () => {
    const { org, admin, staff, phone, enrol } = await setUp();
    const [second, adminsPhone] = [await enrol(staff), await enrol(admin)];
    await org.members.doc(staff.userId).delete();
    await revokeDevicesOf(backend.context({ org }), staff.userId);
    await expect(phone.upload()).rejects.toMatchObject(SIGNED_OUT);
    await expect(second.upload()).rejects.toMatchObject(SIGNED_OUT);
    expect(await adminsPhone.upload()).toMatchObject({ accepted: 0 });
  });
});

describe('a push token', () => {
  test("replaces the device's earlier one", async () => {
    const { staff, phone, tokensOf } = await setUp();
    const token = newToken();
    for (const each of [newToken(), token, token]) await phone.saveToken(each);
    expect(await tokensOf(staff)).toEqual([token]);
    await phone.saveToken(null);
    expect(await tokensOf(staff)).toEqual([]);
  });

  test('is saved for each of a crew that enrols at once', async () => {
    const { addMember, enrol, tokensOf } = await setUp();
    const crew = await Promise.all(Array.from({ length: 40 }, () => addMember()));
    const tokens = crew.map(newToken);
    await Promise.all(crew.map(async (member, i) => (await enrol(member)).saveToken(tokens[i])));
    expect((await Promise.all(crew.map(tokensOf))).flat()).toEqual(tokens);
  });

  test('that a phone wrote without the server ends when the phone is revoked', async () => {
    const { org, admin, staff, phone, tokensOf } = await setUp();
    await org.members.doc(staff.userId).update({ pushTokens: [newToken()] });
    await admin.call('revokeDevice', { deviceId: phone.deviceId });
    expect(await tokensOf(staff)).toEqual([]);
  });

  test('follows a shared phone to its next user, and a late goodbye does not take it back', async () => {
    const [first, second] = [await setUp(), await setUp()];
    const token = newToken();
    await first.phone.saveToken(token);
    await second.phone.saveToken(token);
    expect(await first.tokensOf(first.staff)).toEqual([]);

    await backend.call('signOutDevice', first.phone.credentials);
    expect(await second.tokensOf(second.staff)).toEqual([token]);
  });

  test('goes at sign-out, even when the credentials were rotated meanwhile', async () => {
    const { admin, staff, phone, tokensOf } = await setUp();
    await phone.saveToken(newToken());
    await admin.call('rotateDevice', { deviceId: phone.deviceId });
    await backend.call('signOutDevice', phone.credentials);
    expect(await tokensOf(staff)).toEqual([]);
    await expect(phone.saveToken(newToken())).rejects.toMatchObject(SIGNED_OUT);
  });
});

describe('checking in', () => {
  test('gives staff every linked beacon without names, and only when the list has changed', async () => {
    const { admin, phone } = await setUp();
    const { catalogVersion } = await phone.checkIn();
    expect(await phone.checkIn({ catalogVersion })).toEqual({ catalogVersion, beacons: null });

    const asset = { name: 'Server rack', beaconUuid: UUID, beaconMajor: 65_535, beaconMinor: 0 };
    const { id } = await admin.call('saveAsset', asset);
    const answer = await phone.checkIn({ catalogVersion });
    expect(openBeaconList(answer.beacons).has({ uuid: UUID, major: 65_535, minor: 0 })).toBe(true);
    expect(JSON.stringify(answer)).not.toMatch(new RegExp(`${id}|Server`));
  });

  test("records the phone's health, and never moves the last scan back", async () => {
    const { phone } = await setUp();
    backend.now = Date.now();
    await phone.checkIn({ hindrance: 'bluetooth_off', scannedAgoMs: 10 * MINUTE_MS, appVersion: '1.1.0' });
    await phone.checkIn({ scannedAgoMs: 20 * MINUTE_MS });
    const device = await phone.stored();
    expect(device).toMatchObject({ hindrance: 'bluetooth_off', appVersion: '1.1.0' });
    expect(device.lastScanAt.toMillis()).toBe(backend.now - 10 * MINUTE_MS);

    await phone.checkIn({ hindrance: null });
    expect((await phone.stored()).hindrance).toBeNull();
  });
});
