import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@picket/core';
import { createStandIns } from '../../dev/standIns';
import { createPhone } from '../../dev/standIns/phone';
import { reconnect } from '../src/api/live';
import { createOrgData } from '../src/sync/orgData';
import { clearUserData } from '../src/utils/storedData';
import { playListServer } from './support/listServer';

// These tests own the clock, so the server is played here. test/e2e/assetList.spec.js uses the real one.
jest.mock('../src/api/orgLists', () => ({ watchOrgList: jest.fn() }));
jest.mock('../src/api/live', () => ({ ...jest.requireActual('../src/api/live'), reconnect: jest.fn() }));

const START = Date.UTC(2027, 0, 12, 9);
const MANAGER = { userId: 'ann', orgId: 'works', role: 'manager', tagIds: [] };
const TOOLS_STAFF = { ...MANAGER, role: 'staff', tagIds: ['tools'] };
const DRILL = { id: 'a', name: 'Drill', tagIds: ['tools'] };
const LAPTOP = { id: 'b', name: 'Laptop', tagIds: ['it'] };
const BOTH = { assets: [LAPTOP, DRILL] };

let server, phone, adapters;

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const storedRows = async () => adapters.storage.multiGet(await adapters.storage.getAllKeys());

async function launch(member = MANAGER) {
  const orgData = createOrgData({}, adapters, member);
  const quit = orgData.follow(member);
  await pass();
  return { ...orgData, quit, assets: orgData.stores.assets.getState };
}

async function launchAndSync(lists = BOTH) {
  const app = await launch();
  server.send(lists);
  await pass();
  return app;
}

beforeEach(() => {
  jest.useFakeTimers({ now: START });
  jest.resetAllMocks();
  server = playListServer();
  phone = createPhone({});
  adapters = createStandIns(phone);
});

describe('with no network', () => {
  test('a cold start shows the stored list and when it was last right', async () => {
    const first = await launchAndSync();
    await pass(HOUR_MS);
    phone.setState({ airplane: true });
    await pass(HOUR_MS);
    first.quit();

    const { assets } = await launch();
    expect(assets()).toMatchObject({
      items: [DRILL, LAPTOP],
      phase: 'ready',
      offline: true,
      syncedAt: START + HOUR_MS,
    });
  });

  test('a first start fails, stores no empty list, and recovers by itself', async () => {
    phone.setState({ airplane: true });
    const { assets } = await launch();
    expect(assets().phase).toBe('failed');
    expect(await storedRows()).toEqual([]);

    phone.setState({ airplane: false });
    await pass();
    expect(reconnect).toHaveBeenCalledTimes(1);
    server.send(BOTH);
    expect(assets()).toMatchObject({ items: [DRILL, LAPTOP], phase: 'ready', offline: false });
  });

  test('a network that never answers counts as offline', async () => {
    (await launchAndSync()).quit();
    const { assets } = await launch();
    expect(assets()).toMatchObject({ phase: 'ready', syncing: true, offline: false });
    await pass(10 * SECOND_MS);
    expect(assets()).toMatchObject({ items: [DRILL, LAPTOP], syncing: false, offline: true });
  });

  test('trying again ends in a failure, not in endless loading', async () => {
    const { assets } = await launch();
    server.lose();
    await pass(10 * SECOND_MS);
    assets().retry();
    expect(assets().phase).toBe('loading');
    await pass(10 * SECOND_MS);
    expect(assets().phase).toBe('failed');
  });

  test('a blink of the connection shows nothing, and a longer loss does', async () => {
    const { assets } = await launchAndSync();
    server.lose();
    await pass(SECOND_MS);
    expect(assets().offline).toBe(false);
    await pass(5 * SECOND_MS);
    expect(assets()).toMatchObject({ items: [DRILL, LAPTOP], offline: true, syncedAt: START });
  });
});

test('a list whose slices keep arriving is not offline, however long they take', async () => {
  const first = await launch();
  server.sendSlice();
  await pass(MINUTE_MS);
  expect(first.assets()).toMatchObject({ phase: 'loading', offline: false });
  server.send(BOTH);
  await pass();
  first.quit();

  const { assets } = await launch();
  for (let slice = 0; slice < 8; slice += 1) {
    await pass(5 * SECOND_MS);
    server.sendSlice();
  }
  expect(assets()).toMatchObject({ items: [DRILL, LAPTOP], syncing: true, offline: false });
});

