import { Timestamp } from 'firebase-admin/firestore';
import { accountRef } from '../db/refs.js';

/** Stages a membership and gives its record. The commit fails if the user already has one anywhere. */
export function stageMember({ db, org, now }, writer, { userId, name, email, role, tagIds }) {
  const member = {
    userId,
    orgId: org.id,
    name,
    email,
    role,
    tagIds,
    pushTokens: [],
    revokedSignIns: [],
    joinedAt: Timestamp.fromMillis(now),
  };
  writer.create(accountRef(db, userId), { orgId: org.id });
  writer.create(org.members.doc(userId), member);
  return member;
}
