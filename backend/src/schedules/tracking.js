import { sendFollowUps } from '../services/followUps.js';
import { markStaleAssets } from '../services/staleness.js';

export const trackingSchedules = {
  markStaleAssets: { everyMinutes: 1, run: markStaleAssets },
  sendFollowUps: { everyMinutes: 1, run: sendFollowUps },
};
