import { chunk } from '@picket/core';
import { GrpcStatus } from 'firebase-admin/firestore';

const PAGE = 2000;
const WRITES_PER_COMMIT = 500;

async function commitChanges(db, records, change) {
  const batch = db.batch();
  for (const record of records) change(batch, record.ref);
  try {
    await batch.commit();
  } catch (error) {
    // One was deleted since it was read. The next page holds the others again.
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

/**
 * Applies `change(batch, ref)` to every document that a query matches, however many there are.
 * The change must take the document out of the query, which also makes a sweep safe to repeat.
 */
export async function sweep(query, change) {
  const nextPage = () => query.select().limit(PAGE).get();
  for (let page = await nextPage(); !page.empty; page = await nextPage()) {
    const commits = chunk(page.docs, WRITES_PER_COMMIT);
    await Promise.all(commits.map((records) => commitChanges(query.firestore, records, change)));
  }
}
