import { countOf, DAY_MS, HOUR_MS, MINUTE_MS } from '@picket/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** "14:05", on the phone's own clock. */
export const clockTime = (at) => format(at, 'HH:mm');

/** "Today", "Yesterday", "Mon 4 Jan", with the year once it differs. */
export function dayName(at, now) {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(at, isSameYear(at, now) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "Yesterday, 14:05". */
export const dayAndTime = (at, now) => `${dayName(at, now)}, ${clockTime(at)}`;

/** "just now", "5 min ago", "3 h ago", "2 days ago". */
export function elapsedSince(at, now) {
  const elapsed = now - at;
  if (elapsed < MINUTE_MS) return 'just now';
  if (elapsed < HOUR_MS) return `${Math.floor(elapsed / MINUTE_MS)} min ago`;
  if (elapsed < DAY_MS) return `${Math.floor(elapsed / HOUR_MS)} h ago`;
  return `${countOf(Math.floor(elapsed / DAY_MS), 'day')} ago`;
}

export const phoneTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** "New York" for America/New_York. */
export const cityOf = (timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' ');
