import { deletionSchedules } from './deletions.js';
import { deliverySchedules } from './delivery.js';
import { jobSchedules } from './jobs.js';
import { trackingSchedules } from './tracking.js';

/** Every schedule: `{ everyMinutes, run }` by name. `run` reads the time from its context. */
export const schedules = {
  ...deletionSchedules,
  ...deliverySchedules,
  ...jobSchedules,
  ...trackingSchedules,
};
