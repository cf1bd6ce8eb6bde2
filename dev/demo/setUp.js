import { orgRefs } from '@picket/backend/src/db/refs.js';
import { foundOrganization } from '@picket/backend/src/services/founding.js';
import { beaconFields, DAY_MS } from '@picket/core';
import { seededRandom } from '../seededRandom.js';
import { boundaryOfPlot } from '../world/places.js';
import { callerFor } from './caller.js';
import { enrolPhone } from './colleaguePhone.js';
import { BEACON_UUID, COMPANY_NAME, PASSWORD, PEOPLE, PLACES } from './company.js';
import { EQUIPMENT, NOTES, WITHOUT_BEACON } from './equipment.js';

const AGE_MS = 12 * DAY_MS;

async function found(services, email, now) {
  const { orgId, userId } = await foundOrganization(
    { ...services, now },
    {
      name: COMPANY_NAME,
      // Times in notices then agree with the clock on the simulated phone.
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      adminName: PEOPLE.admin.name,
      adminEmail: email,
    },
  );
  await services.auth.updateUser(userId, { password: PASSWORD });
  return { org: orgRefs(services.db, orgId), call: callerFor(services, { userId, email }) };
}

async function hire(services, asAdmin, { name, email, role, tagIds }, now) {
  const { code } = await asAdmin('createJoinCode', { role, tagIds, expiresInDays: 7, maxUses: 1 });
  await callerFor(services)('joinWithCode', { code, name, email, password: PASSWORD }, now);
  const { uid: userId } = await services.auth.getUserByEmail(email);
  return callerFor(services, { userId, email });
}

async function registerEquipment(asAdmin, org) {
  const random = seededRandom(60);
  const assets = Object.entries(EQUIPMENT).flatMap(([tag, places], tagIndex) =>
    Object.entries(places).map(([name, place], index) => ({
      id: org.assets.doc().id,
      name,
      tag,
      place,
      beacon: { uuid: BEACON_UUID, major: tagIndex + 1, minor: index + 1 },
    })),
  );
  const rows = assets.map(({ id, name, tag, beacon }) => {
    const serial = `${tag.slice(0, 2).toUpperCase()}-${Math.floor(100_000 + random() * 900_000)}`;
    return {
      id,
      isNew: true,
      values: { name, tags: [tag], serial, notes: NOTES[name] ?? '', ...beaconFields(beacon) },
    };
  });
  await asAdmin('importAssets', {
    rows: [...rows, { id: org.assets.doc().id, isNew: true, values: WITHOUT_BEACON }],
  });
  return assets;
}

/** Founds the demo company as its admin would have, some days ago: tags, sites, people, phones and assets. */
export async function setUpCompany(services, mailDomain) {
  const foundedAt = Date.now() - AGE_MS;
  const { org, call: callAsAdmin } = await found(services, `admin@${mailDomain}`, foundedAt);
  const asAdmin = (name, data) => callAsAdmin(name, data, foundedAt);

  const tagIdOf = {};
  for (const name of Object.keys(EQUIPMENT)) tagIdOf[name] = (await asAdmin('saveTag', { name })).id;
  for (const place of Object.values(PLACES).filter(({ site }) => site)) {
    await asAdmin('saveSite', { ...place.site, ...boundaryOfPlot(place) });
  }

  const people = {};
  for (const [key, { name, role, tags, phone }] of Object.entries(PEOPLE)) {
    const person = { name, role, email: `${key}@${mailDomain}`, tagIds: tags.map((tag) => tagIdOf[tag]) };
    const call = role === 'admin' ? callAsAdmin : await hire(services, asAdmin, person, foundedAt);
    people[key] = { ...person, call, report: await enrolPhone(call, phone, foundedAt) };
  }

  const newcomers = { role: 'staff', tagIds: people.staff.tagIds, expiresInDays: 14, maxUses: 25 };
  const { code: joinCode } = await callAsAdmin('createJoinCode', newcomers);
  return { org, people, joinCode, assets: await registerEquipment(asAdmin, org) };
}
