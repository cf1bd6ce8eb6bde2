import { beaconKeyOf, MINUTE_MS, UNTRACKED } from '@picket/core';
import { beaconNumbered, seenIn, STOCK_UUID, stockAssets } from '../support/assets.js';
import { readBeaconLinks } from '../../backend/src/db/beaconIndex.js';
import { movementsOf } from '../../backend/src/db/refs.js';
import { raiseAlerts } from '../support/alerts.js';
import { isolatedBackend } from '../support/backends.js';
import { createCompany } from '../support/company.js';

const YARD = { id: 'yard', center: { lat: 41.5, lng: -88.2 } };
const backend = isolatedBackend();
let company;

const call = (name, data) => company.admin.call(name, data);
const save = async (fields) => (await call('saveAsset', fields)).id;
const newTag = async (name) => (await call('saveTag', { name })).id;
const stored = async (id) => (await company.org.assets.doc(id).get()).data();
const links = async () => Object.fromEntries(await readBeaconLinks(company.org));
const assetCount = async () => (await company.org.assets.count().get()).data().count;
const alertTags = async () => (await company.org.alerts.get()).docs.map((alert) => alert.get('tagIds'));
const catalogVersion = async () => (await company.org.doc.get()).get('catalogVersion');
const keyNumbered = (minor) => beaconKeyOf(beaconNumbered(minor));

beforeEach(async () => {
  backend.now = undefined;
  company = await createCompany(backend);
});
afterAll(() => backend.db.terminate());

describe('saveAsset', () => {
  test('a name is enough, and the caller cannot set what tracking owns', async () => {
    const id = await save({ name: ' Hammer\n drill ', status: 'on_site', createdBy: 'someone' });
    expect(await stored(id)).toMatchObject({
      ...UNTRACKED,
      id,
      orgId: company.orgId,
      name: 'Hammer drill',
      notes: '',
      tagIds: [],
      beaconUuid: null,
      createdBy: company.admin.userId,
    });
  });

  test.each([
    STOCK_UUID.toUpperCase(),
    STOCK_UUID.replaceAll('-', ''),
    ` {${STOCK_UUID.replaceAll('-', ' ')}}\n`,
  ])('the UUID %j is the same beacon', async (beaconUuid) => {
    const id = await save({ name: 'Drill', beaconUuid, beaconMajor: '0', beaconMinor: 65535 });
    expect(await links()).toEqual({ [`${STOCK_UUID}:0:65535`]: id });
  });

  test('bad input is refused beside its field, and nothing is stored', async () => {
    const refusals = [
      [{ name: undefined }, 'name', 'Enter a name'],
      [{ name: '  ' }, 'name', 'Enter a name'],
      [{ name: 'x'.repeat(81) }, 'name', 'At most 80 characters'],
      [{ notes: 'x'.repeat(501) }, 'notes', 'At most 500 characters'],
      [{ beaconUuid: STOCK_UUID.slice(1) }, 'beaconUuid', /32 characters/],
      [{ beaconUuid: '' }, 'beaconUuid', /Enter the beacon/],
      [{ beaconMajor: 65536 }, 'beaconMajor', /0 to 65,535/],
      [{ beaconMinor: 1.5 }, 'beaconMinor', /whole number/],
      [{ beaconMinor: '' }, 'beaconMinor', 'Enter the minor'],
      [{ tagIds: ['gone'] }, 'tagIds', /deleted/],
    ];
    for (const [fields, field, message] of refusals) {
      await expect(save({ name: 'Drill', ...beaconNumbered(1), ...fields })).rejects.toMatchObject({
        code: 'invalid-argument',
        message: expect.stringMatching(message),
        details: { field },
      });
    }
    expect(await assetCount()).toBe(0);
  });

  test('a retry updates its draft and makes no second asset', async () => {
    await save({ draftId: 'draft', name: 'Dril', ...beaconNumbered(1) });
    await save({ draftId: 'draft', name: 'Drill', ...beaconNumbered(1) });
    expect(await assetCount()).toBe(1);
    expect((await stored('draft')).name).toBe('Drill');
  });

  test('an edit keeps the tracking fields and whatever it leaves out', async () => {
    const state = { ...seenIn(YARD), tracking: '{"kept":true}' };
    const [id] = await stockAssets(company, [{ name: 'Drill', notes: 'Blue', ...beaconNumbered(1), state }]);
    const [before, version] = [await stored(id), await catalogVersion()];
    await save({ id, name: 'Big drill', beaconUuid: STOCK_UUID.toUpperCase(), lastSeenAt: 0 });
    await save({ id });
    expect(await stored(id)).toEqual({ ...before, name: 'Big drill' });
    expect(await catalogVersion()).toBe(version);
  });

  test('another beacon starts afresh and frees the old one', async () => {
    const [id] = await stockAssets(company, [{ name: 'Drill', ...beaconNumbered(1), state: seenIn(YARD) }]);
    const version = await catalogVersion();
    await save({ id, beaconMinor: 2 });
    expect(await stored(id)).toMatchObject(UNTRACKED);
    expect(await links()).toEqual({ [keyNumbered(2)]: id });
    expect(await catalogVersion()).toBe(version + 1);

    await save({ id, beaconUuid: null });
    expect(await stored(id)).toMatchObject({ beaconUuid: null, beaconMajor: null, beaconMinor: null });
    expect(await links()).toEqual({});
  });

  test('when two people link one beacon at once, the loser is told who has it', async () => {
    const saves = ['Drill', 'Saw'].map((name) => save({ name, ...beaconNumbered(1) }));
    const [won, lost] = (await Promise.allSettled(saves)).sort((a, b) => a.status.localeCompare(b.status));
    expect(lost.reason.message).toBe(`This beacon is already linked to “${(await stored(won.value)).name}”`);
    expect(await assetCount()).toBe(1);
    expect(await links()).toEqual({ [keyNumbered(1)]: won.value });
  });

  test('onlyIfUnlinked never replaces a beacon, and can be retried', async () => {
    const id = await save({ name: 'Clamp' });
    const link = (minor) => save({ id, ...beaconNumbered(minor), onlyIfUnlinked: true });
    await link(1);
    await link(1);
    await expect(link(2)).rejects.toThrow('Someone has just linked another beacon');
    expect(await links()).toEqual({ [keyNumbered(1)]: id });
    expect(await stored(id)).not.toHaveProperty('onlyIfUnlinked');
  });

  test('another organization may use the same beacon', async () => {
    await stockAssets(await createCompany(backend), [{ name: 'Theirs', ...beaconNumbered(1) }]);
    const id = await save({ name: 'Ours', ...beaconNumbered(1) });
    expect(await links()).toEqual({ [keyNumbered(1)]: id });
  });

  test('an edit does not bring back a deleted asset', async () => {
    await expect(save({ id: 'gone', name: 'Drill' })).rejects.toMatchObject({ code: 'not-found' });
    expect(await assetCount()).toBe(0);
  });

  test('new tags reach every alert of that asset, and no other', async () => {
    const [id, tools] = [await save({ name: 'Drill' }), await newTag('Tools')];
    await raiseAlerts(company, [{}, ...Array.from({ length: 410 }, (_, at) => ({ assetId: id, at }))]);
    await save({ id, tagIds: [tools] });
    const tags = await alertTags();
    expect(tags.filter((tagIds) => tagIds.includes(tools))).toHaveLength(410);
    expect(tags).toContainEqual([]);
  });
});

