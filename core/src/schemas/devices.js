import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { HINDRANCES } from '../scanning/readiness.js';
import { idField, lineField } from './fields.js';

const CREDENTIAL_LENGTH = 2 * LIMITS.idLength + 1;
const PUSH_TOKEN = /^(ios|android):\S{1,1024}$/;

const credentialField = z
  .string('The device credentials are missing')
  .max(CREDENTIAL_LENGTH, 'The device credentials are too long');
const labelField = lineField(LIMITS.nameLength).nullish();

export const deviceIdSchema = z.object({ deviceId: idField });

export const deviceCredentialsSchema = z.object({ brokerUser: credentialField, secret: credentialField });

export const registerDeviceSchema = deviceIdSchema.extend({
  platform: z.enum(['ios', 'android'], 'The platform must be ios or android'),
  model: labelField,
  appVersion: labelField,
});

export const pushTokenSchema = deviceIdSchema.extend({
  token: z.string('The push token is missing').regex(PUSH_TOKEN, 'That push token is not valid').nullable(),
});

export const checkInSchema = deviceCredentialsSchema.extend({
  catalogVersion: z.int('The catalog version must be a whole number').nullish(),
  hindrance: z.enum(HINDRANCES, 'That scanning state is not known').nullish(),
  // An age, not a time, so that a phone's wrong clock does not matter.
  scannedAgoMs: z.int('The age of the last scan must be a whole number').min(0).nullish(),
  appVersion: labelField,
});
