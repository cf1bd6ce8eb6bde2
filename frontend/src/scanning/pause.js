import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

const MORNING_HOUR = 5;

/** When a pause ends. One made after midnight ends the same morning, or it would cost a whole working day. */
export function nextMorning(now) {
  const today = setHours(startOfDay(now), MORNING_HOUR);
  return (today > now ? today : addDays(today, 1)).getTime();
}
