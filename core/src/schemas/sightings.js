import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { deviceCredentialsSchema } from './devices.js';
import { idField, listField } from './fields.js';

/** Only the envelope: each sighting is judged alone, by `screenUpload`. */
export const reportSightingsSchema = deviceCredentialsSchema.extend({
  sentAt: z.number("Send the phone's time as sentAt, in milliseconds"),
  sightings: listField(z.unknown(), LIMITS.sightingsPerUpload, 'sightings'),
});

export const listSightingsSchema = z.object({ assetId: idField });
