import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { unique } from '../lists.js';
import { idField, listField } from './fields.js';

export const acknowledgeAlertsSchema = z.object({
  alertIds: listField(idField, LIMITS.recordsPerCall, 'alerts')
    .refine((ids) => ids.length > 0, 'Choose at least one alert')
    .transform(unique),
});
