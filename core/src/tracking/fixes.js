import { LIMITS } from '../limits.js';

const isWithin = (value, limit) => Number.isFinite(value) && Math.abs(value) <= limit;

/** Why a GPS fix cannot place an asset; null when it can. */
export function fixProblem({ lat, lng, accuracyM }) {
  if (!isWithin(lat, 90) || !isWithin(lng, 180)) return 'position_out_of_range';
  // A receiver with no fix reports 0,0.
  if (lat === 0 && lng === 0) return 'position_zero';
  if (!Number.isFinite(accuracyM)) return 'accuracy_missing';
  if (accuracyM < 0) return 'accuracy_negative';
  if (accuracyM > LIMITS.worstAccuracyM) return 'accuracy_too_poor';
  return null;
}
