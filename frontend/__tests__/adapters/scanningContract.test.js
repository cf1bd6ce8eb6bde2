import { PERMISSION_KINDS } from '@picket/core';
import { Platform } from 'react-native';
import { everyPermission } from '../../../dev/standIns/phone';
import { DRILL, pass, record, recordBeacons, RIGS, STRANGER } from './rig';

const GATE = { lat: 51.48, lng: 0 };

describe.each(RIGS)('radio: %s', (_name, rig) => {
  test("gives a beacon's frame and signal, and nothing once stopped", async () => {
    const heard = recordBeacons(rig({ beacons: [DRILL] }).radio);
    await pass(2);
    expect(heard.events[0]).toEqual(DRILL);

    heard.stop();
    heard.events.length = 0;
    await pass(3);
    expect(heard.events).toEqual([]);
  });

  test('hears only the listed UUIDs where it says that it needs them', async () => {
    const { radio } = rig({ beacons: [DRILL, STRANGER] });
    const heard = recordBeacons(radio);
    await pass(2);
    expect(radio.needsUuids).toBe(Platform.OS === 'ios');
    expect(new Set(heard.events.map(({ major }) => major))).toEqual(
      new Set(radio.needsUuids ? [DRILL.major] : [DRILL.major, STRANGER.major]),
    );
  });

  test('keeps listening for one listener when another leaves', async () => {
    const { radio } = rig({ beacons: [STRANGER] });
    const first = recordBeacons(radio);
    const second = recordBeacons(radio, [STRANGER.uuid]);
    first.stop();
    await pass(2);
    expect(second.events).toContainEqual(STRANGER);
  });

  test('reports Bluetooth going off, and hears again once it is back', async () => {
    const { phone, radio } = rig({ beacons: [DRILL] });
    const states = record(radio.subscribe);
    const heard = recordBeacons(radio);
    phone.setState({ bluetooth: false });
    await pass(60);
    expect([await radio.state(), heard.events]).toEqual(['off', []]);

    phone.setState({ bluetooth: true });
    await pass(15);
    expect(states.events).toEqual(['off', 'on']);
    expect(heard.events).toContainEqual(DRILL);
  });

  test('is unauthorized before the user has been asked, and does not ask', async () => {
    const { phone, radio } = rig({ permissions: { bluetooth: 'undetermined' } });
    expect(await radio.state()).toBe('unauthorized');
    expect(phone.getState().permissions.bluetooth).toBe('undetermined');
  });

  test('wakes an iPhone for a monitored beacon', async () => {
    const { phone, radio } = rig({ foreground: false });
    const wakes = record(radio.onWake);
    await radio.wakeFor([DRILL.uuid]);
    phone.placeBeacons([STRANGER]);
    phone.placeBeacons([DRILL]);
    await pass(1);
    expect(wakes.events).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe.each(RIGS)('location: %s', (_name, rig) => {
  test('gives a fix', async () => {
    const { location } = rig({ position: GATE, accuracyM: 12 });
    expect(await location.current()).toEqual({ ...GATE, accuracyM: 12, at: Date.now(), mocked: false });
  });

  test('keeps reporting while the phone is still, until stopped', async () => {
    const { location } = rig({ position: GATE, accuracyM: null });
    const fixes = record((note) => location.watch(note, note));
    await pass(5);
    expect(fixes.events.at(-1)).toEqual({ ...GATE, accuracyM: null, at: Date.now(), mocked: false });

    fixes.stop();
    await pass(5);
    expect(fixes.events.at(-1).at).toBe(Date.now() - 5000);
  });

  test('fails without permission', async () => {
    const { location } = rig({ permissions: { location: 'denied' } });
    const outcomes = record((note) => location.watch(note, note));
    await expect(location.current()).rejects.toThrow();
    await pass(2);
    expect(outcomes.events).toEqual([expect.any(Error)]);
  });
});

describe.each(RIGS)('background work: %s', (_name, rig) => {
  test('runs with fixes, eases off from the background, and stops', async () => {
    const { phone, background } = rig({ position: GATE });
    const runs = [];
    const runsIn = async (seconds) => {
      runs.length = 0;
      await pass(seconds);
      return runs.length;
    };
    background.define(async ({ fixes }) => runs.push(fixes));

    await background.start({ pace: 'moving' });
    phone.setState({ foreground: false });
    expect(await runsIn(120)).toBe(8);
    expect(runs[0]).toEqual([expect.objectContaining(GATE)]);

    await background.start({ pace: 'resting' });
    expect(await runsIn(120)).toBe(2);

    await background.stop();
    expect(await runsIn(120)).toBe(0);
  });

  test('can be stopped when it never started', async () => {
    await expect(rig().background.stop()).resolves.toBeUndefined();
  });
});

describe.each(RIGS)('permissions: %s', (_name, rig) => {
  const unasked = (answer) =>
    rig({ permissions: everyPermission('undetermined'), answers: everyPermission(answer) });

  test.each(
    PERMISSION_KINDS.flatMap((kind) => [
      [kind, 'granted'],
      [kind, 'denied'],
    ]),
  )('%s can be %s', async (kind, answer) => {
    const { permissions } = unasked(answer);
    const changes = record(permissions.subscribe);
    expect(await permissions.check(kind)).toBe('undetermined');
    expect(await permissions.request(kind)).toBe(answer);
    expect(await permissions.check(kind)).toBe(answer);
    expect(changes.events).toHaveLength(1);
  });

  test('tells an approximate location from a precise one', async () => {
    expect(await unasked('approximate').permissions.request('location')).toBe('approximate');
  });

  test('notices a change made in Settings', async () => {
    const { phone, permissions } = rig({ permissions: { location: 'denied' } });
    const changes = record(permissions.subscribe);
    await permissions.openSettings();
    expect(phone.getState().settingsOpen).toBe(true);

    phone.setState({ foreground: false });
    phone.setPermission('location', 'granted');
    phone.setState({ foreground: true });
    expect(changes.events).toHaveLength(1);
    expect(await permissions.check('location')).toBe('granted');
  });
});
