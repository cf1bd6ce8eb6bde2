import { randomUUID } from 'node:crypto';
import { stageMember } from '../../backend/src/services/members.js';
import { stageOrganization } from '../../backend/src/services/organizations.js';

/**
 * A new organization with one admin. Each member is `{ userId, name, email, password, call }`, where
 * `call(name, data)` calls a function as that member.
 */
export async function createCompany(backend, { name = 'Test Works', timeZone = 'America/Chicago' } = {}) {
  async function commit(stage) {
    const batch = backend.db.batch();
    const staged = stage(batch);
    await batch.commit();
    return staged;
  }

  const org = await commit((batch) => stageOrganization(backend.context(), batch, { name, timeZone }));

  async function addMember({ role = 'staff', tagIds = [], name: memberName = `Test ${role}` } = {}) {
    const login = { email: `${role}-${randomUUID().slice(0, 8)}@example.test`, password: randomUUID() };
    const { uid: userId } = await backend.auth.createUser(login);
    const member = { userId, name: memberName, email: login.email, role, tagIds };
    await commit((batch) => stageMember(backend.context({ org }), batch, member));
    return { ...member, ...login, call: await backend.signIn({ userId, ...login }) };
  }

  return { backend, org, orgId: org.id, admin: await addMember({ role: 'admin' }), addMember };
}
