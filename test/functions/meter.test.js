import { meterFirestore } from '../../bench/server/meter.js';
import { isolatedBackend } from '../support/backends.js';

test("the benchmark's meter counts as Firestore bills", async () => {
  const { db } = isolatedBackend();
  const readMeter = meterFirestore(db);
  const [tags, jobs] = [db.collection('orgs/a/tags'), db.collection('orgs/a/jobs')];

  await db.batch().set(tags.doc('a'), {}).set(tags.doc('b'), {}).set(jobs.doc('a'), {}).commit();
  await expect(tags.doc('a').create({})).rejects.toThrow('ALREADY_EXISTS');
  await jobs.doc('a').delete();
  expect(readMeter()).toMatchObject({ reads: 0, writes: 3, deletes: 1, liveChanges: 2 });

  await tags.get();
  expect(readMeter().reads).toBe(2);
  await jobs.get();
  expect(readMeter().reads).toBe(3);
  await db.getAll(tags.doc('a'), tags.doc('missing'));
  expect(readMeter().reads).toBe(5);
});
