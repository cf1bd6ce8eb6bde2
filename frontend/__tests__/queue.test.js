import { offsetBy, SCAN_WINDOW_MS, track } from '@picket/core';
import { createMemoryStorage } from '../../dev/standIns/storage';
import { createQueue } from '../src/scanning/queue';
import { drainQueue } from '../src/scanning/uploader';

const CENTRE = { lat: 41.88, lng: -87.63 };

const sighting = (scan, { beaconMinor = 0, eastM = scan * 200 } = {}) => ({
  id: `${beaconMinor}-${scan}`,
  beaconUuid: 'e2c56db5-dffb-48d2-b060-d0f5a71096e0',
  beaconMajor: 1,
  beaconMinor,
  ...offsetBy(CENTRE, { eastM, northM: 0 }),
  accuracyM: 10,
  rssi: -60,
  seenAt: scan * SCAN_WINDOW_MS,
});

/** Sightings that cannot be thinned, since each is at a new place. */
const drive = (count, from = 0) => Array.from({ length: count }, (_, i) => sighting(from + i));
const idsOf = (sightings) => sightings.map(({ id }) => id);

const openQueue = (storage, options) =>
  createQueue({ storage, deviceId: 'phone', onFault: jest.fn(), onSize: jest.fn(), ...options });

async function drain(queue) {
  const batches = [];
  await drainQueue(queue, { send: async (batch) => batches.push(batch) });
  return batches;
}

test('after a restart it sends in seenAt order, 500 at a time', async () => {
  const storage = createMemoryStorage();
  const sightings = drive(1200);
  await openQueue(storage).add([...sightings].reverse());

  const batches = await drain(openQueue(storage));
  expect(batches.map((batch) => batch.length)).toEqual([500, 500, 200]);
  expect(batches.flat()).toEqual(sightings);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('it holds 5,000 and drops the oldest', async () => {
  const storage = createMemoryStorage();
  const queue = openQueue(storage);
  await queue.add(drive(5000));
  await queue.add(drive(30, 5000));
  expect(idsOf((await drain(openQueue(storage))).flat())).toEqual(idsOf(drive(5000, 30)));
});

test('an unanswered batch is repeated unchanged, after a restart too', async () => {
  const storage = createMemoryStorage();
  const queue = openQueue(storage);
  await queue.add(drive(3));
  await expect(drainQueue(queue, { send: () => Promise.reject(new Error('lost')) })).rejects.toThrow('lost');
  await queue.add(drive(2, 3));
  expect(await drain(openQueue(storage))).toEqual([drive(3), drive(2, 3)]);
});

test('killed at any write, it loses nothing that it had stored and mixes up no batch', async () => {
  let finished = false;
  for (let allowedWrites = 0; !finished; allowedWrites += 1) {
    const storage = createMemoryStorage();
    const stored = [];
    const sent = [];
    await new Promise((onEnd) => {
      let writes = 0;
      const untilKilled =
        (write) =>
        (...args) =>
          (writes += 1) > allowedWrites ? new Promise(() => onEnd()) : write(...args);
      const queue = openQueue({
        ...storage,
        setItem: untilKilled(storage.setItem),
        removeItem: untilKilled(storage.removeItem),
      });
      (async () => {
        for (const scan of [0, 1, 2, 3]) {
          await queue.add(drive(200, scan * 200));
          stored.push(...idsOf(drive(200, scan * 200)));
        }
        await drainQueue(queue, { send: async (batch) => sent.push(batch) });
        finished = true;
      })().then(onEnd);
    });

    sent.push(...(await drain(openQueue(storage))));
    const distinctBatches = new Set(sent.map((batch) => idsOf(batch).join()));
    expect([...distinctBatches].join()).toBe(stored.join());
  }
});

test('scans that overlap an upload are each sent once', async () => {
  const queue = openQueue(createMemoryStorage());
  const scans = Array.from({ length: 20 }, (_, scan) => drive(60, scan * 60));
  const waiting = [...scans];
  const sent = [];
  await queue.add(waiting.shift());
  await drainQueue(queue, {
    async send(batch) {
      waiting.splice(0, 3).forEach((scan) => queue.add(scan));
      sent.push(...batch);
    },
  });
  expect(idsOf(sent)).toEqual(idsOf(scans.flat()));
});

test('an unreadable row or record is reported and blocks nothing', async () => {
  const storage = createMemoryStorage();
  await openQueue(storage).add(drive(252));
  const [first, second] = await storage.getAllKeys();
  await storage.setItem(first, (await storage.getItem(first)).slice(0, 900));
  await storage.setItem(second, (await storage.getItem(second)).replace('"seenAt"', '"lost"'));

  const onFault = jest.fn();
  expect(await drain(openQueue(storage, { onFault }))).toEqual([drive(1, 251)]);
  expect(onFault).toHaveBeenCalledTimes(2);
  expect(await storage.getAllKeys()).toEqual([]);
});

describe('when the server refuses a batch whole', () => {
  const refusal = (field) => Object.assign(new Error('refused'), { code: 'invalid-argument', field });

  test('only the sighting at fault is given up', async () => {
    const queue = openQueue(createMemoryStorage());
    await queue.add(drive(40));
    const sent = [];
    await drainQueue(queue, {
      async send(batch) {
        if (idsOf(batch).includes('0-17')) throw refusal('sightings.17');
        sent.push(...batch);
      },
    });
    expect(sent).toEqual([...drive(17), ...drive(22, 18)]);
  });

  test('nothing is given up for a fault outside the sightings', async () => {
    const queue = openQueue(createMemoryStorage());
    await queue.add(drive(40));
    await expect(drainQueue(queue, { send: () => Promise.reject(refusal('sentAt')) })).rejects.toThrow();
    expect(await queue.size()).toBe(40);
  });
});

test('a full phone still uploads', async () => {
  const onFault = jest.fn();
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(new Error('disk full')) };
  const queue = openQueue(storage, { onFault });
  await queue.add(drive(3));
  expect(await drain(queue)).toEqual([drive(3)]);
  expect(onFault).toHaveBeenCalledWith(new Error('disk full'));
});

test("eight hours offline beside 100 resting tools keep the morning's departure", async () => {
  const SCANS = 8 * 360;
  const LEAVES_AT_SCAN = 200;
  const sites = [
    { id: 'A', shape: 'circle', center: CENTRE, radiusM: 100, alertOnLeave: true, cooldownMin: 15 },
  ];
  const departure = Array.from({ length: LEAVES_AT_SCAN + 30 }, (_, scan) =>
    sighting(scan, { beaconMinor: 100, eastM: Math.max(0, scan - LEAVES_AT_SCAN) * 14 }),
  );

  const queue = openQueue(createMemoryStorage());
  for (let scan = 0; scan < SCANS; scan += 1) {
    const here = sighting(scan, { eastM: 20 * Math.sin(scan / 7) });
    const resting = Array.from({ length: 100 }, (_, beaconMinor) => ({
      ...here,
      id: `${beaconMinor}-${scan}`,
      beaconMinor,
    }));
    await queue.add([...resting, ...departure.slice(scan, scan + 1)]);
  }

  const sent = (await drain(queue)).flat();
  const { movements } = track({ sites, sightings: sent.filter(({ beaconMinor }) => beaconMinor === 100) });
  expect(sent.length).toBeLessThanOrEqual(5000);
  expect(movements).toMatchObject([{ type: 'left' }]);
  expect(movements).toEqual(track({ sites, sightings: departure }).movements);
});
