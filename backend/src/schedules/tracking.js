export const trackingSchedules = {};
