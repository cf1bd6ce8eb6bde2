import { countOf, groupBy, inOrderOfEvents, storyOf, unique } from '@picket/core';
import { isLongBefore, timeWords } from './times.js';

const LOOKS = {
  left: { label: 'Left site', tone: 'bad' },
  returned: { label: 'Returned', tone: 'good' },
  round_trip: { label: 'Left and returned', tone: 'good' },
  moved: { label: 'Moved', tone: 'brand' },
  found: { label: 'Missing asset found', tone: 'warn' },
};
const REMINDERS = {
  left: { label: 'Still out', tone: 'bad', state: 'still out', preposition: 'of' },
  returned: { label: 'Back on site', tone: 'good', state: 'back on site', preposition: 'at' },
};

function reminderHeadline(alerts) {
  const byType = groupBy(alerts, ({ type }) => type);
  const types = Object.keys(REMINDERS).filter((type) => byType.has(type));
  const parts = types.map((type) => {
    const same = byType.get(type);
    const { state, preposition } = REMINDERS[type];
    const assets = unique(same.map(({ assetId }) => assetId)).length;
    const sites = unique(same.map(({ siteName }) => siteName));
    const subject = assets === 1 ? `${same[0].assetName} is` : `${countOf(assets, 'asset')} are`;
    return sites.length === 1 ? `${subject} ${state} ${preposition} ${sites[0]}` : `${subject} ${state}`;
  });
  const { label, tone } = REMINDERS[types[0]];
  return { label, tone, headline: parts.join(', ') };
}

/** Where an asset was heard. A reminder is about now, so it tells of the latest sighting. */
function sightingOf({ asset, lat, lng, accuracyM, createdAt }, reminder) {
  if (!reminder || !asset?.lastSeenAt) return { lat, lng, accuracyM, at: createdAt };
  return { lat: asset.lastLat, lng: asset.lastLng, accuracyM: asset.lastAccuracyM, at: asset.lastSeenAt };
}

/** When nobody saw the assets go, the latest time at which one was still there. */
function unwatchedSince(trips) {
  const departures = trips.map(({ alerts }) => alerts.findLast(({ type }) => type === 'left'));
  const unwatched = (left) =>
    left?.lastSeenThereAt && isLongBefore(left.lastSeenThereAt, left.leftAt ?? left.createdAt);
  return departures.every(unwatched) ? Math.max(...departures.map((left) => left.lastSeenThereAt)) : null;
}

/** What one person is told about the alerts that they may see. Push and mail both word this. */
export function composeNotice({ entry, organization, alerts, now }) {
  const { kind, headline, trips } = storyOf(alerts);
  const latest = [...alerts].sort(inOrderOfEvents).at(-1);
  const heldUntilAlertHours = !entry.reminder && alerts.every(({ leftAt }) => leftAt);
  return {
    id: entry.id,
    ...(entry.reminder ? reminderHeadline(alerts) : { ...LOOKS[kind], headline }),
    reminder: entry.reminder,
    at: entry.reminder ? entry.createdAt : latest.createdAt,
    leftAt: heldUntilAlertHours ? Math.max(...alerts.map(({ leftAt }) => leftAt)) : null,
    lastSeenThereAt: entry.reminder || kind !== 'left' ? null : unwatchedSince(trips),
    trips: trips.map((trip) => ({ ...trip, sighting: sightingOf(trip.alerts.at(-1), entry.reminder) })),
    target: alerts.length === 1 ? { alertId: latest.id } : { groupId: entry.groupId },
    organizationName: organization.name,
    times: timeWords(organization.timeZone, now),
    now,
  };
}

/** What, where and when, as one sentence. */
export function sentenceOf({ headline, reminder, at, leftAt, lastSeenThereAt, times }) {
  if (reminder) return `${headline}, as of ${times.full(at)}.`;
  if (leftAt) return `${headline} ${times.inSentence(leftAt)}, and had not returned when alert hours began.`;
  if (lastSeenThereAt) {
    return `${headline}: seen outside ${times.inSentence(at)}, last seen there ${times.inSentence(lastSeenThereAt)}.`;
  }
  return `${headline} ${times.inSentence(at)}.`;
}
