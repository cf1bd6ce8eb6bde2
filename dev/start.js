import { parseArgs } from 'node:util';
import { APP_URL } from './stack/app.js';
import { startStack } from './stack/index.js';

const { values: flags } = parseArgs({
  options: {
    'backend-only': { type: 'boolean' },
    'no-seed': { type: 'boolean' },
    production: { type: 'boolean' },
  },
});
const app = !flags['backend-only'];

console.log('Starting Picket…');
await startStack({ app, seed: !flags['no-seed'], production: flags.production });
console.log(app ? `Backend ready\nPicket is running at ${APP_URL}` : 'Backend ready');
