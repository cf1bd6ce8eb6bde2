import {
  beaconKeyOf,
  chunk,
  LIMITS,
  matchColumns,
  planImport,
  readEntries,
  readRegister,
} from '@picket/core';
import { beaconNumbered } from '../support/assets.js';
import { isolatedBackend } from '../support/backends.js';
import { createCompany } from '../support/company.js';
import { registerText } from '../support/registers.js';
import { createYards, minute } from '../support/tracking.js';
import { readBeaconLinks } from '../../backend/src/db/beaconIndex.js';

const backend = isolatedBackend();

const added = (id, values) => ({ id, isNew: true, values });
const changed = (id, values) => ({ id, isNew: false, values });
const send = ({ admin }, rows) => admin.call('importAssets', { rows });

async function listOf(collection) {
  const items = (await collection.get()).docs.map((record) => record.data());
  return { items, byId: new Map(items.map((item) => [item.id, item])) };
}

async function planOf({ org }, text) {
  const register = readRegister(Buffer.from(text));
  const lists = { assets: await listOf(org.assets), tags: await listOf(org.tags) };
  return planImport(readEntries(register, matchColumns(register)), lists);
}

test('an import that was cut short is finished by running it again, and then adds nothing', async () => {
  const company = await createCompany(backend);
  const text = registerText(520);
  const { id: survey } = await company.admin.call('saveTag', { name: 'SURVEY' });

  await send(company, chunk((await planOf(company, text)).writes, LIMITS.recordsPerCall)[0]);
  const rest = await planOf(company, text);
  expect([rest.added.length, rest.unchanged.length]).toEqual([20, 500]);
  await send(company, rest.writes);

  expect((await planOf(company, text)).unchanged).toHaveLength(520);
  expect((await listOf(company.org.tags)).items.map(({ name }) => name).sort()).toEqual([
    'Plant',
    'Power tools',
    'SURVEY',
  ]);
  const { items } = await listOf(company.org.assets);
  expect(await readBeaconLinks(company.org)).toEqual(
    new Map(items.map((asset) => [beaconKeyOf(asset), asset.id])),
  );
  expect(items.filter(({ serial }) => serial === 'SN-10001')).toMatchObject([
    {
      name: 'Angle grinder 1',
      tagIds: [survey],
      status: 'unknown',
      createdBy: company.admin.userId,
      ...beaconNumbered(1),
    },
  ]);
});

test('two people who import one file at once make each asset and tag once', async () => {
  const company = await createCompany(backend);
  const { writes } = await planOf(company, 'Name,Tags\nClamp,Scaffold\nClamp,Scaffold');
  expect(await Promise.all([send(company, writes), send(company, writes)])).toEqual([
    { skipped: [] },
    { skipped: [] },
  ]);
  expect((await listOf(company.org.assets)).items).toHaveLength(2);
  expect((await listOf(company.org.tags)).items).toHaveLength(1);
});

test('a repeated batch does not undo an edit made in between', async () => {
  const company = await createCompany(backend);
  const rows = [added('drill', { name: 'Drill' })];
  await send(company, rows);
  await company.admin.call('saveAsset', { id: 'drill', name: 'Big drill' });
  await send(company, rows);
  expect((await listOf(company.org.assets)).items).toMatchObject([{ name: 'Big drill' }]);
});

test('rows that went stale after the preview are skipped alone, with the reason', async () => {
  const company = await createCompany(backend);
  await company.admin.call('saveAsset', { name: 'Pump', ...beaconNumbered(1) });

  const { skipped } = await send(company, [
    added('saw', { name: 'Saw', ...beaconNumbered(1) }),
    changed('gone', { notes: 'Blunt' }),
    added('level', { name: 'Level', ...beaconNumbered(2) }),
    added('mixer', { name: 'Mixer', ...beaconNumbered(2) }),
  ]);

  expect(skipped).toEqual([
    { id: 'saw', reason: 'Its beacon is already linked to “Pump”.' },
    { id: 'gone', reason: 'Its asset was deleted during the import.' },
    { id: 'mixer', reason: 'Its beacon is already linked to “Level”.' },
  ]);
  expect((await listOf(company.org.assets)).items.map(({ name }) => name).sort()).toEqual(['Level', 'Pump']);
});

test('a change keeps what tracking knows, and moves the asset’s alerts to its new tags', async () => {
  const yards = await createYards();
  const tool = await yards.addAsset({ notes: 'Blunt' });
  await tool.see(0, minute(0));
  await tool.see(900, minute(1));
  const before = await tool.read();

  await send(yards, [changed(tool.id, { tags: ['Hire'], status: 'on_site', beaconUuid: null })]);

  const tagIds = [...(await listOf(yards.org.tags)).byId.keys()];
  expect(await tool.read()).toEqual({ ...before, tagIds });
  expect(await yards.alerts()).toMatchObject([{ type: 'left', tagIds }]);
});

test('an asset that is deleted and imported again has none of its old sightings', async () => {
  const yards = await createYards();
  const tool = await yards.addAsset();
  await tool.see(0, minute(0));
  expect(await tool.history()).toHaveLength(1);

  await yards.admin.call('deleteAssets', { assetIds: [tool.id] });
  await send(yards, [added(tool.id, { name: 'Ladder' })]);
  expect(await tool.history()).toEqual([]);
});

test.each([
  [
    'too many rows',
    Array.from({ length: 501 }, (_, n) => added(`a${n}`, { name: 'Saw' })),
    'At most 500 rows',
  ],
  ['a new asset with no name', [added('a', { name: 'Saw' }), added('b', { tags: ['Hire'] })], 'Enter a name'],
  [
    'half a beacon',
    [added('a', { name: 'Saw', beaconMajor: 1 })],
    'A beacon needs a UUID, a major and a minor',
  ],
  [
    'one asset twice',
    [added('a', { name: 'Saw' }), changed('a', { name: 'Axe' })],
    'Two rows are for the same asset',
  ],
  ['a row that says nothing', [changed('a', {})], 'A row has nothing to import'],
])('a batch with %s is refused whole', async (_, rows, message) => {
  const company = await createCompany(backend);
  await expect(send(company, rows)).rejects.toMatchObject({ code: 'invalid-argument', message });
  expect((await listOf(company.org.assets)).items).toEqual([]);
});
