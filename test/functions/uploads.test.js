import { jest } from '@jest/globals';
import { HOUR_MS, LIMITS, MINUTE_MS } from '@picket/core';
import { liveBackend } from '../support/backends.js';
import { BEACON_UUID, createYards, east, enrolPhone, inWords, minute } from '../support/tracking.js';

let yards;
let drill;

beforeEach(async () => {
  yards = await createYards();
  drill = await yards.addAsset({ name: 'Drill' });
  await drill.see(0, minute(0));
});

test('over HTTP, a beacon that is carried out and back changes status and raises both alerts', async () => {
  const live = await createYards(liveBackend());
  const saw = await live.addAsset();
  const start = Date.now() - MINUTE_MS;
  expect(await saw.see(0, start)).toMatchObject({ accepted: 1, rejected: [] });
  await saw.see(400, start + 10_000);
  expect(await saw.read()).toMatchObject({ status: 'off_site', currentSiteId: null, lastSiteId: live.A });
  await saw.see(0, start + 20_000);
  expect(await saw.read()).toMatchObject({ status: 'on_site', currentSiteId: live.A });
  expect(inWords(await live.alerts())).toEqual(['left A', 'returned A']);
  expect((await saw.history()).map(({ siteName }) => siteName)).toEqual(['A', null, 'A']);
});

test('a move from site to site is two alerts and two movements in one notice', async () => {
  await drill.see(3000, minute(20));
  const alerts = await yards.alerts();
  expect(inWords(alerts)).toEqual(['left A', 'returned B']);
  expect(alerts[0]).toMatchObject({ assetId: drill.id, assetName: 'Drill', ...east(3000), accuracyM: 10 });
  expect((await drill.movements()).map(({ alertId }) => alertId)).toEqual(alerts.map(({ id }) => id));
  expect(await yards.notices()).toMatchObject([{ alertIds: alerts.map(({ id }) => id) }]);
});

test('a bad sighting is rejected alone, with its reason, and is not stored', async () => {
  const faults = {
    accuracy_too_poor: { accuracyM: 100.1 },
    accuracy_missing: { accuracyM: undefined },
    position_zero: { lat: 0, lng: 0 },
    position_out_of_range: { lat: 91 },
    time_in_future: { seenAt: minute(2) },
    beacon_not_linked: { beaconMinor: 999 },
  };
  const bad = Object.entries(faults).map(([id, fault]) => drill.sighting(900, minute(0.2), { id, ...fault }));
  const pasted = `{${BEACON_UUID.toUpperCase().replaceAll('-', ' ')}}`;
  const good = drill.sighting(5, minute(0.1), { accuracyM: 100, beaconUuid: pasted });

  expect(await yards.phone.report([null, ...bad, good])).toMatchObject({
    accepted: 1,
    rejected: [{ id: null, reason: 'id_invalid' }, ...Object.keys(faults).map((id) => ({ id, reason: id }))],
  });
  expect(await drill.history()).toMatchObject([{ id: good.id }, { seenAt: minute(0) }]);
  expect((await drill.read()).status).toBe('on_site');
});

