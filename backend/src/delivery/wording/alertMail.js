import { countOf, describeAlert, formatCoordinates, formatNumber, nameSome, unique } from '@picket/core';
import { renderMail } from './mailLayout.js';
import { happenedAt, unwatchedSince } from './notice.js';
import { isLongBefore } from './times.js';

// Gmail cuts a mail off at about 100 kB.
const MOST_ITEMS = 60;
const LATEST_ALERTS_TOLD = 2;

const mapLinkTo = (point) =>
  `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(point).replace(' ', '')}`;

function introOf({ reminder, heldUntilAlertHours, lastSeenThereAt, at, now }) {
  if (reminder)
    return 'A cooldown held back the alert for the latest move. This is how things stood when it ended.';
  if (heldUntilAlertHours) return 'This happened outside alert hours, with no return by the time they began.';
  if (lastSeenThereAt)
    return 'No phone saw this happen, so it was some time between the two sightings below.';
  return isLongBefore(at, now) ? 'This notice is late, because a phone or a server was offline.' : undefined;
}

function timeFacts({ reminder, lastSeenThereAt, at, since, trips, times }) {
  if (reminder) {
    return [{ label: 'Last seen', value: times.full(Math.max(...trips.map(({ sighting }) => sighting.at))) }];
  }
  const value = since ? `${times.full(since)} to ${times.full(at)}` : times.full(at);
  if (!lastSeenThereAt) return [{ label: 'When', value }];
  return [
    { label: 'Last seen there', value: times.full(lastSeenThereAt) },
    { label: 'Seen outside', value },
  ];
}

const positionFact = (sighting) => ({
  label: 'Last position',
  value: formatCoordinates(sighting),
  href: mapLinkTo(sighting),
  note: sighting.accuracyM > 0 ? `within ${Math.ceil(sighting.accuracyM)} m` : undefined,
});

function timeOf(alert, times) {
  const lastThere = unwatchedSince(alert);
  return `${times.full(happenedAt(alert))}${lastThere ? `; last seen there ${times.full(lastThere)}` : ''}`;
}

/** One asset's alerts in order, unless the headline and its time say it all. */
function journeyOf({ trips: [{ alerts }], times, reminder }) {
  const items = alerts.map((alert) => ({ title: describeAlert(alert), detail: timeOf(alert, times) }));
  const tellsMore = !reminder && unique(items.map(({ detail }) => detail)).length > 1;
  return tellsMore ? { caption: 'What happened', items } : undefined;
}

/** Each of several assets, with its own time and place where they differ. */
function rollOf({ trips, times }, together) {
  const details = trips.map(({ alerts }) =>
    alerts
      .slice(-LATEST_ALERTS_TOLD)
      .map((alert) => `${describeAlert(alert)} (${timeOf(alert, times)})`)
      .join(' · '),
  );
  const alike = unique(details).length === 1;
  const items = trips.map(({ name, sighting }, index) => ({
    title: name,
    detail: alike ? undefined : details[index],
    link: together ? undefined : { label: 'Map', href: mapLinkTo(sighting) },
  }));
  return { caption: countOf(trips.length, 'asset'), items };
}

function shortened(list) {
  if (!list || list.items.length <= MOST_ITEMS) return list;
  const rest = { title: `and ${formatNumber(list.items.length - MOST_ITEMS)} more, listed in the app` };
  return { ...list, items: [...list.items.slice(0, MOST_ITEMS), rest] };
}

export function alertMail(notice, { openAppUrl }) {
  const { headline, label, tone, trips, target, times, organizationName } = notice;
  const together = unique(trips.map(({ sighting }) => formatCoordinates(sighting))).length === 1;
  return renderMail({
    subject: `${headline} (${times.full(notice.at)})`,
    preview:
      trips.length > 1
        ? nameSome(trips.map(({ name }) => name))
        : `Last position ${formatCoordinates(trips[0].sighting)}`,
    organizationName,
    badge: { label, tone },
    heading: headline,
    intro: introOf(notice),
    facts: [...timeFacts(notice), ...(together ? [positionFact(trips[0].sighting)] : [])],
    action: { label: 'Open in Picket', href: `${openAppUrl}?${new URLSearchParams(target)}` },
    list: shortened(trips.length > 1 ? rollOf(notice, together) : journeyOf(notice)),
    footer: `You get these alerts as a member of ${organizationName}. An admin or a manager chooses which sites send email.`,
  });
}
