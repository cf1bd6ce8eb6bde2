import { randomInt } from 'node:crypto';
import { DAY_MS, JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH, openCodesKnownTo } from '@picket/core';
import { Timestamp } from 'firebase-admin/firestore';
import { notFound } from '../errors.js';
import { requireStillAdmin } from './accounts.js';
import { requireTags } from './tags.js';

const randomCharacter = () => JOIN_CODE_ALPHABET[randomInt(JOIN_CODE_ALPHABET.length)];

/** A stored code as core's rules take it. */
export const joinCodeFrom = (record) => ({ ...record.data(), expiresAt: record.get('expiresAt').toMillis() });

/** The stored code, in whichever organization has it. */
export async function findJoinCode(db, code) {
  return (await db.collectionGroup('joinCodes').where('code', '==', code).limit(1).get()).docs[0];
}

export async function requireJoinCode(org, code) {
  const record = await org.joinCodes.doc(code).get();
  if (!record.exists) throw notFound('That join code no longer exists');
  return record;
}

async function unusedCode(db) {
  const code = Array.from({ length: JOIN_CODE_LENGTH }, randomCharacter).join('');
  return (await findJoinCode(db, code)) ? unusedCode(db) : code;
}

export async function createJoinCode(ctx, { draftId = null, role, tagIds, expiresInDays, maxUses }) {
  const { db, org, now } = ctx;
  const freshCode = await unusedCode(db);
  return db.runTransaction(async (transaction) => {
    await requireStillAdmin(ctx, transaction);
    await requireTags(ctx, tagIds, transaction);
    const earlierTry =
      draftId && (await transaction.get(org.joinCodes.where('draftId', '==', draftId))).docs[0];
    const terms = { role, tagIds, maxUses, expiresAt: Timestamp.fromMillis(now + expiresInDays * DAY_MS) };
    if (earlierTry) {
      transaction.update(earlierTry.ref, terms);
      return { code: earlierTry.id };
    }
    transaction.create(org.joinCodes.doc(freshCode), {
      ...terms,
      id: freshCode,
      code: freshCode,
      orgId: org.id,
      draftId,
      uses: 0,
      revoked: false,
      createdAt: Timestamp.fromMillis(now),
    });
    return { code: freshCode };
  });
}

/** Stages the revoking of the codes that a member could join again with, after the transaction's other reads. */
export async function revokeCodesKnownTo({ org, now }, transaction, member) {
  const unexpired = await transaction.get(org.joinCodes.where('expiresAt', '>', Timestamp.fromMillis(now)));
  for (const { code } of openCodesKnownTo(member, unexpired.docs.map(joinCodeFrom), now)) {
    transaction.update(org.joinCodes.doc(code), { revoked: true });
  }
}

export async function revokeJoinCode({ org }, { code }) {
  await (await requireJoinCode(org, code)).ref.update({ revoked: true });
}
