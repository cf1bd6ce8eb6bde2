import { HttpsError } from 'firebase-functions/https';

const ROLE_REFUSALS = {
  admin: 'Only an admin can do that',
  manager: 'Only an admin or a manager can do that',
};

/** A refusal whose message is written for the user. `details` may name a `field` and a `reason`. */
export const refusal = (code, message, details) =>
  new HttpsError(code, message, { ...details, refused: true });

export const invalid = (message, details) => refusal('invalid-argument', message, details);
export const notFound = (message, details) => refusal('not-found', message, details);
export const conflict = (message, details) => refusal('already-exists', message, details);
export const blocked = (message, details) => refusal('failed-precondition', message, details);
export const forbidden = (message, details) => refusal('permission-denied', message, details);
export const unauthenticated = (message, details) => refusal('unauthenticated', message, details);

export const signedOut = () => unauthenticated('Sign in first', { reason: 'signed-out' });
export const lacksRole = (leastRole) => forbidden(ROLE_REFUSALS[leastRole]);
export const deviceGone = () => notFound('That device no longer exists');
export const deviceOfAnother = () => forbidden('That device belongs to someone else');
export const deviceSignedOut = () => unauthenticated('Device signed out', { reason: 'device-revoked' });
