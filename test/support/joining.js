import { randomUUID } from 'node:crypto';

export const newcomer = (name) => ({
  name,
  email: `${randomUUID().slice(0, 8)}@example.test`,
  password: randomUUID(),
});

export async function createJoinCode(admin, terms) {
  return (await admin.call('createJoinCode', { role: 'staff', expiresInDays: 7, maxUses: 1, ...terms })).code;
}
