import { sortByName } from '../assets/order.js';
import { groupBy, unique } from '../lists.js';
import { countOf, formatNumber } from '../text.js';

// Gravest first, so that one departure is never buried under forty returns.
const SHORT_PHRASES = {
  left: () => 'left',
  found: (count) => `${count === 1 ? 'was' : 'were'} found`,
  moved: () => 'moved',
  round_trip: () => 'left and came back',
  returned: () => 'returned',
};
const KINDS = Object.keys(SHORT_PHRASES);
const TYPES_IN_ONE_MOMENT = ['left', 'returned', 'found'];
const MOST_FULL_PHRASES = 2;

/** Oldest first. One sighting can raise several alerts: an asset leaves before it arrives. */
export const inOrderOfEvents = (a, b) =>
  a.createdAt - b.createdAt ||
  TYPES_IN_ONE_MOMENT.indexOf(a.type) - TYPES_IN_ONE_MOMENT.indexOf(b.type) ||
  Number(a.siteId > b.siteId) - Number(a.siteId < b.siteId);

/** "Drill", "Drill and Saw", "Drill, Saw and 38 more". */
export function nameSome(names, most = 3) {
  const parts =
    names.length > most
      ? [...names.slice(0, most - 1), `${formatNumber(names.length - most + 1)} more`]
      : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts[0];
}

/** The sites that an asset crossed together with this alert's, as when one lies inside another. */
function sitesCrossedWith(alert, alerts) {
  const together = alerts.filter(
    ({ type, createdAt }) => type === alert.type && createdAt === alert.createdAt,
  );
  return nameSome(together.map(({ siteName }) => siteName).sort());
}

function outcomeOf(alerts) {
  const found = alerts.find(({ type }) => type === 'found');
  const last = alerts.at(-1);
  if (found) {
    return { kind: 'found', place: last.siteId && last.type !== 'left' ? `at ${last.siteName}` : 'off site' };
  }

  const sites = sitesCrossedWith(last, alerts);
  if (last.type === 'left') return { kind: 'left', place: sites };

  const departures = alerts.filter(({ type }) => type === 'left');
  if (departures.length === 0) return { kind: 'returned', place: `to ${sites}` };
  if (departures.some(({ siteId }) => siteId === last.siteId)) {
    return { kind: 'round_trip', place: `to ${sites}` };
  }
  return { kind: 'moved', place: `from ${sitesCrossedWith(departures[0], alerts)} to ${sites}` };
}

function headlineOf(trips) {
  const alike = [...groupBy(trips, ({ kind, place }) => `${kind} ${place}`).values()];
  const inFull = alike.length <= MOST_FULL_PHRASES;
  const parts = inFull ? alike : [...groupBy(trips, ({ kind }) => kind).values()];

  return parts
    .map((part) => {
      const [{ kind, place, name }] = part;
      const subject = part.length === 1 ? name : countOf(part.length, 'asset');
      const phrase = `${subject} ${SHORT_PHRASES[kind](part.length)}`;
      if (inFull) return `${phrase} ${place}`;
      if (kind !== 'left') return phrase;
      const places = unique(part.map((trip) => trip.place));
      return `${phrase} ${places.length === 1 ? place : 'their sites'}`;
    })
    .join(', ');
}

/**
 * Alerts as one piece of news, for a push, a mail and the app alike. Each asset has one of the `trips`:
 * its alerts in order and what they come to. `kind` is that of the gravest trip.
 */
export function storyOf(alerts) {
  const byAsset = groupBy([...alerts].sort(inOrderOfEvents), ({ assetId }) => assetId);
  const trips = sortByName(
    [...byAsset].map(([id, own]) => ({ id, name: own.at(-1).assetName, alerts: own, ...outcomeOf(own) })),
  ).sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));
  return { kind: trips[0].kind, headline: headlineOf(trips), trips };
}

/** One alert without its asset: "Left North Yard". */
export function describeAlert({ type, siteName }) {
  if (type === 'found') return siteName ? `Found at ${siteName}` : 'Found off site';
  return type === 'left' ? `Left ${siteName}` : `Returned to ${siteName}`;
}
