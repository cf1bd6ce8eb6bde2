import { ADMINS, BY_TAG, createAccessWorld, EVERYONE, MANAGERS, MEMBERS } from '../support/accessWorld.js';
import { readdirSync, readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { unique } from '@picket/core';
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore';
import { ORG_COLLECTIONS } from '../../backend/src/db/refs.js';
import { dataOf } from '../support/database.js';
import { newcomer } from '../support/joining.js';
import { enrolPhone } from '../support/tracking.js';

const RULES = readFileSync(new URL('../../firestore.rules', import.meta.url), 'utf8');
const BACKEND_SOURCE = new URL('../../backend/src/', import.meta.url);
const OWNER = 'staffWithTag';

/** Who may do what in every collection. A personal document is OWNER's. What is not listed is denied to all. */
const COLLECTION_ACCESS = {
  accounts: { get: [OWNER] },
  joinGuesses: {},
  orgs: { get: MEMBERS },
  alerts: { get: BY_TAG, list: MANAGERS },
  assets: { get: BY_TAG, list: MANAGERS },
  movements: { get: BY_TAG, list: BY_TAG },
  sites: { get: MEMBERS, list: MEMBERS },
  tags: { get: MEMBERS, list: MEMBERS },
  members: { get: [...ADMINS, OWNER], list: ADMINS, update: [OWNER] },
  deletionRequests: { get: [...ADMINS, OWNER], list: ADMINS, delete: [OWNER] },
  devices: { get: [...ADMINS, OWNER], list: ADMINS },
  joinCodes: { get: ADMINS, list: ADMINS },
  beaconIndex: {},
  deviceSecrets: {},
  formerMembers: {},
  jobs: {},
  outbox: {},
  scans: {},
};

const OPERATIONS = {
  get: (db, { ref }) => getDocFromServer(doc(db, ref.path)),
  list: (db, { ref }) => getDocsFromServer(collection(db, ref.parent.path)),
  listAcrossOrganizations: (db, { ref }) => getDocsFromServer(collectionGroup(db, ref.parent.id)),
  create: (db, sample) =>
    setDoc(doc(collection(db, sample.ref.parent.path)), JSON.parse(JSON.stringify(sample.data()))),
  update: (db, { ref }) => updateDoc(doc(db, ref.path), { name: 'Changed' }),
  delete: (db, { ref }) => deleteDoc(doc(db, ref.path)),
};

let world, environment, clients, owner;

async function clientOf({ userId }) {
  if (!userId) return environment.unauthenticatedContext().firestore();
  const member = await dataOf(world.org.members.doc(userId));
  return environment.authenticatedContext(userId, { auth_time: member?.revokedSignIns[0] ?? 1 }).firestore();
}

beforeAll(async () => {
  setLogLevel('silent');
  world = await createAccessWorld();
  const { backend, org, callers } = world;
  owner = callers[OWNER];
  await enrolPhone(backend, owner);
  await org.jobs.add({ name: 'stripTag' });
  await org.deletionRequests.doc(owner.userId).set({ userId: owner.userId, status: 'pending' });
  await expect(backend.call('joinWithCode', { code: 'ZZZZZZZZ', ...newcomer('Ana') })).rejects.toThrow(
    'Code invalid',
  );

  environment = await initializeTestEnvironment({
    projectId: backend.auth.app.options.projectId,
    firestore: { rules: RULES },
  });
  clients = Object.fromEntries(
    await Promise.all(EVERYONE.map(async (name) => [name, await clientOf(callers[name])])),
  );
});
afterAll(() => environment.cleanup());

async function isAllowed(request) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}

async function whoMay(act) {
  const answers = await Promise.all(
    EVERYONE.map((name) => isAllowed(act(clients[name], world.callers[name].userId ?? 'nobody'))),
  );
  return EVERYONE.filter((_, index) => answers[index]);
}

/** A stored document of the first organization: the owner's, where they have one. */
async function sampleOf(name) {
  const { docs } = await world.backend.db.collectionGroup(name).get();
  const ours = docs.filter(({ ref }) => !ref.path.includes(world.other.orgId));
  return ours.find((each) => [each.id, each.get('userId')].includes(owner.userId)) ?? ours[0];
}

const inOrg = (db, ...path) => doc(db, 'orgs', world.orgId, ...path);
const listWhere =
  (name, ...filter) =>
  (db) =>
    getDocsFromServer(query(collection(db, 'orgs', world.orgId, name), where(...filter)));

