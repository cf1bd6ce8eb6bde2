import { countOf, formatArea, formatLength, siteAreaM2 } from '@picket/core';

/** Monday first. `day` is as a site stores it, with Sunday 0. */
export const WEEK = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (name, i) => ({ day: (i + 1) % 7, name, short: name.slice(0, 3) }),
);

export const twoDigits = (value) => String(value).padStart(2, '0');

export const timeOfDay = (minutes) => `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

function describeDays(days) {
  const chosen = WEEK.filter(({ day }) => days.includes(day));
  const isRun =
    chosen.length > 2 && WEEK.indexOf(chosen.at(-1)) - WEEK.indexOf(chosen[0]) === chosen.length - 1;
  return isRun ? `${chosen[0].short}–${chosen.at(-1).short}` : chosen.map(({ short }) => short).join(', ');
}

/** "Alerts outside Mon–Fri, 07:00–17:00". */
export function describeAlertHours({ days, startMin, endMin, except }) {
  const span = startMin === 0 && endMin === 0 ? 'all day' : `${timeOfDay(startMin)}–${timeOfDay(endMin)}`;
  const when = days.length === WEEK.length ? span : `${describeDays(days)}, ${span}`;
  return except ? `Alerts outside ${when}` : `Alerts ${when}`;
}

/** "6 corners · 1.2 ha". */
export function describeBoundary(boundary) {
  const { shape, vertices, radiusM } = boundary;
  const form = shape === 'circle' ? `${formatLength(radiusM)} radius` : countOf(vertices.length, 'corner');
  return `${form} · ${formatArea(siteAreaM2(boundary))}`;
}
