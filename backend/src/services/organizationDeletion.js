import { foldText } from '@picket/core';
import { invalid } from '../errors.js';
import { eraseOrganization } from '../jobs/organizations.js';
import { requireFreshPassword } from './accounts.js';
import { stageJob } from './jobs.js';

export async function deleteOrganization(ctx, { name }) {
  const organization = await ctx.org.doc.get();
  if (foldText(name) !== foldText(organization.get('name'))) {
    throw invalid('That is not the name of this organization', { field: 'name' });
  }
  requireFreshPassword(ctx);
  const batch = ctx.db.batch();
  const erase = stageJob(ctx, batch, eraseOrganization, {});
  await batch.commit();
  await erase();
}
