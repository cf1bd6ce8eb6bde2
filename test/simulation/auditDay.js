// Each check gives a sentence for everything that it finds wrong.
import '../../dev/localEnvironment.js';
import { canSee, groupBy, SECOND_MS, UNKNOWN_AFTER_MS } from '@picket/core';
import { unpackSightings } from '../../backend/src/db/scans.js';
import { roundAt } from './planDay.js';
import { recordsOf } from '../support/database.js';

const UNCORRECTED_CLOCK_ERROR_MS = 30 * SECOND_MS;
const ASSET_NAMES = /tool-\d+/g;

/** Every crossing that really happened, oldest first. */
function trueCrossings({ id: assetId, places }) {
  return places.flatMap((siteId, round) => {
    if (round === 0 || siteId === places[round - 1]) return [];
    return [
      { assetId, round, type: 'left', siteId: places[round - 1] },
      { assetId, round, type: 'returned', siteId },
    ].filter((crossing) => crossing.siteId);
  });
}

/** The true crossing that a stored movement or alert tells of; undefined if there was none. */
function crossingBehind({ crossings }, { assetId, siteId, type, at, createdAt }) {
  const round = roundAt((at ?? createdAt).toMillis());
  const latest = crossings.get(assetId).findLast((one) => one.siteId === siteId && one.round <= round);
  return latest?.type === type ? latest : undefined;
}

const tell = ({ assetId, type, siteId }) => `${assetId} ${type} ${siteId}`;

function lostSightings({ sent, scans, seen }) {
  const stored = groupBy(
    scans.flatMap(({ sightings }) => Object.values(sightings).flatMap(unpackSightings)),
    ({ id }) => id,
  );
  const isKept = ({ id, seenAt }) =>
    stored.get(id)?.length === 1 && Math.abs(stored.get(id)[0].seenAt - seenAt) <= UNCORRECTED_CLOCK_ERROR_MS;
  return [
    ...seen.rejected.map(({ id, reason }) => `${id} was rejected: ${reason}`),
    ...sent.filter((sighting) => !isKept(sighting)).map(({ id }) => `${id} is not stored once, at its time`),
  ];
}

function falseOrDoubled(day) {
  return ['alerts', 'movements'].flatMap((kind) =>
    [...groupBy(day[kind], (record) => crossingBehind(day, record))].flatMap(([crossing, records]) => {
      if (!crossing) return records.map((record) => `${kind} hold "${tell(record)}", which did not happen`);
      return records.length > 1 ? [`${kind} hold "${tell(crossing)}" ${records.length} times`] : [];
    }),
  );
}

/** A crossing must be noticed when the asset was reported on time just before it and just after. */
function missedCrossings(day) {
  const prompt = day.sent.filter(({ id }) => day.seen.promptIds.has(id));
  const watched = new Set(prompt.map(({ assetId, seenAt }) => `${assetId} ${roundAt(seenAt)}`));
  const heldBack = day.movements.filter((movement) => movement.heldBack === 'cooldown');
  const noticed = new Set([...day.alerts, ...heldBack].map((record) => crossingBehind(day, record)));
  return [...day.crossings.values()]
    .flat()
    .filter(
      ({ assetId, round }) => watched.has(`${assetId} ${round - 1}`) && watched.has(`${assetId} ${round}`),
    )
    .filter((crossing) => !noticed.has(crossing))
    .map((crossing) => `"${tell(crossing)}" in round ${crossing.round} was missed`);
}

function wrongStatuses({ plan, sent, assets, backend }) {
  const sightingsOf = groupBy(sent, ({ assetId }) => assetId);
  const stored = new Map(
    assets.map(({ id, status, currentSiteId }) => [id, `${status} at ${currentSiteId}`]),
  );
  return plan.assets.flatMap(({ id, places }) => {
    const lastSeenAt = Math.max(...sightingsOf.get(id).map(({ seenAt }) => seenAt));
    const siteId = places[roundAt(lastSeenAt)];
    const placed = siteId ? 'on_site' : 'off_site';
    const truth = `${backend.now - lastSeenAt >= UNKNOWN_AFTER_MS ? 'unknown' : placed} at ${siteId}`;
    return stored.get(id) === truth ? [] : [`${id} is ${stored.get(id)}, not ${truth}`];
  });
}

function wrongNotices({ members, tagIdsOf, alerts, seen }) {
  const assetIdOf = new Map(alerts.map(({ id, assetId }) => [id, assetId]));
  return members.flatMap((member) => {
    const sees = (assetId) => canSee(member, { tagIds: tagIdsOf.get(assetId) });
    const owed = [...seen.notices.values()].filter(({ alertIds }) =>
      alertIds.some((id) => sees(assetIdOf.get(id))),
    );
    const received = {
      mails: member.mails.map(({ subject, text, html }) => `${subject} ${text} ${html}`),
      pushes: member.pushes.map(({ message, data }) => `${message} ${JSON.stringify(data)}`),
    };
    return Object.entries(received).flatMap(([kind, texts]) => [
      ...(texts.length === owed.length
        ? []
        : [`${member.email} got ${texts.length} ${kind}, not ${owed.length}`]),
      ...(new Set(texts).size === texts.length ? [] : [`${member.email} got one of their ${kind} twice`]),
      ...texts
        .flatMap((text) => text.match(ASSET_NAMES) ?? [])
        .filter((assetId) => !sees(assetId))
        .map((assetId) => `${member.email} was told of ${assetId}`),
    ]);
  });
}

function unannouncedAlerts({ alerts, seen }) {
  const announced = groupBy(
    [...seen.notices.values()].flatMap(({ alertIds, reminder }) => (reminder ? [] : alertIds)),
    (id) => id,
  );
  return alerts
    .filter(({ id }) => announced.get(id)?.length !== 1)
    .map((alert) => `"${tell(alert)}" is not in one notice`);
}

const CHECKS = [
  lostSightings,
  falseOrDoubled,
  missedCrossings,
  wrongStatuses,
  unannouncedAlerts,
  wrongNotices,
];

export async function auditDay(run) {
  const { backend, org, plan, members, seen } = run;
  const day = {
    ...run,
    sent: plan.phones.flatMap(({ scans }) => scans.flat()),
    crossings: new Map(plan.assets.map((asset) => [asset.id, trueCrossings(asset)])),
    assets: await recordsOf(org.assets),
    alerts: await recordsOf(org.alerts),
    scans: await recordsOf(org.scans),
    movements: (await backend.db.collectionGroup('movements').get()).docs.map((movement) => ({
      ...movement.data(),
      assetId: movement.ref.parent.parent.id,
    })),
  };
  return {
    problems: CHECKS.flatMap((check) => check(day)),
    counts: {
      sightings: day.sent.length,
      uploads: seen.uploads,
      ...Object.fromEntries(
        [...groupBy(run.faults, (fault) => fault)].map(([fault, { length }]) => [fault, length]),
      ),
      crossings: [...day.crossings.values()].flat().length,
      movements: day.movements.length,
      reportedLate: day.movements.filter(({ reportedLate }) => reportedLate).length,
      alerts: day.alerts.length,
      reminders: [...seen.notices.values()].filter(({ reminder }) => reminder).length,
      mails: members.flatMap(({ mails }) => mails).length,
      pushes: members.flatMap(({ pushes }) => pushes).length,
    },
  };
}
