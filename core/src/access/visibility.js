import { hasRole } from './roles.js';

export const seesEverything = (member) => hasRole(member, 'manager');

/** Whether a member may see an asset or an alert. firestore.rules holds the same rule for reads. */
export function canSee(member, { tagIds }) {
  return seesEverything(member) || tagIds.some((tagId) => member.tagIds.includes(tagId));
}

export const seesNothing = (member) => !seesEverything(member) && member.tagIds.length === 0;
