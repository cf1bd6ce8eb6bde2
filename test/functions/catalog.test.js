import '../../dev/localEnvironment.js';
import { readCatalog } from '../../backend/src/db/catalog.js';
import { dataOf } from '../support/database.js';
import { createYards } from '../support/tracking.js';

const catalogOf = async ({ org }) => readCatalog(org, await dataOf(org.doc));

test('a new beacon link is read without reading the sites again', async () => {
  const yards = await createYards();
  const before = await catalogOf(yards);
  const drill = await yards.addAsset();

  const after = await catalogOf(yards);
  expect([...after.links.values()]).toEqual([drill.id]);
  expect(after.sites).toBe(before.sites);
});

test('a changed or deleted site is read again', async () => {
  const yards = await createYards();
  const siteNames = async () => (await catalogOf(yards)).sites.map(({ name }) => name).sort();
  expect(await siteNames()).toEqual(['A', 'B']);
  await yards.admin.call('saveSite', { id: yards.A, name: 'C' });
  expect(await siteNames()).toEqual(['B', 'C']);
  await yards.admin.call('deleteSite', { id: yards.B });
  expect(await siteNames()).toEqual(['C']);
});
