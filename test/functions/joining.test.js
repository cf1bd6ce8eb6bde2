import { isolatedBackend } from '../support/backends.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@picket/core';
import { schedules } from '../../backend/src/schedules/index.js';
import { createCompany } from '../support/company.js';
import { countIn, dataOf } from '../support/database.js';
import { createJoinCode } from '../support/joining.js';
import { startSenders } from '../support/senders.js';

const BAD_CODE = { message: 'Code invalid or expired' };
const person = (n) => ({
  name: `Person ${n}`,
  email: `person${n}@example.test`,
  password: 'a long password',
});
const from = (forwardedFor) => ({ headers: { 'x-forwarded-for': forwardedFor } });
const times = (count, act) => Promise.allSettled(Array.from({ length: count }, (_, n) => act(n)));

let backend, org, admin;

async function setUp(services) {
  backend = isolatedBackend(services);
  backend.now = Date.UTC(2027, 0, 12, 3, 30);
  ({ org, admin } = await createCompany(backend, { name: '<b>Acme</b> & Sons' }));
}

const createCode = (terms) => createJoinCode(admin, { expiresInDays: 1, ...terms });
const join = (code, n, request) => backend.call('joinWithCode', { code, ...person(n) }, request);
const usesOf = async (code) => (await dataOf(org.joinCodes.doc(code))).uses;
const accountCount = async () => (await backend.auth.listUsers()).users.length;

