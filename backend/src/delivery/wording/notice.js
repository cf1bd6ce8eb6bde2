import { countOf, groupBy, storyOf, unique } from '@picket/core';
import { isLongBefore, timeWords } from './times.js';

const LOOKS = {
  left: { label: 'Left site', tone: 'bad' },
  returned: { label: 'Returned', tone: 'good' },
  round_trip: { label: 'Left and returned', tone: 'good' },
  moved: { label: 'Moved', tone: 'brand' },
  found: { label: 'Missing asset found', tone: 'warn' },
};
const JOURNEYS = ['moved', 'round_trip'];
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

/** The time of the crossing, which for an alert held until alert hours is before the alert's own. */
export const happenedAt = ({ leftAt, createdAt }) => leftAt ?? createdAt;

/** When a departed asset was last on site, if no phone saw it go. */
export const unwatchedSince = (alert) =>
  alert.lastSeenThereAt && isLongBefore(alert.lastSeenThereAt, happenedAt(alert))
    ? alert.lastSeenThereAt
    : null;

/** The times that the headline is about: `at`, and `since` when they are spread out. */
function timingOf(trips) {
  const told = trips.flatMap(({ kind, alerts }) => (JOURNEYS.includes(kind) ? alerts : alerts.at(-1)));
  const [first, at] = [Math.min, Math.max].map((pick) => pick(...told.map(happenedAt)));
  const unwatched = told.map(unwatchedSince);
  return {
    at,
    since: isLongBefore(first, at) ? first : null,
    lastSeenThereAt: unwatched.every(Boolean) ? Math.max(...unwatched) : null,
    heldUntilAlertHours: told.every(({ leftAt }) => leftAt),
  };
}

/** What one person is told about the alerts that they may see. Push and mail both word this. */
export function composeNotice({ entry, organization, alerts, now }) {
  const { kind, headline, trips } = storyOf(alerts);
  const news = entry.reminder
    ? { ...reminderHeadline(alerts), at: entry.createdAt }
    : { ...LOOKS[kind], headline, ...timingOf(trips) };
  return {
    ...news,
    id: entry.id,
    reminder: entry.reminder,
    trips: trips.map((trip) => ({ ...trip, sighting: sightingOf(trip.alerts.at(-1), entry.reminder) })),
    target: alerts.length === 1 ? { alertId: alerts[0].id } : { groupId: entry.groupId },
    organizationName: organization.name,
    times: timeWords(organization.timeZone, now),
    now,
  };
}