test('every collection that the backend or the rules name has its row', () => {
  const source = readdirSync(BACKEND_SOURCE, { recursive: true })
    .filter((path) => path.endsWith('.js'))
    .map((path) => readFileSync(new URL(path, BACKEND_SOURCE), 'utf8'))
    .join();
  const named = [
    ...source.matchAll(/\.collection(?:Group)?\('(\w+)'\)/g),
    ...RULES.matchAll(/match \/(\w+)\/\{\w+\} \{/g),
  ];
  expect(Object.keys(COLLECTION_ACCESS).sort()).toEqual(
    unique([...ORG_COLLECTIONS, ...named.map(([, name]) => name)]).sort(),
  );
});

test.each(Object.entries(COLLECTION_ACCESS))('%s', async (name, access) => {
  const sample = await sampleOf(name);
  const found = {};
  for (const [operation, act] of Object.entries(OPERATIONS)) {
    const callers = await whoMay((db) => act(db, sample));
    if (callers.length > 0) found[operation] = callers;
  }
  expect(found).toEqual(access);
});

test.each(['assets', 'alerts'])('staff list %s by their own tags, and by no other', async (name) => {
  const byTags = (tagIds) => whoMay(listWhere(name, 'tagIds', 'array-contains-any', tagIds));
  expect(await byTags([world.tagId])).toEqual(BY_TAG);
  expect(await byTags([world.tagId, world.otherTagId])).toEqual(MANAGERS);
});

test('a member lists their own devices', async () => {
  expect(await whoMay(listWhere('devices', 'userId', '==', owner.userId))).toEqual([...ADMINS, OWNER]);
});

describe('their own member record', () => {
  const edit = (change) => isAllowed(updateDoc(inOrg(clients[OWNER], 'members', owner.userId), change));

  test('nobody gives themselves a role, a membership or an organization', async () => {
    const claim = { role: 'admin', tagIds: ['x'], orgId: world.orgId };
    expect(
      await whoMay((db, userId) => setDoc(inOrg(db, 'members', userId), claim, { merge: true })),
    ).toEqual([]);
    expect(await whoMay((db, userId) => setDoc(doc(db, 'accounts', userId), claim))).toEqual([]);
  });

  test.each(['José Ñúñez-O’Brien', '山田 太郎', 'x'.repeat(80)])(
    'each member may be named %s',
    async (name) => {
      expect(await whoMay((db, userId) => updateDoc(inOrg(db, 'members', userId), { name }))).toEqual(
        MEMBERS,
      );
    },
  );

  test.each([
    { role: 'admin' },
    { tagIds: ['x'] },
    { email: 'x@example.test' },
    { orgId: 'x' },
    { userId: 'x' },
    { revokedSignIns: [2] },
    { joinedWith: 'x' },
    { name: 'Sam', extra: true },
    { name: '' },
    { name: ' ' },
    { name: 'x'.repeat(81) },
    { name: 'Two\nlines' },
    { name: 7 },
    { name: deleteField() },
    { pushTokens: ['ios:'] },
    { pushTokens: ['ios:a', ''] },
    { pushTokens: ['ios:a b'] },
    { pushTokens: [7] },
    { pushTokens: [{ token: 'ios:a' }] },
    { pushTokens: [...'abcdefghijklmnopqrstu'] },
    { pushTokens: '' },
  ])('%j is refused', async (change) => {
    expect(await edit(change)).toBe(false);
  });

  test('a member may add and drop push tokens of a sensible length', async () => {
    for (const pushTokens of [['ios:a', 'android:b:c-d'], ['ios:a'], []]) {
      expect(await edit({ pushTokens })).toBe(true);
    }
    expect(await edit({ pushTokens: ['x'.repeat(9000)] })).toBe(false);
  });
});

describe('a deletion request', () => {
  const file = (db, userId, change) =>
    setDoc(inOrg(db, 'deletionRequests', userId), {
      id: userId,
      userId,
      orgId: world.orgId,
      requestedAt: serverTimestamp(),
      status: 'pending',
      ...change,
    });

  beforeEach(() => world.backend.db.recursiveDelete(world.org.deletionRequests));

  test('is filed by any member, once', async () => {
    expect(await whoMay(file)).toEqual(MEMBERS);
    expect(await whoMay(file)).toEqual([]);
  });

  test('is filed for nobody else', async () => {
    for (const name of EVERYONE.filter((each) => each !== OWNER)) {
      expect([name, await isAllowed(file(clients[name], owner.userId))]).toEqual([name, false]);
    }
  });

  test.each([
    { userId: 'another' },
    { orgId: 'another' },
    { status: 'done' },
    { requestedAt: new Date(0) },
    { extra: true },
  ])('with %j is refused', async (change) => {
    expect(await isAllowed(file(clients[OWNER], owner.userId, change))).toBe(false);
  });
});

test('re-tagging an asset changes who reads it, its history and its alerts', async () => {
  const { admin, drill, alert, tagId, otherTagId } = world;
  await admin.call('saveAsset', { id: drill.id, tagIds: [otherTagId] });
  const readers = [
    await whoMay((db) => getDocFromServer(inOrg(db, 'assets', drill.id))),
    await whoMay((db) => getDocsFromServer(collection(inOrg(db, 'assets', drill.id), 'movements'))),
    await whoMay((db) => getDocFromServer(inOrg(db, 'alerts', alert.id))),
  ];
  await admin.call('saveAsset', { id: drill.id, tagIds: [tagId] });
  expect(readers).toEqual(Array(3).fill([...MANAGERS, 'staffWithoutTag']));
});
