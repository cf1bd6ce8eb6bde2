import { ports } from './localEnvironment.js';
import { parseArgs } from 'node:util';
import { formatJoinCode, ROLE_NAMES } from '@picket/core';
import { HOST, PROJECT_ID } from './ports.js';
import { APP_URL } from './stack/app.js';
import { startStack } from './stack/index.js';

const FLAGS = ['backend-only', 'no-seed', 'production'];

function readFlags() {
  try {
    return parseArgs({ options: Object.fromEntries(FLAGS.map((flag) => [flag, { type: 'boolean' }])) })
      .values;
  } catch (error) {
    console.error(`${error.message}. The options are ${FLAGS.map((flag) => `--${flag}`).join(', ')}.`);
    return process.exit(1);
  }
}

const row = (label, value) => console.log(`  ${label.padEnd(11)}${value}`);

const flags = readFlags();
const app = !flags['backend-only'];

console.log(`Starting the emulators${app ? ' and bundling the app' : ''}. The first time can take a minute.`);
const { demo } = await startStack({ app, seed: !flags['no-seed'], production: flags.production });

console.log('\nBackend ready');
row('Project', `${PROJECT_ID} on ${HOST}`);
row(
  'Ports',
  `Auth ${ports.auth}, Firestore ${ports.firestore}, Functions ${ports.functions}, SMTP ${ports.smtp}`,
);

if (demo) {
  console.log(`\n${demo.name}, the demo company`);
  for (const { role, email } of demo.logins) row(ROLE_NAMES[role], email);
  row('Password', demo.logins[0].password);
  row('Join code', formatJoinCode(demo.joinCode));
}

if (app) console.log(`\nPicket is running at ${APP_URL}`);
if (app && demo) console.log('Sign in there and press “Carry it out”.');
console.log('\nCtrl-C stops everything.');
