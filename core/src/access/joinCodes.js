import { visibleText } from '../text.js';

export const JOIN_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 8;
export const BAD_JOIN_CODE = 'Code invalid or expired';
export const JOINING_STEPS = 'Open Picket on your phone, choose “Join with code” and enter:';

// Chat apps turn hyphens into other dashes, and a code copied from a sentence brings its punctuation.
const DECORATION = /[\s.,"“”\-\u2010-\u2015\u2212]/g;
const SHAPE = new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`);

/** A code as it is stored, however it was typed; null when the text cannot be one. */
export function normalizeJoinCode(text) {
  // No code holds a zero or a one, so these are misread letters.
  const code = visibleText(text)
    .replace(DECORATION, '')
    .toUpperCase()
    .replaceAll('0', 'O')
    .replaceAll('1', 'I');
  return SHAPE.test(code) ? code : null;
}

/** "ABCD-EFGH", which is easier to read out. */
export const formatJoinCode = (code) => `${code.slice(0, 4)}-${code.slice(4)}`;

/** 'open', or why the code no longer works. */
export function joinCodeState({ revoked, uses, maxUses, expiresAt }, now) {
  if (revoked) return 'revoked';
  if (uses >= maxUses) return 'used_up';
  return now < expiresAt ? 'open' : 'expired';
}

/** The open codes that would let a member back in: the one they joined with, or all that an admin can read. */
export function openCodesKnownTo(member, joinCodes, now) {
  return joinCodes.filter(
    (joinCode) =>
      joinCodeState(joinCode, now) === 'open' &&
      (member.role === 'admin' || member.joinedWith === joinCode.code),
  );
}
