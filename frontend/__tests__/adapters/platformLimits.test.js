import { DRILL, pass, realRig, record, recordBeacons } from './rig';
import { Platform } from 'react-native';
import { bluetooth } from './native/bluetooth';
import { runTask, taskOfType, watchIds } from './native/location';
import { channels } from './native/notifications';
import { keychain, wakeLocks } from './native/services';

if (Platform.OS === 'android') {
  test('listeners share one scan, which restarts before Android weakens it', async () => {
    const { radio } = realRig();
    const startedAt = Date.now();
    recordBeacons(radio);
    recordBeacons(radio, []);
    await pass(11 * 60);
    expect(bluetooth.starts.map((at) => (at - startedAt) / 60_000)).toEqual([0, 5, 10]);
  });

  test("many quick starts stay under Android's limit, so the last listener still hears", async () => {
    const { radio } = realRig({ beacons: [DRILL] });
    for (let start = 0; start < 10; start += 1) recordBeacons(radio).stop();
    const heard = recordBeacons(radio);
    await pass(35);
    expect(bluetooth.starts).toHaveLength(5);
    expect(heard.events).toContainEqual(DRILL);
  });

  test('a scan that Android ends is reported', async () => {
    const heard = recordBeacons(realRig({ bluetooth: false }).radio);
    await pass(2);
    expect(heard.errors.map((error) => error.message)).toEqual(['BluetoothLE is powered off']);
  });

  test('alerts have a channel that may interrupt', async () => {
    await realRig().push.register();
    expect(channels.get('alerts')).toMatchObject({ importance: 6 });
  });
} else {
  test('the time borrowed for a wake is given back when the run ends', async () => {
    const { phone, radio } = realRig();
    record(() => radio.onWake(() => new Promise((resolve) => setTimeout(resolve, 5000))));
    await radio.wakeFor([DRILL.uuid]);
    phone.placeBeacons([DRILL]);
    await pass(4);
    expect(bluetooth.openWakes.size).toBe(1);
    await pass(2);
    expect(bluetooth.openWakes.size).toBe(0);
  });
}

test('the radio and the GPS rest when the last listener leaves, even at once', async () => {
  const { radio, location } = realRig();
  recordBeacons(radio).stop();
  record((note) => location.watch(note, note)).stop();
  await pass(1);
  expect([bluetooth.scanning, watchIds.size]).toEqual([false, 0]);
});

test('the catch-up runs every 15 minutes at most, and ends only when its scan has', async () => {
  const { background } = realRig();
  const steps = [];
  background.define(async ({ fixes }) => {
    await new Promise((resolve) => setTimeout(resolve, 10_000));
    steps.push(fixes);
  });
  await background.start({ pace: 'resting' });
  runTask('catchUp').then(() => steps.push('ended'));
  await pass(10);
  expect(steps).toEqual([[], 'ended']);
  expect(taskOfType('catchUp').options).toEqual({ minimumInterval: 15 });
});

test("location counts as refused while the phone's own switch is off", async () => {
  expect(await realRig({ locationSwitchedOff: true }).permissions.check('location')).toBe('denied');
});

test('a secret can be read while the phone is locked, and on no other phone', async () => {
  await realRig().secrets.set('device', 'secret');
  expect(keychain.get('device').keychainAccessible).toBe('afterFirstUnlockThisDeviceOnly');
});

test('the link that launched the app waits for sign-in', async () => {
  const { links } = realRig({ launchUrl: 'picket://alerts/a1' });
  await pass(60);
  expect(record(links.onOpen).events).toEqual(['picket://alerts/a1']);
});

test('the screen stays awake until the last holder lets go', () => {
  const { device } = realRig();
  const [first, second] = [device.keepAwake(), device.keepAwake()];
  first();
  expect(wakeLocks.size).toBe(1);
  second();
  expect(wakeLocks.size).toBe(0);
});
