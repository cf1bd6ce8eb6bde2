export const teamJobs = [];
