import { MINUTE_MS } from '@picket/core';

const JUST_NOW_MS = 5 * MINUTE_MS;
const PARTS = { day: 'numeric', month: 'long', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
const formats = new Map();

function partsOf(time, timeZone) {
  if (!formats.has(timeZone)) {
    formats.set(timeZone, new Intl.DateTimeFormat('en-US', { ...PARTS, timeZone, timeZoneName: 'short' }));
  }
  const parts = formats.get(timeZone).formatToParts(time);
  const { day, month, hour, minute, timeZoneName } = Object.fromEntries(parts.map((p) => [p.type, p.value]));
  return { date: `${day} ${month}`, clock: `${hour}:${minute} ${timeZoneName}` };
}

export const isLongBefore = (time, later) => later - time > JUST_NOW_MS;

/** Words for times in an organization's time zone, as read at `now`. */
export function timeWords(timeZone, now) {
  /** "11 January, 21:30 CST" */
  function full(time) {
    const { date, clock } = partsOf(time, timeZone);
    return `${date}, ${clock}`;
  }
  /** "at 21:30 CST" for what has just happened, else "on 11 January, 21:30 CST". */
  const inSentence = (time) =>
    isLongBefore(time, now) ? `on ${full(time)}` : `at ${partsOf(time, timeZone).clock}`;
  return { full, inSentence };
}