test('an upload is refused whole when it is too long or its secret is wrong', async () => {
  const tooMany = Array.from({ length: LIMITS.sightingsPerUpload + 1 }, () =>
    drill.sighting(900, minute(0.5)),
  );
  await expect(yards.phone.report(tooMany)).rejects.toThrow('At most 500 sightings');
  await expect(yards.phone.report(tooMany.slice(0, 1), { secret: 'wrong' })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  expect(await drill.history()).toHaveLength(1);
});

test("another organization's phone cannot move an asset, though their beacons share an identity", async () => {
  const strangers = await createYards(yards.backend);
  const twin = await strangers.addAsset();
  await twin.see(900, minute(5));
  expect((await twin.read()).status).toBe('off_site');
  expect((await drill.read()).status).toBe('on_site');
});

test.each([-3 * HOUR_MS, 24 * HOUR_MS])('a clock that is %d ms wrong is corrected, once', async (error) => {
  yards.backend.now = minute(10);
  const upload = [[drill.sighting(900, minute(9) + error)], { sentAt: minute(10) + error }];
  const receipt = await yards.phone.report(...upload);
  const stored = await drill.read();
  expect(stored.lastSeenAt.toMillis()).toBe(minute(9));

  yards.backend.now = minute(25);
  expect(await yards.phone.report(...upload)).toEqual(receipt);
  expect(await drill.read()).toEqual(stored);
  expect(await drill.history()).toHaveLength(2);
  expect((await yards.alerts()).map(({ createdAt }) => createdAt.toMillis())).toEqual([minute(9)]);
});

test('a late sighting joins the history and leaves the status alone', async () => {
  await drill.see(900, minute(20));
  await drill.see(0, minute(5));
  await drill.see(950, minute(21));
  expect(inWords(await yards.alerts())).toEqual(['left A']);
  expect((await drill.read()).lastSeenAt.toMillis()).toBe(minute(21));
  expect((await drill.history()).map(({ seenAt }) => seenAt)).toEqual([21, 20, 5, 0].map(minute));
});

test('a sighting is late also when the newer one was not worth storing on the asset', async () => {
  await drill.see(2, minute(0.8));
  expect((await drill.read()).lastSeenAt.toMillis()).toBe(minute(0));
  await drill.see(900, minute(0.4));
  expect((await drill.read()).status).toBe('on_site');
  expect(await drill.movements()).toEqual([]);

  await drill.see(900, minute(0.9));
  expect(inWords(await yards.alerts())).toEqual(['left A']);
});

test('the newest sighting sets the status, also when it is stored while an older crossing commits', async () => {
  const { db } = yards.backend;
  const slowBatch = db.batch();
  const commit = slowBatch.commit.bind(slowBatch);
  slowBatch.commit = () => drill.see(2, minute(0.8)).then(commit);
  jest.spyOn(db, 'batch').mockReturnValueOnce(slowBatch);

  await drill.see(900, minute(0.4));
  expect((await drill.read()).status).toBe('on_site');
  expect(inWords(await yards.alerts())).toEqual(['left A', 'returned A']);
});

test('a trip that arrives late, in several uploads, becomes movements without alerts', async () => {
  await drill.see(0, minute(120));
  const trip = [0, 500, 3000, 3000, 800, 0].map((eastM, i) => drill.sighting(eastM, minute(10 + 10 * i)));
  for (const part of [trip.slice(0, 3), trip.slice(3), trip]) await yards.phone.report(part);

  const movements = await drill.movements();
  expect(inWords(movements)).toEqual(['left A', 'returned B', 'left B', 'returned A']);
  for (const movement of movements) expect(movement).toMatchObject({ reportedLate: true, alertId: null });
  expect(await yards.alerts()).toEqual([]);
  expect((await drill.read()).lastSeenAt.toMillis()).toBe(minute(120));
});

test('phones that report the same exit at once, each twice, raise one alert per asset', async () => {
  await yards.admin.call('saveSite', { id: yards.A, cooldownMin: 0 });
  const tools = [drill, await yards.addAsset(), await yards.addAsset()];
  await yards.phone.report(tools.map((tool) => tool.sighting(0, minute(0.1))));
  const phones = await Promise.all([1, 2, 3, 4].map(() => enrolPhone(yards.backend, yards.admin)));

  yards.backend.now = minute(5);
  const receipts = await Promise.all(
    phones.flatMap((phone, i) => {
      const upload = tools.map((tool) => tool.sighting(400 + 40 * i, minute(4) + i));
      return [phone.report(upload), phone.report(upload)];
    }),
  );
  expect(receipts.map(({ accepted }) => accepted)).toEqual(Array(8).fill(3));
  expect((await yards.alerts()).map(({ assetId }) => assetId).sort()).toEqual(
    tools.map(({ id }) => id).sort(),
  );
  expect(await yards.notices()).toHaveLength(1);
  expect(await drill.history()).toHaveLength(6);
});

test('a resting asset is written once a minute', async () => {
  const writes = new Set();
  for (let scan = 1; scan <= 12; scan += 1) {
    await drill.see(scan % 5, minute(scan / 6));
    writes.add((await drill.ref.get()).updateTime.valueOf());
  }
  expect(writes.size).toBe(3);
});

test('linking a different beacon starts afresh, and frees the old one', async () => {
  await yards.admin.call('saveAsset', {
    id: drill.id,
    beaconUuid: BEACON_UUID,
    beaconMajor: 40_000,
    beaconMinor: 0,
  });
  expect((await drill.see(0, minute(1))).rejected).toMatchObject([{ reason: 'beacon_not_linked' }]);
  await drill.see(900, minute(2), { beaconMajor: 40_000, beaconMinor: 0 });
  expect(await drill.read()).toMatchObject({ status: 'off_site', lastSiteId: null });
  expect(await yards.alerts()).toEqual([]);
});

test('a missing asset is found once, by a sighting from after it was marked', async () => {
  yards.backend.now = minute(0.5);
  await yards.admin.call('markMissing', { assetIds: [drill.id] });
  await drill.see(0, minute(0.4));
  expect(await yards.alerts()).toEqual([]);

  await drill.see(0, minute(0.6));
  await drill.see(0, minute(0.7));
  expect(inWords(await yards.alerts())).toEqual(['found A']);
  expect((await drill.read()).missingSince).toBeNull();
});

test("a site's last report follows the newest sighting in it, and never goes back", async () => {
  const reportOf = async (id) => (await yards.org.sites.doc(id).get()).get('lastReportAt')?.toMillis();
  await drill.see(0, minute(10));
  await drill.see(0, minute(5));
  await drill.see(900, minute(20));
  expect([await reportOf(yards.A), await reportOf(yards.B)]).toEqual([minute(10), undefined]);
});

describe('listSightings', () => {
  test('gives the last 50, newest first, however uploads overlap, and no device', async () => {
    yards.backend.now = minute(100);
    const every = (first) => Array.from({ length: 40 }, (_, i) => drill.sighting(0, minute(first + 2 * i)));
    await yards.phone.report(every(2));
    await yards.phone.report(every(1));

    const history = await drill.history();
    expect(history.map(({ seenAt }) => seenAt)).toEqual(Array.from({ length: 50 }, (_, i) => minute(80 - i)));
    expect(history[0]).toMatchObject({ siteId: yards.A, siteName: 'A', rssi: -65, receivedAt: minute(100) });
    expect(JSON.stringify(history)).not.toContain(yards.phone.deviceId);
  });

  test('answers staff only for assets that they may see', async () => {
    const { id: tagId } = await yards.admin.call('saveTag', { name: 'Tools' });
    const staff = await yards.addMember({ tagIds: [tagId] });
    await expect(staff.call('listSightings', { assetId: drill.id })).rejects.toMatchObject({
      code: 'not-found',
    });
    await yards.admin.call('saveAsset', { id: drill.id, tagIds: [tagId] });
    expect((await staff.call('listSightings', { assetId: drill.id })).sightings).toHaveLength(1);
  });

  test('gives an asset none of the history of a deleted one with the same id', async () => {
    await yards.admin.call('deleteAssets', { assetIds: [drill.id] });
    const successor = await yards.addAsset({ draftId: drill.id });
    await successor.see(0, minute(3));
    expect(successor.id).toBe(drill.id);
    expect(await successor.history()).toMatchObject([{ seenAt: minute(3) }]);
  });
});
