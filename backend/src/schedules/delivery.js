export const deliverySchedules = {};
