import { DAY_MS, HOUR_MS, LIMITS, SECOND_MS } from '@picket/core';

const CLOCK_ERRORS_MS = [0, -3 * HOUR_MS, 20 * SECOND_MS, DAY_MS, 0, -25 * SECOND_MS];
const FAULTS = ['dropped', 'unanswered', 'doubled', 'offline', 'rotated'];
const FAULT_CHANCE = 0.3;
const LONGEST_OFFLINE_ROUNDS = 8;

/** The fault, if any, that a phone meets in each round. */
export function planFaults(random, rounds) {
  const faults = [];
  while (faults.length < rounds) {
    const fault = random() < FAULT_CHANCE ? FAULTS[Math.floor(random() * FAULTS.length)] : null;
    faults.push(...Array(fault === 'offline' ? Math.ceil(random() * LONGEST_OFFLINE_ROUNDS) : 1).fill(fault));
  }
  return faults.slice(0, rounds);
}

/**
 * A member's phone, which uploads as the app does: oldest first, a batch at a time, and an unanswered batch
 * again unchanged. `onAnswer(batch, receipt)` hears of every batch that the server answers.
 */
export async function startPhone({ backend, admin, member, number, onAnswer }) {
  const deviceId = `phone-${number}`;
  const token = `android:token-of-${member.userId}`;
  const clockError = CLOCK_ERRORS_MS[number % CLOCK_ERRORS_MS.length];
  const enrol = () => member.call('registerDevice', { deviceId, platform: 'android' });
  const queue = [];
  let batch = [];
  let credentials = await enrol();
  await member.call('savePushToken', { deviceId, token });

  async function send() {
    const sightings = batch.map((sighting) => ({ ...sighting, seenAt: sighting.seenAt + clockError }));
    const call = () =>
      backend.call('reportSightings', { ...credentials, sentAt: backend.now + clockError, sightings });
    try {
      return await call();
    } catch (error) {
      if (error.details?.reason !== 'credentials-stale') throw error;
      credentials = await enrol();
      return call();
    }
  }

  async function report(sightings, fault) {
    queue.push(...sightings);
    if (fault === 'offline') return;
    if (fault === 'rotated') await admin.call('rotateDevice', { deviceId });
    while (batch.length + queue.length > 0) {
      if (batch.length === 0) batch = queue.splice(0, LIMITS.sightingsPerUpload);
      if (fault === 'dropped') return;
      const receipts = await Promise.all(fault === 'doubled' ? [send(), send()] : [send()]);
      for (const receipt of receipts) onAnswer(batch, receipt);
      if (fault === 'unanswered') return;
      batch = [];
    }
  }

  return { token, report };
}
