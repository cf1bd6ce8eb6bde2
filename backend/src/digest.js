import { createHash } from 'node:crypto';

/** A short id that the same parts always give, and that does not reveal them. */
export const digest = (...parts) =>
  createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 24);
