import { createAccessWorld, EVERYONE } from '../support/accessWorld.js';
import { ORG_COLLECTIONS } from '../../backend/src/db/refs.js';
import { routes } from '../../backend/src/routes/index.js';
import { pathsHolding } from '../support/database.js';
import { startSenders } from '../support/senders.js';
import { enrolPhone, minute } from '../support/tracking.js';
import { CALLABLE_ACCESS } from './callableAccess.js';

const SMUGGLED = 'smuggled-in';
const ID_FIELD = /^(id|code|brokerUser)$|Ids?$/;
const TOO_MANY = 30_000;

let senders, sharedWorld;
beforeAll(async () => {
  senders = await startSenders();
  sharedWorld = await createAccessWorld(senders.services);
});
afterAll(() => senders.close());

async function documentsOf(org) {
  const [own, ...lists] = await Promise.all([
    org.doc.get(),
    ...ORG_COLLECTIONS.map((name) => org[name].get()),
  ]);
  return Object.fromEntries(
    [own, ...lists.flatMap(({ docs }) => docs)].map((each) => [each.ref.path, each.data()]),
  );
}

/** 'refused', or else what the call answered or how it crashed. */
const outcomeOf = (call) =>
  call.then(
    (answer) => `answered ${JSON.stringify(answer)}`,
    (error) => (error.details?.refused ? 'refused' : error.stack),
  );

/** Copies of a value that each have one part spoiled: an id with slashes, or a text or list far too long. */
function spoiled(value, key = '') {
  if (typeof value === 'string') {
    const slashed = ID_FIELD.test(key) ? [`${value}/movements/x`, `../${value}`] : [];
    return [...slashed, value.padEnd(TOO_MANY, 'x')];
  }
  if (Array.isArray(value)) {
    return [Array(TOO_MANY).fill(value[0] ?? {}), ...spoiled(value[0], key).map((item) => [item])];
  }
  return Object.entries(value ?? {}).flatMap(([name, part]) =>
    spoiled(part, name).map((bad) => ({ ...value, [name]: bad })),
  );
}

test('every callable has its row', () => {
  expect(Object.keys(CALLABLE_ACCESS).sort()).toEqual(Object.keys(routes).sort());
});

describe.each(Object.entries(CALLABLE_ACCESS))('%s', (name, [allowed, inputFor, { ownWorld } = {}]) => {
  let world;
  beforeAll(async () => {
    world = ownWorld ? await createAccessWorld(senders.services) : sharedWorld;
  });
  const callAs = (caller, input) => world.callers[caller].call(name, input);
  const insiders = allowed === EVERYONE ? EVERYONE : allowed.filter((caller) => caller !== 'otherAdmin');

  test('other callers and spoiled input change nothing and learn nothing', async () => {
    const input = await inputFor(world);
    const before = await documentsOf(world.org);

    for (const caller of EVERYONE.filter((each) => !insiders.includes(each))) {
      const outcome = await outcomeOf(callAs(caller, { ...input, orgId: world.orgId }));
      expect({ caller, outcome }).toEqual({
        caller,
        outcome: allowed.includes(caller) ? expect.stringMatching(/^answered/) : 'refused',
      });
      expect(outcome).not.toMatch(new RegExp(`Drill|${world.tagId}|${world.orgId}`));
    }
    for (const bad of spoiled(input)) {
      const sent = JSON.stringify(bad).slice(0, 300);
      expect({ sent, outcome: await outcomeOf(callAs(allowed[0], bad)) }).toEqual({
        sent,
        outcome: 'refused',
      });
    }
    expect(await documentsOf(world.org)).toEqual(before);
  });

  test(`answers ${insiders.join(', ')}, and stores no extra field`, async () => {
    const extras = Object.fromEntries(
      ['extra', 'orgId', 'userId', 'role', 'status', 'createdBy', 'ackBy'].map((field) => [field, SMUGGLED]),
    );
    for (const caller of insiders) await callAs(caller, { ...extras, ...(await inputFor(world)) });
    expect(pathsHolding(await documentsOf(world.org), SMUGGLED)).toEqual([]);
  });
});

describe('across organizations', () => {
  test("another organization's tag is refused wherever tags are given", async () => {
    const { admin, other, drill, callers } = sharedWorld;
    const tagIds = [(await other.admin.call('saveTag', { name: 'Theirs' })).id];
    const inputs = {
      saveAsset: { name: 'Saw', tagIds },
      tagAssets: { assetIds: [drill.id], addTagIds: tagIds },
      updateMember: { userId: callers.manager.userId, tagIds },
      createJoinCode: { role: 'staff', tagIds, expiresInDays: 1, maxUses: 1 },
    };
    for (const [name, input] of Object.entries(inputs)) {
      await expect(admin.call(name, input)).rejects.toThrow('Choose the tags again');
    }
  });

  test("a phone cannot report another organization's beacon, nor pass as one of its phones", async () => {
    const { backend, other, orgId, phone, drill } = sharedWorld;
    const sightings = [drill.sighting(0, minute(1))];
    expect(await (await enrolPhone(backend, other.admin)).report(sightings)).toMatchObject({ accepted: 0 });

    const { secret } = await other.admin.call('registerDevice', {
      deviceId: phone.deviceId,
      platform: 'ios',
    });
    const input = { brokerUser: `${orgId}.${phone.deviceId}`, secret, sentAt: backend.now, sightings };
    for (const name of ['reportSightings', 'checkInDevice', 'signOutDevice']) {
      await expect(backend.call(name, input)).rejects.toMatchObject({ code: 'unauthenticated' });
    }
    expect((await drill.read()).status).toBe('off_site');
  });
});
