import { chunk } from '@picket/core';
import { accountRef } from '../db/refs.js';
import { deleteSignIns } from '../services/accounts.js';

const MEMBERS_PER_COMMIT = 250;

async function deleteMembers({ db, auth, org }) {
  const members = await org.members.select().get();
  for (const some of chunk(members.docs, MEMBERS_PER_COMMIT)) {
    // Sign-ins go first, because the members are what leads a repeat to them.
    await deleteSignIns(
      auth,
      some.map(({ id }) => id),
    );
    const batch = db.batch();
    for (const { id, ref } of some) batch.delete(ref).delete(accountRef(db, id));
    await batch.commit();
  }
}

export const eraseOrganization = {
  name: 'eraseOrganization',
  async run(ctx) {
    const { db, org } = ctx;
    // The ways in go first, so that nothing is written behind the rest.
    for (const collection of [org.joinCodes, org.deviceSecrets]) await db.recursiveDelete(collection);
    await deleteMembers(ctx);
    // Each job deletes its own record when it ends, this one included.
    const collections = (await org.doc.listCollections()).filter(({ id }) => id !== org.jobs.id);
    for (const collection of collections) await db.recursiveDelete(collection);
    await org.doc.delete();
    ctx.log.info('An organization was deleted', { orgId: org.id });
  },
};
