import { isolatedBackend } from '../support/backends.js';
import { chunk, HOUR_MS } from '@picket/core';
import { schedules } from '../../backend/src/schedules/index.js';
import { createCompany } from '../support/company.js';
import { countIn, dataOf, failCommitsFrom } from '../support/database.js';

const backend = isolatedBackend();

let org, admin, addMember;
beforeEach(async () => {
  ({ org, admin, addMember } = await createCompany(backend));
});

const saveTag = async (tag) => (await admin.call('saveTag', tag)).id;
const carrying = (collection, tagId) => countIn(collection.where('tagIds', 'array-contains', tagId));

test('a name is unique whatever its letter case or spacing, until its tag is renamed', async () => {
  const id = await saveTag({ name: 'Power tools' });
  const other = await saveTag({ name: 'IT' });
  const taken = { message: 'There is already a tag named “Power tools”', details: { field: 'name' } };
  await expect(saveTag({ name: ' POWER  tools ' })).rejects.toMatchObject(taken);
  await expect(saveTag({ id: other, name: 'power tools' })).rejects.toMatchObject(taken);

  await saveTag({ id, name: 'Power Tools' });
  expect(await dataOf(org.tags.doc(id))).toMatchObject({ id, orgId: org.id, name: 'Power Tools' });
  await saveTag({ id, name: 'Hand tools' });
  await saveTag({ name: 'Power tools' });
});

test('two people who save one name at once make one tag', async () => {
  await Promise.allSettled([saveTag({ name: 'Tools' }), saveTag({ name: 'tools' })]);
  expect(await countIn(org.tags)).toBe(1);
});

test('a repeated form makes one tag, and a rename does not bring a deleted one back', async () => {
  await saveTag({ draftId: 'form', name: 'Tools' });
  const id = await saveTag({ draftId: 'form', name: 'Tools' });
  await admin.call('deleteTag', { id });
  await expect(saveTag({ id, name: 'Kit' })).rejects.toThrow('This tag has been deleted');
  expect(await countIn(org.tags)).toBe(0);
});

test('a name has 1 to 40 characters', async () => {
  await saveTag({ name: 'x'.repeat(40) });
  await expect(saveTag({ name: 'x'.repeat(41) })).rejects.toThrow('At most 40 characters');
  await expect(saveTag({ name: ' \n ' })).rejects.toThrow('Enter a name');
});

test("a manager learns who holds a tag, and nobody's address or id", async () => {
  const tagIds = [await saveTag({ name: 'Tools' })];
  await addMember({ name: 'Sam Lee', tagIds });
  const manager = await addMember({ role: 'manager' });
  expect(await manager.call('listTagHolders')).toEqual({
    holders: [{ name: 'Sam Lee', role: 'staff', tagIds }],
  });
});

test('a deletion that is cut short is finished by the schedule, over several pages of assets', async () => {
  const [doomed, kept] = [await saveTag({ name: 'Tools' }), await saveTag({ name: 'IT' })];
  const tagIds = [doomed, kept];
  const sam = await addMember({ tagIds });
  const { code } = await admin.call('createJoinCode', {
    role: 'staff',
    tagIds,
    expiresInDays: 1,
    maxUses: 1,
  });
  const alert = await org.alerts.add({ tagIds });
  for (const assets of chunk(Array(2600).fill({ tagIds }), 500)) {
    await assets.reduce((batch, asset) => batch.create(org.assets.doc(), asset), backend.db.batch()).commit();
  }

  const recover = failCommitsFrom(backend, 4);
  await expect(admin.call('deleteTag', { id: doomed })).rejects.toThrow('Cut short');
  recover();
  expect(await carrying(org.assets, doomed)).toBe(2600);
  await expect(admin.call('updateMember', { userId: sam.userId, tagIds })).rejects.toThrow(
    'has been deleted',
  );

  await schedules.resumeJobs.run(backend.context({ now: Date.now() + HOUR_MS }));
  expect([await carrying(org.assets, doomed), await carrying(org.assets, kept)]).toEqual([0, 2600]);
  for (const ref of [org.members.doc(sam.userId), org.joinCodes.doc(code), alert]) {
    expect((await dataOf(ref)).tagIds).toEqual([kept]);
  }
  expect(await countIn(org.jobs)).toBe(0);
});
