import { acknowledgeAlertsSchema, noInputSchema } from '@picket/core';
import { acknowledgeAlerts, getDeliveryChannels } from '../services/alerts.js';

export const alertRoutes = {
  acknowledgeAlerts: { access: 'staff', schema: acknowledgeAlertsSchema, run: acknowledgeAlerts },
  getDeliveryChannels: { access: 'admin', schema: noInputSchema, run: getDeliveryChannels },
};
