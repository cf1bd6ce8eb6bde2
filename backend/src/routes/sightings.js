import { listSightingsSchema, reportSightingsSchema } from '@picket/core';
import { listSightings, reportSightings } from '../services/sightings.js';

export const sightingRoutes = {
  reportSightings: { access: 'anyone', schema: reportSightingsSchema, run: reportSightings, urgent: true },
  listSightings: { access: 'staff', schema: listSightingsSchema, run: listSightings },
};
