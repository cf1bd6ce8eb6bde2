import { deliverDueEntries, DELIVERY_OPTIONS } from '../delivery/outbox.js';

export const deliverySchedules = {
  retryDeliveries: { everyMinutes: 1, sends: true, options: DELIVERY_OPTIONS, run: deliverDueEntries },
};