test('a failed listener keeps the list and starts again, ever less often', async () => {
  const { assets } = await launchAndSync();
  for (const waitMs of [2000, 4000, 8000]) {
    server.fail('assets', { code: 'resource-exhausted' });
    await pass(waitMs - 1);
    expect(assets()).toMatchObject({ items: [DRILL, LAPTOP], phase: 'ready', offline: true });
    expect(server.listening()).not.toContain('assets');
    await pass(1);
  }
  server.send({ assets: [DRILL] });
  expect(assets()).toMatchObject({ items: [DRILL], offline: false, error: null });
});

describe('the stored list', () => {
  test('drops at once what its member may no longer see', async () => {
    const { quit, follow, assets } = await launchAndSync();
    quit();
    follow(TOOLS_STAFF);
    expect(assets().items).toEqual([DRILL]);
    expect(String(await storedRows())).not.toContain('Laptop');
  });

  test('drops it too when the role changed while the app was closed', async () => {
    (await launchAndSync()).quit();
    expect(String(await storedRows())).toContain('Laptop');
    expect((await launch(TOOLS_STAFF)).assets().items).toEqual([DRILL]);
    expect(String(await storedRows())).not.toContain('Laptop');
  });

  test.each([{ userId: 'bob' }, { orgId: 'other' }])('is not shown to %j', async (difference) => {
    (await launchAndSync()).quit();
    expect((await launch({ ...MANAGER, ...difference })).assets()).toMatchObject({
      items: [],
      phase: 'loading',
    });
  });

  test('is not written back after a sign-out', async () => {
    const { quit } = await launchAndSync();
    server.send({ assets: [DRILL] });
    quit();
    await clearUserData(adapters.storage, MANAGER.userId);
    await pass(MINUTE_MS);
    expect(await storedRows()).toEqual([]);
  });

  test('is replaced when it cannot be read', async () => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
    (await launchAndSync()).quit();
    await adapters.storage.setItem((await adapters.storage.getAllKeys())[0], '{"cut sho');
    (await launchAndSync()).quit();
    expect((await launch()).assets().items).toEqual([DRILL, LAPTOP]);
    expect(logged).toHaveBeenCalledTimes(1);
    logged.mockRestore();
  });

  test('of 10,000 assets keeps within Android’s row size, and one change rewrites one row', async () => {
    const many = Array.from({ length: 10_000 }, (_, i) => ({
      ...DRILL,
      id: `asset${i}`,
      notes: 'x'.repeat(500),
    }));
    await launchAndSync({ assets: many });
    expect(Math.max(...(await storedRows()).map(([, text]) => text.length))).toBeLessThan(1_000_000);

    const multiSet = jest.spyOn(adapters.storage, 'multiSet');
    server.send({ assets: [{ ...many[0], notes: '' }, ...many.slice(1)] });
    await pass(MINUTE_MS);
    const written = multiSet.mock.calls.flat(2).map(([key]) => key);
    expect(written.filter((key) => !key.endsWith('syncedAt'))).toHaveLength(1);
  });
});

test('a phone in a pocket stops listening, and catches up when it is taken out', async () => {
  const { assets } = await launchAndSync();
  phone.setState({ foreground: false });
  await pass(HOUR_MS);
  expect(server.listening()).toEqual([]);

  phone.setState({ foreground: true });
  expect(server.listening()).toEqual(['assets', 'sites', 'tags']);
  expect(assets()).toMatchObject({ syncing: true, offline: false, syncedAt: START });
});

test('hours spent suspended do not count as being in step', async () => {
  const { assets } = await launchAndSync();
  phone.setState({ foreground: false });
  server.send({ assets: [DRILL] });
  jest.setSystemTime(START + HOUR_MS);
  phone.setState({ airplane: true, foreground: true });
  await pass();
  expect(assets()).toMatchObject({ offline: true, syncedAt: START });
});
