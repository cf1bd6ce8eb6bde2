import { randomInt, randomUUID } from 'node:crypto';
import { beaconFields, chunk, LIMITS, offsetBy } from '@picket/core';

function sightingOf(beacon, seenAt) {
  return {
    id: randomUUID(),
    ...beaconFields(beacon),
    ...offsetBy(beacon.position, { eastM: randomInt(-2, 3), northM: randomInt(-2, 3) }),
    accuracyM: randomInt(5, 14),
    rssi: randomInt(-84, -58),
    seenAt,
  };
}

/** Enrols a member's phone. Gives `report(beacons, now)`, which uploads a walk past those beacons. */
export async function enrolPhone(call, [platform, model], enrolledAt) {
  const deviceId = randomUUID();
  const register = (now) => call('registerDevice', { deviceId, platform, model, appVersion: '1.0.0' }, now);
  let credentials = await register(enrolledAt);
  await call('savePushToken', { deviceId, token: `${platform}:${randomUUID()}` }, enrolledAt);

  async function callAsDevice(name, data, now) {
    try {
      return await call(name, { ...credentials, ...data }, now);
    } catch (error) {
      if (error.details?.reason !== 'credentials-stale') throw error;
      credentials = await register(now);
      return call(name, { ...credentials, ...data }, now);
    }
  }

  return async function report(beacons, now) {
    if (beacons.length === 0) await callAsDevice('checkInDevice', { scannedAgoMs: 0 }, now);
    for (const batch of chunk(beacons, LIMITS.sightingsPerUpload)) {
      const sightings = batch.map((beacon) => sightingOf(beacon, now));
      const { rejected } = await callAsDevice('reportSightings', { sentAt: now, sightings }, now);
      if (rejected.length > 0) throw new Error(`A demo sighting was rejected: ${rejected[0].reason}`);
    }
  };
}
