export {
  describeTally,
  expectedAt,
  isPlainlyOutside,
  startRollCall,
  tallyRollCall,
  tickOff,
  unaccountedFor,
} from './rollCall.js';
export { followTrend, pulseIntervalMs, SIGNAL_LOST_AFTER_MS, warmthOf } from './warmth.js';
