export { expectedAt, startRollCall, tallyRollCall, tickOff } from './rollCall.js';
export { followTrend, pulseIntervalMs, SIGNAL_LOST_AFTER_MS, warmthOf } from './warmth.js';
