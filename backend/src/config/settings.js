import { wholeNumberField } from '@picket/core';
import * as z from 'zod';
import { isLoopback } from './loopback.js';

export const DEFAULT_REGION = 'us-central1';
// Secret Manager stores no empty value, so an unused secret holds this word.
const UNUSED = 'none';
const NEEDED_WITH = { MAIL_FROM: 'SMTP_HOST', IOS_BUNDLE_ID: 'PUSH_GATEWAY_URL' };

const hostField = z.union([z.hostname(), z.ipv6()], 'must be a host name alone, such as smtp.example.com');

const secureUrlField = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with https://' })
  .transform((text) => new URL(text))
  .refine(
    ({ protocol, hostname }) => protocol === 'https:' || isLoopback(hostname),
    'must start with https://',
  )
  .refine(
    ({ username, password, search }) => !(username || password || search),
    'must hold no login or query',
  )
  .transform(({ origin, pathname }) => `${origin}${pathname.replace(/\/$/, '')}`);

const environmentSchema = z
  .object({
    SMTP_HOST: hostField.optional(),
    SMTP_PORT: wholeNumberField({ min: 1, max: 65_535 }, 'it').default(587),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    SMTP_CONNECTIONS: wholeNumberField({ min: 1, max: 50 }, 'it').default(10),
    MAIL_FROM: z.email('must be an email address alone, such as alerts@example.com').optional(),
    MAIL_FROM_NAME: z.string().default('Picket'),
    PUSH_GATEWAY_URL: secureUrlField.optional(),
    PUSH_GATEWAY_TOKEN: z.string().optional(),
    IOS_BUNDLE_ID: z.string().optional(),
    FUNCTIONS_REGION: z.string().default(DEFAULT_REGION),
    OPEN_APP_URL: secureUrlField.optional(),
  })
  .superRefine((values, context) => {
    for (const [name, cause] of Object.entries(NEEDED_WITH)) {
      if (!values[cause] || values[name]) continue;
      context.addIssue({ code: 'custom', path: [name], message: `is needed when ${cause} is set` });
    }
  });

/** The backend's settings from environment variables. Throws, naming each one that is wrong. */
export function readSettings(environment) {
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value.trim()])
    .filter(([, value]) => value !== '' && value !== UNUSED);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
    throw new Error(`Picket's settings are not valid. ${faults.join('. ')}.`);
  }

  const mail = {
    host: env.SMTP_HOST,
    port: env.SMTP_PORT,
    user: env.SMTP_USER,
    password: env.SMTP_PASSWORD,
    connections: env.SMTP_CONNECTIONS,
    fromAddress: env.MAIL_FROM,
    fromName: env.MAIL_FROM_NAME,
  };
  const push = {
    url: env.PUSH_GATEWAY_URL?.replace(/\/api\/push$/, ''),
    token: env.PUSH_GATEWAY_TOKEN,
    iosBundleId: env.IOS_BUNDLE_ID,
  };
  return {
    mail: mail.host ? mail : null,
    push: push.url ? push : null,
    openAppUrl:
      env.OPEN_APP_URL ??
      `https://${env.FUNCTIONS_REGION}-${environment.GCLOUD_PROJECT}.cloudfunctions.net/openApp`,
  };
}
