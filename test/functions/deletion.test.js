import { createYards, enrolPhone, minute, MORNING } from '../support/tracking.js';
import { DAY_MS, HOUR_MS } from '@picket/core';
import { createCompany } from '../support/company.js';
import { countIn, everyDocument, failCommitsFrom, pathsHolding } from '../support/database.js';
import { createJoinCode } from '../support/joining.js';

const TOKEN = 'android:zelda-phone';

let yards, backend, org, admin, zelda, deviceId, drill;

// Zelda leaves every trace that a member can: an asset, a phone, a token, sightings and an acknowledgement.
beforeEach(async () => {
  yards = await createYards();
  ({ backend, org, admin } = yards);
  zelda = await yards.addMember({ role: 'admin', name: 'Zelda Quimby' });
  const phone = await enrolPhone(backend, zelda);
  ({ deviceId } = phone);
  drill = await yards.addAsset();
  await zelda.call('savePushToken', { deviceId, token: TOKEN });
  await zelda.call('markMissing', { assetIds: [(await zelda.call('saveAsset', { name: 'Saw' })).id] });
  await createJoinCode(zelda);
  await phone.report([drill.sighting(0, minute(-2)), drill.sighting(900, minute(-1))]);
  await zelda.call('acknowledgeAlerts', { alertIds: [(await yards.alerts())[0].id] });
});

const fileRequest = ({ userId }, where = org) =>
  where.deletionRequests
    .doc(userId)
    .set({ id: userId, userId, orgId: where.id, requestedAt: new Date(MORNING), status: 'pending' });
const runAfter = (delayMs) => yards.runSchedule('carryOutDeletions', MORNING + delayMs);
const hasAccount = async ({ userId }) => (await backend.auth.getUsers([{ uid: userId }])).users.length === 1;

async function tracesOfZelda() {
  const documents = await everyDocument(backend.db);
  return [zelda.userId, 'Zelda', zelda.email, deviceId, TOKEN].flatMap((text) =>
    pathsHolding(documents, text),
  );
}

describe("a member's request", () => {
  test('waits a day, then leaves nothing of them in the whole database, and keeps the sightings', async () => {
    const traces = await tracesOfZelda();
    for (const name of ['accounts', 'members', 'devices', 'deviceSecrets', 'scans', 'alerts', 'assets']) {
      expect(traces).toContainEqual(expect.stringContaining(`${name}/`));
    }
    await fileRequest(zelda);
    await runAfter(DAY_MS - 1);
    expect(await hasAccount(zelda)).toBe(true);

    await runAfter(DAY_MS);
    expect(await tracesOfZelda()).toEqual([]);
    expect(JSON.stringify(backend.logs)).not.toContain(zelda.userId);
    expect([await hasAccount(zelda), await hasAccount(admin)]).toEqual([false, true]);
    expect(await drill.history()).toHaveLength(2);
    expect(await yards.alerts()).toMatchObject([{ ackBy: null, ackByName: null, ackAt: expect.anything() }]);
    expect(await countIn(org.deletionRequests.where('status', '==', 'done'))).toBe(1);
    expect(await countIn(org.devices)).toBe(1);
  });

  test('is finished by later runs, wherever each is cut short', async () => {
    await fileRequest(zelda);
    let runs = 0;
    while ((await org.deletionRequests.doc(zelda.userId).get()).exists && runs < 20) {
      const recover = failCommitsFrom(backend, (runs += 1));
      await runAfter(DAY_MS);
      recover();
    }
    await yards.runSchedule('resumeJobs', MORNING + 2 * DAY_MS);
    expect(runs).toBeGreaterThan(2);
    expect(await tracesOfZelda()).toEqual([]);
    expect(await hasAccount(zelda)).toBe(false);
  });

  test('from every admin waits until there is another', async () => {
    await Promise.all([fileRequest(zelda), fileRequest(admin)]);
    await runAfter(DAY_MS);
    expect(await countIn(org.members)).toBe(2);
    await yards.addMember({ role: 'admin' });
    await runAfter(2 * DAY_MS);
    expect([await hasAccount(zelda), await hasAccount(admin)]).toEqual([false, false]);
  });

  test('also reaches the organization that they were in before', async () => {
    await admin.call('removeMember', { userId: zelda.userId });
    const next = await createCompany(backend);
    await zelda.call('joinWithCode', { code: await createJoinCode(next.admin), name: zelda.name });
    await fileRequest(zelda, next.org);
    await runAfter(DAY_MS);
    await runAfter(DAY_MS + HOUR_MS);
    expect(await tracesOfZelda()).toEqual([]);
  });

  test('leaves alone a membership that they took up elsewhere since', async () => {
    await fileRequest(zelda);
    await admin.call('removeMember', { userId: zelda.userId });
    const next = await createCompany(backend);
    await zelda.call('joinWithCode', { code: await createJoinCode(next.admin), name: zelda.name });
    await runAfter(DAY_MS);
    expect((await tracesOfZelda()).filter((path) => path.includes(org.id))).toEqual([]);
    expect([await hasAccount(zelda), await countIn(next.org.members)]).toEqual([true, 2]);
  });
});

test('a removed member deletes their account, and their traces follow', async () => {
  await admin.call('removeMember', { userId: zelda.userId });
  backend.now += HOUR_MS;
  await expect(zelda.call('deleteAccount')).rejects.toThrow('Enter your password again');
  const freshCall = await backend.signIn(zelda);
  await freshCall('deleteAccount');
  expect(await hasAccount(zelda)).toBe(false);
  await runAfter(DAY_MS + HOUR_MS);
  expect(await tracesOfZelda()).toEqual([]);
});

describe('deleting the organization', () => {
  test('takes its name and a fresh password, and leaves only the other organizations', async () => {
    const other = await createCompany(backend);
    backend.now += HOUR_MS;
    await expect(admin.call('deleteOrganization', { name: 'Test Works' })).rejects.toThrow(
      'Enter your password again',
    );
    const freshCall = await backend.signIn(admin);
    await expect(freshCall('deleteOrganization', { name: 'Test' })).rejects.toThrow('not the name');
    await freshCall('deleteOrganization', { name: 'test works' });

    const { userId } = other.admin;
    expect(Object.keys(await everyDocument(backend.db)).sort()).toEqual([
      `accounts/${userId}`,
      `orgs/${other.orgId}`,
      `orgs/${other.orgId}/members/${userId}`,
    ]);
    expect((await backend.auth.listUsers()).users.map(({ uid }) => uid)).toEqual([userId]);
  });

  test('is finished by the schedule when it is cut short', async () => {
    const recover = failCommitsFrom(backend, 2);
    await expect(admin.call('deleteOrganization', { name: 'Test Works' })).rejects.toThrow('Cut short');
    recover();
    await yards.runSchedule('resumeJobs', MORNING + HOUR_MS);
    expect(await everyDocument(backend.db)).toEqual({});
  });
});
