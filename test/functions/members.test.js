import { isolatedBackend } from '../support/backends.js';
import { randomUUID } from 'node:crypto';
import { createCompany } from '../support/company.js';
import { countIn, dataOf } from '../support/database.js';
import { createJoinCode } from '../support/joining.js';

const NEEDS_AN_ADMIN = 'Organization needs an admin';
const backend = isolatedBackend();

let org, admin, addMember;
beforeEach(async () => {
  ({ org, admin, addMember } = await createCompany(backend));
});

const adminCount = () => countIn(org.members.where('role', '==', 'admin'));
const createCode = () => createJoinCode(admin, { maxUses: 9 });
const isRevoked = async (code) => (await dataOf(org.joinCodes.doc(code))).revoked;

test('a change of role applies to the next call, and a field that is left out stays', async () => {
  const { id: tagId } = await admin.call('saveTag', { name: 'Tools' });
  const sam = await addMember({ tagIds: [tagId] });
  await expect(sam.call('saveTag', { name: 'IT' })).rejects.toMatchObject({ code: 'permission-denied' });
  await admin.call('updateMember', { userId: sam.userId, role: 'manager' });
  await sam.call('saveTag', { name: 'IT' });
  expect(await dataOf(org.members.doc(sam.userId))).toMatchObject({ role: 'manager', tagIds: [tagId] });
});

test('the last admin is neither demoted nor removed, until there is another', async () => {
  const stepDown = () => admin.call('updateMember', { userId: admin.userId, role: 'staff', tagIds: [] });
  const manager = await addMember({ role: 'manager' });
  await expect(stepDown()).rejects.toThrow(NEEDS_AN_ADMIN);
  await expect(admin.call('removeMember', { userId: admin.userId })).rejects.toThrow(NEEDS_AN_ADMIN);
  await admin.call('updateMember', { userId: manager.userId, role: 'admin' });
  await stepDown();
  expect(await adminCount()).toBe(1);
});

test('an admin who has asked for deletion is nobody to hand over to', async () => {
  const { userId } = await addMember({ role: 'admin' });
  await org.deletionRequests.doc(userId).set({ userId, status: 'pending' });
  await expect(admin.call('updateMember', { userId: admin.userId, role: 'staff' })).rejects.toThrow(
    NEEDS_AN_ADMIN,
  );
});

test.each(['updateMember', 'removeMember'])(
  'two admins who call %s on each other leave one',
  async (name) => {
    const other = await addMember({ role: 'admin' });
    const results = await Promise.allSettled([
      admin.call(name, { userId: other.userId, role: 'staff' }),
      other.call(name, { userId: admin.userId, role: 'staff' }),
    ]);
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    expect(await adminCount()).toBe(1);
  },
);

test('removal ends calls and uploads at once', async () => {
  const sam = await addMember();
  const device = { deviceId: randomUUID(), platform: 'android' };
  const { brokerUser, secret } = await sam.call('registerDevice', device);
  await sam.call('savePushToken', { ...device, token: 'android:sam' });

  await admin.call('removeMember', { userId: sam.userId });
  await expect(sam.call('registerDevice', device)).rejects.toThrow('Ask your administrator for a join code');
  await expect(backend.call('checkInDevice', { brokerUser, secret })).rejects.toThrow('Device signed out');
  expect(await dataOf(org.devices.doc(device.deviceId))).toMatchObject({ revoked: true, pushToken: null });
});

test('removal revokes the codes that would let someone back in, and no others', async () => {
  const [theirs, another] = [await createCode(), await createCode()];
  const email = `${randomUUID()}@example.test`;
  await backend.call('joinWithCode', { code: theirs, name: 'Sam', email, password: 'a long password' });
  await admin.call('removeMember', { userId: (await backend.auth.getUserByEmail(email)).uid });
  expect([await isRevoked(theirs), await isRevoked(another)]).toEqual([true, false]);

  await admin.call('removeMember', { userId: (await addMember({ role: 'admin' })).userId });
  expect(await isRevoked(another)).toBe(true);
});

test('demoting an admin revokes the codes that they could read, and no other change does', async () => {
  const code = await createJoinCode(admin, { role: 'admin' });
  const { userId } = await addMember({ role: 'manager' });
  for (const role of ['staff', 'admin', 'admin']) await admin.call('updateMember', { userId, role });
  expect(await isRevoked(code)).toBe(false);
  await admin.call('updateMember', { userId, role: 'manager' });
  expect(await isRevoked(code)).toBe(true);
});

test('a revoked phone stays shut out when its owner leaves and comes back', async () => {
  const sam = await addMember();
  const lostPhone = { deviceId: randomUUID(), platform: 'ios' };
  await sam.call('registerDevice', lostPhone);
  await admin.call('revokeDevice', lostPhone);
  await admin.call('removeMember', { userId: sam.userId });

  const onNewPhone = await backend.signIn(sam);
  await onNewPhone('joinWithCode', { code: await createCode(), name: 'Sam' });
  await onNewPhone('registerDevice', { deviceId: randomUUID(), platform: 'ios' });
  await expect(sam.call('registerDevice', lostPhone)).rejects.toThrow('Device signed out');
});

test("a new time zone reaches the servers' catalogs, and a new name need not", async () => {
  await admin.call('saveOrganization', { name: ' Acme  Rentals ', timeZone: 'America/Chicago' });
  expect(await dataOf(org.doc)).toMatchObject({ name: 'Acme Rentals', catalogVersion: 0 });
  await admin.call('saveOrganization', { name: 'Acme Rentals', timeZone: 'Europe/Oslo' });
  expect(await dataOf(org.doc)).toMatchObject({ timeZone: 'Europe/Oslo', catalogVersion: 1 });
});
