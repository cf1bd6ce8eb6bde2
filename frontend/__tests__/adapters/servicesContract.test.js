import { Platform } from 'react-native';
import { pass, record, RIGS } from './rig';

const PUSH = { title: 'Left North Yard', message: 'Drill left North Yard.', data: { alertId: 'a1' } };

test('the stand-ins have exactly the parts of the real adapters', () => {
  const [real, standIn] = RIGS.map(([, rig]) => {
    const { storage: _storage, ...adapters } = rig();
    return Object.entries(adapters)
      .flatMap(([name, adapter]) => Object.keys(adapter).map((part) => `${name}.${part}`))
      .sort();
  });
  expect(standIn).toEqual(real);
});

describe.each(RIGS)('push and links: %s', (_name, rig) => {
  test('gives a token behind its platform, and none without permission', async () => {
    const pushToken = `${Platform.OS}:abc123`;
    expect(await rig({ pushToken }).push.register()).toBe(pushToken);
    expect(await rig({ permissions: { notifications: 'denied' } }).push.register()).toBeNull();
  });

  test('reports a push that arrives and is tapped', () => {
    const { phone, push } = rig();
    const [received, opened] = [record(push.onReceive), record(push.onOpen)];
    phone.receivePush(PUSH);
    phone.openPush();
    expect([received.events, opened.events]).toEqual([[PUSH], [PUSH.data]]);
  });

  test.each([
    ['push', (phone) => phone.openPush(PUSH), PUSH.data],
    ['links', (phone) => phone.openLink('picket://alerts/a1'), 'picket://alerts/a1'],
  ])('%s: what opened the app reaches the first listener only', async (adapter, open, expected) => {
    const adapters = rig();
    open(adapters.phone);
    const first = record(adapters[adapter].onOpen);
    await pass(1);
    const second = record(adapters[adapter].onOpen);
    await pass(1);
    expect([first.events, second.events]).toEqual([[expected], []]);
  });
});

describe.each(RIGS)('storage: %s', (_name, rig) => {
  test('keeps secrets apart under any key', async () => {
    const { secrets } = rig();
    await secrets.set('picket:device/1', 'one');
    await secrets.set('picket:device:1', 'two');
    await secrets.remove('picket:device:1');
    expect([await secrets.get('picket:device/1'), await secrets.get('picket:device:1')]).toEqual([
      'one',
      null,
    ]);
  });

  test('stores, lists and removes items', async () => {
    const { storage } = rig();
    await storage.multiSet([
      ['a', '1'],
      ['b', '2'],
      ['c', '3'],
    ]);
    await storage.setItem('a', '4');
    await storage.removeItem('b');
    await storage.multiRemove(['c']);
    expect(await storage.getAllKeys()).toEqual(['a']);
    expect(await storage.multiGet(['a', 'b'])).toEqual([
      ['a', '4'],
      ['b', null],
    ]);
  });
});

describe.each(RIGS)('the phone: %s', (_name, rig) => {
  test('reports the connection going and coming back', async () => {
    const { phone, connectivity } = rig();
    expect(await connectivity.isOnline()).toBe(true);
    const changes = record(connectivity.subscribe);
    phone.setState({ airplane: true });
    expect(await connectivity.isOnline()).toBe(false);
    phone.setState({ airplane: false });
    expect(changes.events).toEqual([false, true]);
  });

  test('reports the app leaving the screen and returning', () => {
    const { phone, lifecycle } = rig();
    const changes = record(lifecycle.subscribe);
    phone.setState({ foreground: false });
    expect(lifecycle.isForeground()).toBe(false);
    phone.setState({ foreground: true });
    expect(changes.events).toEqual([false, true]);
  });

  test('picks a file, or none', async () => {
    const picker = (choice) => {
      const { phone, files } = rig();
      const picked = files.pick();
      phone.chooseFile(choice);
      return picked;
    };
    const file = await picker({ name: 'tools.csv', text: 'Säge' });
    expect(file).toMatchObject({ name: 'tools.csv', size: 5 });
    expect([...(await file.readBytes())]).toEqual([0x53, 0xc3, 0xa4, 0x67, 0x65]);
    expect(await picker(null)).toBeNull();
  });

  test('shares a file and text, and copies', async () => {
    const { phone, files, sharing } = rig();
    await files.share({ name: 'assets.csv', text: 'Name\nDrill' });
    await sharing.shareText('Join us');
    await sharing.copy('ABCD2345');
    expect(phone.getState()).toMatchObject({
      shared: [{ name: 'assets.csv', text: 'Name\nDrill' }, { text: 'Join us' }],
      clipboard: 'ABCD2345',
    });
  });

  test.each(['tap', 'success'])('gives a %s haptic', (kind) => {
    const { phone, haptics } = rig();
    haptics[kind]();
    expect(phone.getState().lastHaptic).toEqual({ kind });
  });

  test('describes itself and makes random bytes', () => {
    const { device } = rig();
    expect(device).toMatchObject({
      platform: Platform.OS,
      model: expect.stringMatching(/phone/),
      appVersion: '1.0.0',
    });
    expect(device.randomBytes(16)).toHaveLength(16);
    expect(device.randomBytes(16)).not.toEqual(device.randomBytes(16));
  });
});
