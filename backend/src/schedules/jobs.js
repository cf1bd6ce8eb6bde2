import { jobs } from '../jobs/index.js';
import { resumeJobs } from '../services/jobs.js';

export const jobSchedules = {
  resumeJobs: {
    everyMinutes: 2,
    options: { timeoutSeconds: 540 },
    run: (ctx) => resumeJobs(ctx, jobs),
  },
};
