export const siteJobs = [];
