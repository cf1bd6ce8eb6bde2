import { SECOND_MS } from '../limits.js';
import { clamp } from '../numbers.js';

// Beacons often ship with their power at one metre unset, as 0 or as a transmit power.
const POWER_AT_ONE_METRE = { usual: -59, min: -95, max: -35 };
const LOSS_DB = { touching: -14, faintest: 38 };
const TREND = { stepDb: 4, lastsMs: 5 * SECOND_MS };
const PULSE_MS = { coldest: 1800, warmest: 220 };

/** Long enough that a beacon which advertises every two seconds can be missed three times running. */
export const SIGNAL_LOST_AFTER_MS = 8 * SECOND_MS;

/** From the nearest. Signal strength says too little about distance to give it in metres. */
const RANGES = [
  { range: 'here', upToLossDb: 0 },
  { range: 'close', upToLossDb: 12 },
  { range: 'near', upToLossDb: 24 },
  { range: 'far', upToLossDb: Infinity },
];

/** How many decibels weaker than at one metre a beacon is heard, so that makes can be compared. */
export function signalLossDb({ rssi, txPower }) {
  const { usual, min, max } = POWER_AT_ONE_METRE;
  return (txPower >= min && txPower <= max ? txPower : usual) - rssi;
}

/** A heard beacon's `warmth`, from 0 at the edge of hearing to 1 against the phone, and its `range`. */
export function warmthOf(beacon) {
  const loss = signalLossDb(beacon);
  const warmth = (LOSS_DB.faintest - loss) / (LOSS_DB.faintest - LOSS_DB.touching);
  return {
    warmth: clamp(warmth, 0, 1),
    range: RANGES.find(({ upToLossDb }) => loss <= upToLossDb).range,
  };
}

/**
 * Follows a smoothed signal and gives the next trend, whose `direction` is 'warmer', 'colder' or 'steady'.
 * Only a clear step from the last turning point counts, so that a flutter never sends anyone the wrong way.
 */
export function followTrend(trend, { rssi, heardAt }) {
  if (!trend) return { direction: 'steady', rssi, since: heardAt };
  const step = rssi - trend.rssi;
  if (Math.abs(step) >= TREND.stepDb)
    return { direction: step > 0 ? 'warmer' : 'colder', rssi, since: heardAt };
  const hasSettled = trend.direction !== 'steady' && heardAt - trend.since >= TREND.lastsMs;
  return hasSettled ? { direction: 'steady', rssi, since: heardAt } : trend;
}

/** The time between two taps in the hand, which shortens as the beacon gets nearer. */
export const pulseIntervalMs = (warmth) => PULSE_MS.coldest * (PULSE_MS.warmest / PULSE_MS.coldest) ** warmth;
