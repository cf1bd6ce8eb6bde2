import { randomUUID } from 'node:crypto';
import { ADMINS, BY_TAG, EVERYONE, MANAGERS, MEMBERS } from '../support/accessWorld.js';
import { createJoinCode, newcomer } from '../support/joining.js';
import { east } from '../support/tracking.js';

const circle = () => ({ name: randomUUID(), shape: 'circle', center: east(9000), radiusM: 50 });
const saved = async ({ admin }, name, record) => (await admin.call(name, record)).id;

async function phoneOf(member) {
  const deviceId = randomUUID();
  const { brokerUser, secret } = await member.call('registerDevice', { deviceId, platform: 'ios' });
  return { deviceId, credentials: { brokerUser, secret } };
}
const phoneIdOf = async (member) => ({ deviceId: (await phoneOf(member)).deviceId });
const phoneId = ({ callers }) => phoneIdOf(callers.staffWithTag);
const phoneCredentials = async ({ callers }) => (await phoneOf(callers.staffWithTag)).credentials;

// The other organization's admin is answered, but acts on their own organization alone.
const orAtHome = (callers) => [...callers, 'otherAdmin'];

/** Every callable: who is answered, and a valid input whose ids all belong to the first organization. */
export const CALLABLE_ACCESS = {
  acknowledgeAlerts: [BY_TAG, ({ alert }) => ({ alertIds: [alert.id] })],
  getDeliveryChannels: [orAtHome(ADMINS), () => ({})],

  saveAsset: [
    MANAGERS,
    ({ drill, tagId }) => ({
      id: drill.id,
      name: 'Drill',
      notes: randomUUID(),
      serial: 'S1',
      tagIds: [tagId],
    }),
  ],
  deleteAssets: [orAtHome(MANAGERS), async (world) => ({ assetIds: [(await world.addAsset()).id] })],
  tagAssets: [
    MANAGERS,
    async (world) => ({
      assetIds: [(await world.addAsset()).id],
      addTagIds: [world.tagId],
      removeTagIds: [world.otherTagId],
    }),
  ],
  markMissing: [orAtHome(MANAGERS), async (world) => ({ assetIds: [(await world.addAsset()).id] })],
  importAssets: [
    orAtHome(MANAGERS),
    ({ drill }) => ({
      rows: [{ id: drill.id, isNew: false, values: { notes: randomUUID(), tags: ['Tools'] } }],
    }),
  ],
  listSightings: [BY_TAG, ({ drill }) => ({ assetId: drill.id })],

  saveSite: [MANAGERS, ({ B }) => ({ id: B, name: randomUUID(), vertices: [] })],
  deleteSite: [orAtHome(MANAGERS), async (world) => ({ id: await saved(world, 'saveSite', circle()) })],

  saveTag: [MANAGERS, ({ otherTagId }) => ({ id: otherTagId, name: randomUUID() })],
  deleteTag: [
    orAtHome(MANAGERS),
    async (world) => ({ id: await saved(world, 'saveTag', { name: randomUUID() }) }),
  ],
  listTagHolders: [orAtHome(MANAGERS), () => ({})],

  registerDevice: [orAtHome(MEMBERS), () => ({ deviceId: randomUUID(), platform: 'ios', model: 'A phone' })],
  savePushToken: [['staffWithTag'], async (world) => ({ ...(await phoneId(world)), token: 'ios:token' })],
  rotateDevice: [ADMINS, phoneId],
  revokeDevice: [ADMINS, async ({ addMember }) => phoneIdOf(await addMember())],
  // A device's secret or a join code stands in for the sign-in here.
  checkInDevice: [EVERYONE, phoneCredentials],
  signOutDevice: [EVERYONE, phoneCredentials],
  reportSightings: [
    EVERYONE,
    async (world) => ({ ...(await phoneCredentials(world)), sentAt: world.backend.now, sightings: [] }),
  ],
  joinWithCode: [EVERYONE, async ({ admin }) => ({ code: await createJoinCode(admin), ...newcomer('Ana') })],

  createJoinCode: [
    ADMINS,
    ({ tagId }) => ({ draftId: randomUUID(), role: 'admin', tagIds: [tagId], expiresInDays: 1, maxUses: 1 }),
  ],
  revokeJoinCode: [ADMINS, async ({ admin }) => ({ code: await createJoinCode(admin) })],
  mailJoinCode: [ADMINS, ({ code }) => ({ code, addresses: 'ana@example.test' })],
  updateMember: [
    ADMINS,
    async ({ addMember, tagId }) => ({
      userId: (await addMember()).userId,
      role: 'manager',
      tagIds: [tagId],
    }),
  ],
  removeMember: [ADMINS, async ({ addMember }) => ({ userId: (await addMember()).userId })],
  saveOrganization: [orAtHome(ADMINS), () => ({ name: randomUUID(), timeZone: 'Europe/Oslo' })],

  deleteAccount: [['removedAdmin'], () => ({}), { ownWorld: true }],
  deleteOrganization: [ADMINS, () => ({ name: 'Test Works' }), { ownWorld: true }],
};
