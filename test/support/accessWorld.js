import { isolatedBackend } from './backends.js';
import { createCompany } from './company.js';
import { createJoinCode } from './joining.js';
import { createYards, enrolPhone, minute, MORNING } from './tracking.js';

export const ADMINS = ['admin'];
export const MANAGERS = [...ADMINS, 'manager'];
export const BY_TAG = [...MANAGERS, 'staffWithTag'];
export const MEMBERS = [...BY_TAG, 'staffWithoutTag'];
export const EVERYONE = [...MEMBERS, 'removedAdmin', 'adminOnRevokedPhone', 'otherAdmin', 'nobody'];

/** A company whose tagged `drill` has left its site, a second company, and one of each kind of caller. */
export async function createAccessWorld(services) {
  const backend = Object.assign(isolatedBackend(services), { now: MORNING });
  const [yards, other] = await Promise.all([createYards(backend), createCompany(backend, { name: 'Rival' })]);
  const { admin, addMember } = yards;
  const { id: tagId } = await admin.call('saveTag', { name: 'Tools' });
  const { id: otherTagId } = await admin.call('saveTag', { name: 'IT' });

  const callers = {
    admin,
    manager: await addMember({ role: 'manager' }),
    staffWithTag: await addMember({ tagIds: [tagId] }),
    staffWithoutTag: await addMember({ tagIds: [otherTagId] }),
    removedAdmin: await addMember({ role: 'admin', tagIds: [tagId] }),
    adminOnRevokedPhone: await addMember({ role: 'admin', tagIds: [tagId] }),
    otherAdmin: other.admin,
    nobody: { call: backend.call },
  };
  await admin.call('removeMember', { userId: callers.removedAdmin.userId });
  await admin.call('revokeDevice', await enrolPhone(backend, callers.adminOnRevokedPhone));

  const drill = await yards.addAsset({ name: 'Drill', tagIds: [tagId] });
  await drill.see(0, minute(0));
  await drill.see(900, minute(0.5));
  const [alert] = await yards.alerts();
  return { ...yards, other, callers, tagId, otherTagId, drill, alert, code: await createJoinCode(admin) };
}
