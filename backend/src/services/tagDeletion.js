import { FieldValue } from 'firebase-admin/firestore';
import { sweep } from '../db/sweep.js';
import { stageJob } from './jobs.js';

// Join codes come before members, so that nobody joins with the tag behind the sweep.
const TAGGED_COLLECTIONS = ['joinCodes', 'members', 'assets', 'alerts'];

export const stripTagJob = {
  name: 'stripTag',
  async run({ org }, { tagId }) {
    for (const name of TAGGED_COLLECTIONS) {
      await sweep(org[name].where('tagIds', 'array-contains', tagId), (batch, ref) =>
        batch.update(ref, { tagIds: FieldValue.arrayRemove(tagId) }),
      );
    }
  },
};

export async function deleteTag(ctx, { id }) {
  const batch = ctx.db.batch();
  batch.delete(ctx.org.tags.doc(id));
  const stripTag = stageJob(ctx, batch, stripTagJob, { tagId: id });
  await batch.commit();
  await stripTag();
}

/** Who holds which tags, for managers, who cannot read members. It gives no address and no id. */
export async function listTagHolders({ org }) {
  const members = await org.members.select('name', 'role', 'tagIds').get();
  return { holders: members.docs.map((member) => member.data()).filter(({ tagIds }) => tagIds.length > 0) };
}
