export const assetJobs = [];
