import { MINUTE_MS } from '@picket/core';
import { createStandIns } from '../../../dev/standIns';
import { createPhone } from '../../../dev/standIns/phone';
import { api, createScanner, endSession, pass, signedInPhone, uploads } from './rig';

test('switching off, or signing out, stops all scanning', async () => {
  const { phone, scanner } = await signedInPhone({ platform: 'ios' });
  for (const stop of [() => scanner.setEnabled(false), scanner.signOut]) {
    scanner.setEnabled(true);
    await pass(MINUTE_MS);
    expect(phone.getState().pace).toBe('moving');
    await stop();
    await pass();
    api.reportSightings.mockClear();
    await Promise.all([phone.wake(), pass(MINUTE_MS)]);
    expect(uploads()).toEqual([]);
    expect(phone.getState()).toMatchObject({ pace: null, monitoredUuids: [] });
  }
});

test('a phone revoked in a pocket erases its data and signs out', async () => {
  const { phone, adapters, state } = await signedInPhone({ foreground: false });
  api.reportSightings.mockRejectedValue({ code: 'unauthenticated', reason: 'device-revoked' });
  await pass(MINUTE_MS);
  expect(endSession).toHaveBeenCalledTimes(1);
  expect([state().revoked, phone.getState().pace]).toEqual([true, null]);
  expect((await adapters.storage.getAllKeys()).sort()).toEqual(['picket:enrolments', 'picket:revoked']);
  expect(Object.keys(phone.getState().secrets)).toEqual(['picket.phone']);
});

test('a call that merely lacked its sign-in token signs nobody out', async () => {
  const { state } = await signedInPhone();
  api.reportSightings.mockRejectedValue({ code: 'unauthenticated', reason: 'credentials-stale' });
  api.registerDevice.mockRejectedValue({ code: 'unauthenticated', reason: 'signed-out' });
  await pass(MINUTE_MS);
  expect(endSession).not.toHaveBeenCalled();
  expect(state().queued).toBe(6);
});

test('giving the password again enrols again, so that a revocation bars the new sign-in', async () => {
  await signedInPhone();
  const [, onSignIn] = api.watchSignIn.mock.lastCall;
  onSignIn({ userId: 'ana', authTime: 1 });
  await pass(MINUTE_MS);
  expect(api.registerDevice).toHaveBeenCalledTimes(1);

  api.registerDevice.mockResolvedValue({ brokerUser: 'ana', secret: 'new', authTime: 2 });
  onSignIn({ userId: 'ana', authTime: 2 });
  await pass(MINUTE_MS);
  expect(api.registerDevice).toHaveBeenCalledTimes(2);
  expect(api.reportSightings.mock.lastCall[1].secret).toBe('new');
});

test('a secure store that cannot be read shows as a fault, not as a phone that scans', async () => {
  const adapters = createStandIns(createPhone());
  jest.spyOn(adapters.secrets, 'get').mockRejectedValue(new Error('locked'));
  const scanner = createScanner({ firebase: {}, adapters });
  await scanner.signIn({ userId: 'ana', orgId: 'works' });
  expect(scanner.store.getState().faults).toEqual({ signIn: new Error('locked') });
});