describe('many assets at once', () => {
  test('tagging adds and takes off only what was chosen, on alerts too', async () => {
    const [tools, it, van] = [await newTag('Tools'), await newTag('IT'), await newTag('Van')];
    const assetIds = await stockAssets(company, [
      { name: 'Drill', tagIds: [tools, it] },
      { name: 'Saw', tagIds: [van] },
    ]);
    await raiseAlerts(company, [{ assetId: assetIds[0], tagIds: [tools, it] }]);
    const change = { assetIds: [...assetIds, 'gone'], addTagIds: [van], removeTagIds: [it] };
    expect(await call('tagAssets', change)).toEqual({ changed: 1 });
    expect((await stored(assetIds[0])).tagIds).toEqual([tools, van]);
    expect(await alertTags()).toEqual([[tools, van]]);
    await expect(call('tagAssets', { assetIds, addTagIds: ['gone'] })).rejects.toThrow('has been deleted');
  });

  test('one asset at the tag limit stops the change for all', async () => {
    const full = Array.from({ length: 100 }, (_, i) => `tag${i}`);
    const assetIds = await stockAssets(company, [{ name: 'Saw' }, { name: 'Drill', tagIds: full }]);
    const tagging = call('tagAssets', { assetIds, addTagIds: [await newTag('Van')] });
    await expect(tagging).rejects.toThrow('“Drill” would have more than 100 tags');
    expect((await stored(assetIds[0])).tagIds).toEqual([]);
  });

  test('deleting frees the beacon and drops the movements, keeps alerts, and can be repeated', async () => {
    const [id, other] = await stockAssets(
      company,
      [1, 2].map((n) => ({ name: `Drill ${n}`, ...beaconNumbered(n) })),
    );
    const [movements, otherMovements] = [id, other].map((each) => movementsOf(company.org.assets.doc(each)));
    await Promise.all([movements.add({ type: 'left' }), otherMovements.add({ type: 'left' })]);
    await raiseAlerts(company, [{ assetId: id }]);

    expect(await call('deleteAssets', { assetIds: [id] })).toEqual({ changed: 1 });
    expect(await call('deleteAssets', { assetIds: [id] })).toEqual({ changed: 0 });
    expect(await stored(id)).toBeUndefined();
    expect(await links()).toEqual({ [keyNumbered(2)]: other });
    expect([(await movements.get()).size, (await otherMovements.get()).size]).toEqual([0, 1]);
    expect(await alertTags()).toHaveLength(1);
  });

  test('a missing asset keeps the time of its first marking until it is found', async () => {
    const assetIds = [await save({ name: 'Drill' })];
    const markedAt = (backend.now = Date.now());
    await call('markMissing', { assetIds });
    backend.now += MINUTE_MS;
    await call('markMissing', { assetIds });
    expect((await stored(assetIds[0])).missingSince.toMillis()).toBe(markedAt);
    await call('markMissing', { assetIds, missing: false });
    expect((await stored(assetIds[0])).missingSince).toBeNull();
  });

  test('more than 500 ids are refused', async () => {
    const assetIds = Array.from({ length: 501 }, (_, i) => `id${i}`);
    await expect(call('deleteAssets', { assetIds })).rejects.toThrow('At most 500 assets');
  });
});
