#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { newOrganizationSchema } from '@picket/core';
import { connectFirebase } from '../src/db/connect.js';
import { foundOrganization } from '../src/services/founding.js';

const HELP = `Creates a Picket organization and its first admin, and prints a link that sets their password.
Running it again changes nothing and prints a fresh link.

Usage:
  node backend/bin/create-organization.js --name NAME --admin-name NAME --admin-email EMAIL

Options:
  --name NAME          The organization's name
  --admin-name NAME    The first admin's name
  --admin-email EMAIL  The address that they sign in with
  --time-zone ZONE     For times in alerts, such as America/Chicago (default: UTC)
  --json               Print the result as JSON
  -h, --help           Print this help

Environment:
  GOOGLE_CLOUD_PROJECT            The Firebase project's id
  GOOGLE_APPLICATION_CREDENTIALS  The path of a service account's key
  FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST select the emulators.`;

const OPTIONS = {
  name: { type: 'string' },
  'admin-name': { type: 'string' },
  'admin-email': { type: 'string' },
  'time-zone': { type: 'string' },
  json: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
};
const OPTION_OF_FIELD = {
  name: 'name',
  adminName: 'admin-name',
  adminEmail: 'admin-email',
  timeZone: 'time-zone',
};
const PROJECT_SOURCES = [
  'GOOGLE_CLOUD_PROJECT',
  'GCLOUD_PROJECT',
  'FIREBASE_CONFIG',
  'GOOGLE_APPLICATION_CREDENTIALS',
];

function readInput(values) {
  const fields = Object.entries(OPTION_OF_FIELD).map(([field, option]) => [field, values[option]]);
  const { data, error } = newOrganizationSchema.safeParse(Object.fromEntries(fields));
  if (data) return data;
  const problems = error.issues.map(({ path, message }) => {
    const option = OPTION_OF_FIELD[path[0]];
    return option in values ? `--${option}: ${message}` : `--${option} is missing`;
  });
  throw new Error(problems.join('\n'));
}

function checkEnvironment(env) {
  if (!PROJECT_SOURCES.some((name) => env[name])) {
    throw new Error("No Firebase project is named. Set GOOGLE_CLOUD_PROJECT to the project's id.");
  }
  // With one alone, half of the organization would land in the real project.
  if (!env.FIRESTORE_EMULATOR_HOST !== !env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error('Set both FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST, or neither.');
  }
}

function describe({ name, adminEmail }, { created, orgId, timeZone, setPasswordLink }) {
  return `${created ? `Created “${name}”.` : `“${name}” already exists, and nothing was changed.`}
  Id         ${orgId}
  Time zone  ${timeZone} (an admin can change it in Settings)

Send ${adminEmail} this link to set their password:
${setPasswordLink}`;
}

async function run() {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) return HELP;
  const input = readInput(values);
  checkEnvironment(process.env);
  const founding = await foundOrganization({ ...connectFirebase(), now: Date.now() }, input);
  return values.json ? JSON.stringify(founding) : describe(input, founding);
}

try {
  console.log(await run());
} catch (error) {
  console.error(`${error.message}\nRun with --help for the options and settings.`);
  process.exitCode = 1;
}
