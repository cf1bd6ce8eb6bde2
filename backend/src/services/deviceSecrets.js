import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { idField } from '@picket/core';
import { orgRefs } from '../db/refs.js';
import { unauthenticated } from '../errors.js';

// A secret is 256 random bits, so a fast hash is as safe as a slow one.
const hashOf = (secret) => createHash('sha256').update(secret).digest('hex');

export const staleCredentials = () =>
  unauthenticated('These device credentials are not valid', { reason: 'credentials-stale' });

export const brokerUserOf = (org, deviceId) => `${org.id}.${deviceId}`;

export function makeSecret() {
  const secret = randomBytes(32).toString('base64url');
  return { secret, hash: hashOf(secret) };
}

/** The organization and the stored record of the secret last issued to a device, whatever its `state`. */
export async function matchSecret({ db }, { brokerUser, secret }, otherRefs = () => []) {
  const ids = brokerUser.split('.');
  if (ids.length !== 2 || !ids.every((id) => idField.safeParse(id).success)) throw staleCredentials();

  const org = orgRefs(db, ids[0]);
  const [stored, ...others] = await db.getAll(org.deviceSecrets.doc(ids[1]), ...otherRefs(org, ids[1]));
  const { hash, ...record } = stored.data() ?? {};
  if (!hash || !timingSafeEqual(Buffer.from(hash), Buffer.from(hashOf(secret)))) throw staleCredentials();
  return { org, record, others };
}
