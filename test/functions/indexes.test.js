import { isolatedBackend } from '../support/backends.js';
import { createCompany } from '../support/company.js';

test('a service cannot run a query that has no index', async () => {
  const backend = isolatedBackend();
  const { org } = await createCompany(backend);
  const { alerts, assets } = org;
  const run = async (query) => (await query.get()).size;

  expect(
    await run(alerts.where('type', '==', 'left').where('ackAt', '==', null).orderBy('createdAt', 'desc')),
  ).toBe(0);
  for (const query of [
    alerts.where('type', '==', 'left').orderBy('createdAt'),
    alerts.where('assetId', '==', 'drill').orderBy('createdAt', 'desc'),
    backend.db.collectionGroup('alerts').where('type', '==', 'left'),
    assets.where('name', '==', 'Drill'),
  ]) {
    await expect(run(query)).rejects.toThrow('has no index');
  }
});
