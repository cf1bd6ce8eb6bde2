import { DAY_MS } from '../limits.js';

export const NEEDS_AN_ADMIN = 'Organization needs an admin';

/** How long a deletion request waits, so that one made by mistake can be taken back. */
export const DELETION_DELAY_MS = DAY_MS;

/** Whether another admin stays when this user goes. One who has asked to be deleted does not count. */
export function anotherAdminStays(userId, members, leavingUserIds) {
  return members.some(
    (member) =>
      member.role === 'admin' && member.userId !== userId && !leavingUserIds.includes(member.userId),
  );
}
