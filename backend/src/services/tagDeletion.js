import { stripTag } from '../jobs/tags.js';
import { stageJob } from './jobs.js';

export async function deleteTag(ctx, { id }) {
  const batch = ctx.db.batch();
  batch.delete(ctx.org.tags.doc(id));
  const finishStripping = stageJob(ctx, batch, stripTag, { tagId: id });
  await batch.commit();
  await finishStripping();
}

/** Who holds which tags, for managers, who cannot read members. It gives no address and no id. */
export async function listTagHolders({ org }) {
  const members = await org.members.select('name', 'role', 'tagIds').get();
  return { holders: members.docs.map((member) => member.data()).filter(({ tagIds }) => tagIds.length > 0) };
}
