import { formatNumber, LIMITS, tagNameKey } from '@picket/core';
import { refToSave } from '../db/refs.js';
import { blocked, conflict, invalid, notFound } from '../errors.js';

function stageTag(org, writer, ref, name) {
  writer.set(ref, { id: ref.id, orgId: org.id, name, nameKey: tagNameKey(name) });
}

function requireRoomFor(tagCount) {
  if (tagCount <= LIMITS.tagsPerOrganization) return;
  throw blocked(`An organization can have at most ${formatNumber(LIMITS.tagsPerOrganization)} tags`);
}

/** Refuses ids that are not this organization's tags. In a transaction, it also holds off their deletion. */
export async function requireTags({ db, org }, tagIds, transaction) {
  if (tagIds.length === 0) return;
  const tags = await (transaction ?? db).getAll(...tagIds.map((id) => org.tags.doc(id)));
  if (tags.every((tag) => tag.exists)) return;
  throw invalid('One of these tags has been deleted. Choose the tags again', { field: 'tagIds' });
}

export function saveTag({ db, org }, { id, draftId, name }) {
  const ref = refToSave(org.tags, { id, draftId });
  return db.runTransaction(async (transaction) => {
    const [stored, namesakes] = await Promise.all([
      transaction.get(ref),
      transaction.get(org.tags.where('nameKey', '==', tagNameKey(name))),
    ]);
    if (id && !stored.exists) throw notFound('This tag has been deleted');
    const namesake = namesakes.docs.find((tag) => tag.id !== ref.id);
    if (namesake) throw conflict(`There is already a tag named “${namesake.get('name')}”`, { field: 'name' });
    if (!stored.exists) requireRoomFor((await transaction.get(org.tags.count())).data().count + 1);
    stageTag(org, transaction, ref, name);
    return { id: ref.id };
  });
}

/** Creates the tags that are missing among these valid names. Gives every tag's id by its `tagNameKey`. */
export function ensureTags({ db, org }, names) {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(org.tags);
    const ids = new Map(stored.docs.map((tag) => [tagNameKey(tag.get('name')), tag.id]));
    for (const name of names) {
      if (ids.has(tagNameKey(name))) continue;
      const ref = org.tags.doc();
      ids.set(tagNameKey(name), ref.id);
      requireRoomFor(ids.size);
      stageTag(org, transaction, ref, name);
    }
    return ids;
  });
}
