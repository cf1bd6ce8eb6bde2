import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { unique } from '../lists.js';
import { deviceCredentialsSchema } from './devices.js';
import { idField, listField, wholeNumberField } from './fields.js';

const CHOOSE_A_TIME = 'Choose a time of day';
const minuteOfDayField = z.int(CHOOSE_A_TIME).min(0, CHOOSE_A_TIME).max(1439, CHOOSE_A_TIME);

/** Null is always. Sunday is day 0, and a span that does not end after its start runs past midnight. */
export const alertHoursField = z
  .object(
    {
      days: listField(wholeNumberField({ min: 0, max: 6 }, 'A day'), 7, 'days')
        .refine((days) => days.length > 0, 'Choose at least one day')
        .transform((days) => unique(days).sort()),
      startMin: minuteOfDayField,
      endMin: minuteOfDayField,
    },
    'Choose the days and times for alerts',
  )
  .nullable();

/** Only the envelope: each sighting is judged alone, by `screenUpload`. */
export const reportSightingsSchema = deviceCredentialsSchema.extend({
  sentAt: z.number("Send the phone's time as sentAt, in milliseconds"),
  sightings: listField(z.unknown(), LIMITS.sightingsPerUpload, 'sightings'),
});

export const listSightingsSchema = z.object({ assetId: idField });
