import { countOf, describeAlert, formatCoordinates, formatNumber, nameSome, unique } from '@picket/core';
import { renderMail } from './mailLayout.js';
import { isLongBefore } from './times.js';

// Gmail cuts a mail off at about 100 kB.
const MOST_ITEMS = 60;

const mapLinkTo = (point) =>
  `https://www.google.com/maps/search/?api=1&query=${formatCoordinates(point).replace(' ', '')}`;

function introOf({ reminder, leftAt, lastSeenThereAt, at, now }) {
  if (reminder) return 'This changed during a cooldown, so your last notice was out of date.';
  if (leftAt) return 'This happened outside alert hours, with no return by the time they began.';
  if (lastSeenThereAt)
    return 'No phone saw this happen, so it was some time between the two sightings below.';
  return isLongBefore(at, now) ? 'This notice is late. The time below is when it happened.' : undefined;
}

function timeFacts({ reminder, leftAt, lastSeenThereAt, at, trips, times }) {
  const fact = (label, time) => ({ label, value: times.full(time) });
  if (reminder) return [fact('Last seen', Math.max(...trips.map(({ sighting }) => sighting.at)))];
  if (!lastSeenThereAt) return [fact('When', leftAt ?? at)];
  return [fact('Last seen there', lastSeenThereAt), fact('Seen outside', leftAt ?? at)];
}

const positionFact = (sighting) => ({
  label: 'Last position',
  value: formatCoordinates(sighting),
  href: mapLinkTo(sighting),
  note: sighting.accuracyM > 0 ? `within ${Math.ceil(sighting.accuracyM)} m` : undefined,
});

/** One asset's alerts in order, or each of several assets, with what the headline leaves unsaid. */
function listOf({ trips, times, reminder }, together) {
  const timeOf = (alert) => times.full(alert.leftAt ?? alert.createdAt);
  if (trips.length === 1) {
    const items = trips[0].alerts.map((alert) => ({ title: describeAlert(alert), detail: timeOf(alert) }));
    return items.length > 1 && !reminder ? { caption: 'What happened', items } : undefined;
  }
  const details = trips.map(({ alerts }) =>
    nameSome(
      alerts.map((alert) => (reminder ? describeAlert(alert) : `${describeAlert(alert)} (${timeOf(alert)})`)),
    ),
  );
  const alike = unique(details).length === 1 && trips[0].alerts.length === 1;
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
    subject: `${headline} (${times.full(notice.leftAt ?? notice.at)})`,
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
    list: shortened(listOf(notice, together)),
    footer: `You get these alerts as a member of ${organizationName}. An admin or a manager chooses which sites send email.`,
  });
}
