import { distanceM } from '../geo/index.js';
import { MINUTE_MS } from '../limits.js';

const LEAST_MOVE_M = 30;
const RESTING_AFTER_MS = 5 * MINUTE_MS;

/** Whether two fixes are further apart than their errors explain. */
export function hasMoved(from, to) {
  return distanceM(from, to) > Math.max(LEAST_MOVE_M, from.accuracyM + to.accuracyM);
}

/** Follows a phone's fixes. `pace` is 'resting' after five minutes at one spot, and 'moving' once it leaves. */
export function followMotion(motion, fix) {
  if (!motion || hasMoved(motion.arrival, fix)) return { arrival: fix, pace: 'moving' };
  const settles = motion.pace === 'moving' && fix.at - motion.arrival.at >= RESTING_AFTER_MS;
  return settles ? { ...motion, pace: 'resting' } : motion;
}
