import '../../dev/localEnvironment.js';
import { randomUUID } from 'node:crypto';
import { beaconFromKey, beaconKeyOf, MINUTE_MS, offsetBy } from '@picket/core';
import { movementsOf } from '../../backend/src/db/refs.js';
import { schedules } from '../../backend/src/schedules/index.js';
import { isolatedBackend } from './backends.js';
import { createCompany } from './company.js';
import { dataOf, recordsOf } from './database.js';

export const BEACON_UUID = '7a1c6e52-90b4-4d3f-8c21-5e0f6b9ad413';
/** Monday 11 January, 10:00 in Chicago. */
export const MORNING = Date.UTC(2027, 0, 11, 16);

/** A point this many metres east of site A's centre. Site B is at 3,000. */
export const east = (eastM) => offsetBy({ lat: 41.88, lng: -87.63 }, { eastM });
export const minute = (minutes) => MORNING + Math.round(minutes * MINUTE_MS);

/** Enrols a phone for a member. `report(sightings, extra)` uploads from it. */
export async function enrolPhone(backend, member) {
  const deviceId = randomUUID();
  const { brokerUser, secret } = await member.call('registerDevice', { deviceId, platform: 'android' });
  const report = (sightings, extra) =>
    backend.call('reportSightings', {
      brokerUser,
      secret,
      sentAt: backend.context().now,
      sightings,
      ...extra,
    });
  return { deviceId, report };
}

/** A company with a phone and two round sites of 100 m, `A` and `B`. Its clock starts at `MORNING`. */
export async function createYards(backend = Object.assign(isolatedBackend(), { now: MORNING })) {
  const company = await createCompany(backend);
  const { admin, org } = company;
  const addSite = async (name, eastM) =>
    (await admin.call('saveSite', { name, shape: 'circle', center: east(eastM), radiusM: 100 })).id;
  const A = await addSite('A', 0);
  const B = await addSite('B', 3000);
  const phone = await enrolPhone(backend, admin);
  let lastMinor = 0;

  async function addAsset(fields) {
    lastMinor += 1;
    const beacon = { beaconUuid: BEACON_UUID, beaconMajor: 1, beaconMinor: lastMinor };
    const { id } = await admin.call('saveAsset', { name: `Tool ${lastMinor}`, ...beacon, ...fields });
    const ref = org.assets.doc(id);
    const sighting = (eastM, seenAt, extra) => ({
      id: randomUUID(),
      ...beacon,
      ...east(eastM),
      accuracyM: 10,
      rssi: -65,
      seenAt,
      ...extra,
    });
    return {
      id,
      ref,
      sighting,
      /** Uploads one sighting, moving the clock on to it if it lies ahead. */
      see(eastM, seenAt, extra) {
        backend.now &&= Math.max(backend.now, seenAt);
        return phone.report([sighting(eastM, seenAt, extra)]);
      },
      read: () => dataOf(ref),
      movements: () => recordsOf(movementsOf(ref), 'at', 'type'),
      history: async () => (await admin.call('listSightings', { assetId: id })).sightings,
    };
  }

  return {
    ...company,
    A,
    B,
    phone,
    addAsset,
    alerts: () => recordsOf(org.alerts, 'createdAt', 'type'),
    notices: () => recordsOf(org.outbox, 'createdAt'),
    runSchedule(name, now) {
      backend.now = now;
      return schedules[name].run(backend.context());
    },
  };
}

/** Alerts or movements as "left A". */
export const inWords = (records) => records.map(({ type, siteName }) => `${type} ${siteName}`);

/** An asset of `createYards` as a beacon for the simulated phone. */
export const beaconOf = (asset) => beaconFromKey(beaconKeyOf(asset.sighting(0, 0)));
