import '../../dev/localEnvironment.js';
import { chunk, LIMITS } from '@picket/core';
import { schedules } from '../../backend/src/schedules/index.js';
import { seededRandom } from '../../dev/seededRandom.js';
import { isolatedBackend } from '../support/backends.js';
import { createCompany } from '../support/company.js';
import { startSenders } from '../support/senders.js';
import { auditDay } from './auditDay.js';
import { planFaults, startPhone } from './faultyPhone.js';
import { planDay, ROUND_MS, roundAt, roundStart, SCANS_WITHIN_MS } from './planDay.js';

const TAGS = ['Power', 'Survey', 'Lifting', 'Safety'];
// As shares of the day. They overlap, so each channel fails both alone and with the other.
const OUTAGES = { mailServer: [0.2, 0.45], gateway: [0.35, 0.6] };
// Free of faults, so that queues drain and the last retries fall due.
const CLOSING_ROUNDS = 2;

async function setUpCompany(backend, plan) {
  const company = await createCompany(backend);
  const { admin } = company;
  const tagIds = [];
  for (const name of TAGS) tagIds.push((await admin.call('saveTag', { name })).id);
  for (const { id, fields } of plan.sites) await admin.call('saveSite', { draftId: id, ...fields });

  // One in five has no tag: such an asset is hidden from staff, and such a member sees nothing.
  const nth = (list, i) => list.filter((_, position) => position === i % (list.length + 1));
  const rows = plan.assets.map(({ id, beacon }, i) => ({
    id,
    isNew: true,
    values: { name: id, tags: nth(TAGS, i), ...beacon },
  }));
  for (const part of chunk(rows, LIMITS.recordsPerCall)) await admin.call('importAssets', { rows: part });

  const staff = await Promise.all(
    plan.phones.slice(1).map((_, i) => company.addMember({ tagIds: nth(tagIds, i) })),
  );
  return {
    ...company,
    members: [admin, ...staff],
    tagIdsOf: new Map(plan.assets.map(({ id }, i) => [id, nth(tagIds, i)])),
  };
}

async function runDay(senders, { seed, ...size }, onRound) {
  const random = seededRandom(seed);
  const plan = planDay({ random, ...size });
  const faults = plan.phones.map(() => planFaults(random, size.rounds));
  const backend = Object.assign(isolatedBackend(senders.services), { now: roundStart(-1) });
  const company = await setUpCompany(backend, plan);

  const seen = { uploads: 0, rejected: [], promptIds: new Set(), notices: new Map() };
  function onAnswer(batch, { rejected }) {
    seen.uploads += 1;
    seen.rejected.push(...rejected);
    for (const { id, seenAt } of batch) if (roundAt(seenAt) === roundAt(backend.now)) seen.promptIds.add(id);
  }
  const phones = [];
  // In turn, because the emulator locks a whole collection for the query that finds a push token's holder.
  for (const [number, member] of company.members.entries()) {
    phones.push(await startPhone({ ...company, member, number, onAnswer }));
  }

  for (let round = 0; round < size.rounds + CLOSING_ROUNDS; round += 1) {
    for (const [server, [from, to]] of Object.entries(OUTAGES)) {
      senders[server].faults.down = round >= from * size.rounds && round < to * size.rounds;
    }
    backend.now = roundStart(round) + SCANS_WITHIN_MS;
    await Promise.all(
      phones.map((phone, i) => phone.report(plan.phones[i].scans[round] ?? [], faults[i][round])),
    );

    backend.now = roundStart(round) + ROUND_MS / 3;
    await schedules.markStaleAssets.run(backend.context());
    await schedules.sendFollowUps.run(backend.context());
    // Delivery removes an entry, so each is noted while it is there.
    for (const entry of (await company.org.outbox.get()).docs) seen.notices.set(entry.id, entry.data());
    await schedules.retryDeliveries.run(backend.context());
    onRound?.(round + 1, size.rounds + CLOSING_ROUNDS);
  }

  const members = company.members.map((member, i) => ({
    ...member,
    mails: senders.mailServer.mails.filter(({ to }) => to === member.email),
    pushes: senders.gateway.pushes.filter(({ token }) => token === phones[i].token),
  }));
  return auditDay({ ...company, members, plan, faults: faults.flat().filter(Boolean), seen });
}

/**
 * Runs a seeded working day through the real backend, with failing phones and senders, and checks the result
 * against the truth. Gives `{ counts, problems }`. `size` is `{ seed, phones, assets, sites, rounds }`.
 */
export async function simulateDay(size, onRound) {
  const senders = await startSenders();
  try {
    return await runDay(senders, size, onRound);
  } finally {
    await senders.close();
  }
}