describe('joining', () => {
  beforeEach(() => setUp());

  test("gives the code's role and tags, however the code is typed and whatever else is sent", async () => {
    const { id: tagId } = await admin.call('saveTag', { name: 'Tools' });
    const code = await createCode({ tagIds: [tagId] });
    expect(code).toMatch(/^[A-Z2-9]{8}$/);

    const typed = ` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();
    const input = { ...person(1), email: ' Person1@Example.test ', code: typed, role: 'admin', tagIds: [] };
    expect(await backend.call('joinWithCode', input)).toEqual({ orgId: org.id });

    const { uid } = await backend.auth.getUserByEmail(person(1).email);
    expect(await dataOf(org.members.doc(uid))).toMatchObject({
      name: 'Person 1',
      email: person(1).email,
      role: 'staff',
      tagIds: [tagId],
    });
    expect(await usesOf(code)).toBe(1);
  });

  test('an unknown, malformed, revoked, used-up or expired code gets one message and no account', async () => {
    const [revoked, usedUp, expiring] = [await createCode(), await createCode(), await createCode()];
    await admin.call('revokeJoinCode', { code: revoked });
    await join(usedUp, 1);
    for (const code of ['ZZZZZZZZ', 'a/b', '', revoked, usedUp])
      await expect(join(code, 2)).rejects.toMatchObject(BAD_CODE);
    backend.now += DAY_MS;
    await expect(join(expiring, 2)).rejects.toMatchObject(BAD_CODE);
    expect(await accountCount()).toBe(2);
  });

  test('of those who race for the last use one wins, and the others leave nothing behind', async () => {
    const code = await createCode();
    const results = await times(4, (n) => join(code, n));
    expect(results.map(({ reason }) => reason?.message).sort()).toEqual([
      ...Array(3).fill(BAD_CODE.message),
      undefined,
    ]);
    expect([await usesOf(code), await accountCount(), await countIn(org.members)]).toEqual([1, 2, 2]);
  });

  test('an existing account keeps its password, spends no use, and joins once signed in', async () => {
    const code = await createCode({ maxUses: 2 });
    const { email } = person(1);
    const { uid: userId, passwordHash } = await backend.auth.createUser({
      email,
      password: 'their own password',
    });
    await expect(join(code, 1)).rejects.toMatchObject({ details: { field: 'email' } });
    expect(await usesOf(code)).toBe(0);

    const call = await backend.signIn({ userId, email });
    expect(await call('joinWithCode', { code, ...person(1) })).toEqual({ orgId: org.id });
    await expect(call('joinWithCode', { code, name: 'Again' })).rejects.toThrow(
      'You already belong to an organization',
    );
    expect(passwordHash).toEqual(expect.any(String));
    expect(await backend.auth.getUser(userId)).toMatchObject({ passwordHash });
    expect(await usesOf(code)).toBe(1);
  });

  test('a short or missing password, or a deleted account, spends no use', async () => {
    const code = await createCode();
    await expect(backend.call('joinWithCode', { code, ...person(1), password: 'short' })).rejects.toThrow(
      'At least 8 characters',
    );
    await expect(backend.call('joinWithCode', { code, ...person(1), password: undefined })).rejects.toThrow(
      'Choose a password',
    );
    const call = await backend.signIn({ userId: 'deleted', email: 'gone@example.test' });
    await expect(call('joinWithCode', { code, name: 'Ghost' })).rejects.toThrow('Sign in first');
    expect([await usesOf(code), await accountCount()]).toEqual([0, 1]);
  });

  test('a repeated form makes one code', async () => {
    expect(await createCode({ draftId: 'form' })).toBe(await createCode({ draftId: 'form' }));
    expect(await countIn(org.joinCodes)).toBe(1);
  });
});

describe('guessing', () => {
  beforeEach(() => setUp());

  test('forty colleagues on one network all join at once, though each mistypes the code first', async () => {
    const code = await createCode({ maxUses: 40 });
    await times(40, (n) => join('ZZZZZZZZ', n, from('192.0.2.1')));
    const results = await times(40, (n) => join(code, n, from('192.0.2.1')));
    expect(results.filter(({ reason }) => reason)).toEqual([]);
    expect([await usesOf(code), await countIn(org.members)]).toEqual([40, 41]);
  });

  test('a network that keeps guessing waits, whatever address it claims, and no other does', async () => {
    const code = await createCode({ maxUses: 2 });
    const guesser = (n) => from(`198.51.100.${n}, 2001:db8:0:1::${n}`);
    await times(100, (n) => join('ZZZZZZZZ', n, guesser(n)));
    await expect(join(code, 1, guesser(200))).rejects.toMatchObject({ code: 'resource-exhausted' });
    await join(code, 2, from('2001:db8:0:2::1'));

    backend.now += MINUTE_MS;
    await join(code, 1, guesser(200));

    backend.now += HOUR_MS;
    await schedules.forgetOldGuesses.run(backend.context());
    expect(await countIn(backend.db.collection('joinGuesses'))).toBe(0);
  });
});

describe('mailing a code', () => {
  let senders;
  beforeAll(async () => (senders = await startSenders()));
  afterAll(() => senders.close());

  test('sends each person their own mail, and names whom the server refused', async () => {
    await setUp(senders.services);
    const code = await createCode({ role: 'manager' });
    const { mails, faults } = senders.mailServer;
    faults.refused.add('nobody@example.test');

    const addresses = 'ana@example.test; nobody@example.test; bo@example.test';
    expect(await admin.call('mailJoinCode', { code, addresses })).toEqual({
      unsent: ['nobody@example.test'],
    });
    expect(mails.map(({ to }) => to).sort()).toEqual(['ana@example.test', 'bo@example.test']);

    const mail = mails.find(({ to }) => to === 'ana@example.test');
    expect(mail.subject).toBe('Join <b>Acme</b> & Sons on Picket');
    expect(mail.text).toContain(`${code.slice(0, 4)}-${code.slice(4)}`);
    expect(mail.text).toContain('Your role: Manager\nWorks until: 12 January, 21:30 CST');
    expect(mail.html).not.toContain('<b>Acme');
    expect(JSON.stringify(mail)).not.toContain('bo@example.test');
    expect(JSON.stringify(backend.logs)).not.toContain('nobody@');

    await admin.call('revokeJoinCode', { code });
    await expect(admin.call('mailJoinCode', { code, addresses })).rejects.toMatchObject(BAD_CODE);
  });

  test('says so when the server has no mail', async () => {
    await setUp({ senders: { mail: null } });
    const input = { code: await createCode(), addresses: 'ana@example.test' };
    await expect(admin.call('mailJoinCode', input)).rejects.toThrow('Email is not set up');
  });
});
