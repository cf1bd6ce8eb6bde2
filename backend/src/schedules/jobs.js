import { assetJobs } from '../jobs/assets.js';
import { siteJobs } from '../jobs/sites.js';
import { teamJobs } from '../jobs/team.js';
import { resumeJobs } from '../services/jobs.js';

export const jobSchedules = {
  resumeJobs: {
    everyMinutes: 2,
    options: { timeoutSeconds: 540 },
    run: (ctx) => resumeJobs(ctx, [...assetJobs, ...siteJobs, ...teamJobs]),
  },
};
