export const deletionSchedules = {};
