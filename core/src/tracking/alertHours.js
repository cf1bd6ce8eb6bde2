import { tzOffset } from '@date-fns/tz';
import { MINUTE_MS } from '../limits.js';

const DAY_MIN = 1440;
const WEEK_MIN = 7 * DAY_MIN;
const EPOCH_WEEKDAY = 4;
// Clocks change on a quarter hour, and by two hours at most.
const CLOCK_CHANGE = { everyMin: 15, largestMin: 120 };

const withinWeek = (minutes) => ((minutes % WEEK_MIN) + WEEK_MIN) % WEEK_MIN;

/** Minutes on the wall clock until a span next begins, or with `except` until the present one ends. */
function minutesToWait({ days, startMin, endMin, except }, timeZone, at) {
  const wallMin = Math.floor(at / MINUTE_MS) + tzOffset(timeZone, new Date(at)) + EPOCH_WEEKDAY * DAY_MIN;
  const lengthMin = endMin > startMin ? endMin - startMin : endMin - startMin + DAY_MIN;
  const sinceStarts = days.map((day) => withinWeek(wallMin - day * DAY_MIN - startMin));
  const leftOfSpan = Math.max(0, lengthMin - Math.min(...sinceStarts));
  if (except) return leftOfSpan;
  return leftOfSpan > 0 ? 0 : WEEK_MIN - Math.max(...sinceStarts);
}

/** No hours means always. A span that runs past midnight belongs to the day on which it starts. */
export const isAlertTime = (hours, timeZone, at) => !hours || minutesToWait(hours, timeZone, at) === 0;

/** The first moment from `at` on that lies within the hours. */
export function nextAlertTime(hours, timeZone, at) {
  if (isAlertTime(hours, timeZone, at)) return at;
  const minute = Math.floor(at / MINUTE_MS);
  const waitMin = minutesToWait(hours, timeZone, at);
  const toQuarterMin = CLOCK_CHANGE.everyMin - (minute % CLOCK_CHANGE.everyMin);
  // The wall clock may jump on the way, so the last stretch is taken a quarter hour at a time.
  const safeMin = Math.max(waitMin - CLOCK_CHANGE.largestMin, Math.min(waitMin, toQuarterMin));
  return nextAlertTime(hours, timeZone, (minute + safeMin) * MINUTE_MS);
}
