import * as log from 'firebase-functions/logger';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { DEFAULT_REGION, readSettings } from './src/config/settings.js';
import { connectFirebase } from './src/db/connect.js';
import { createSenders } from './src/delivery/senders/index.js';
import { createFunctions } from './src/functions.js';

const secrets = [defineSecret('SMTP_PASSWORD'), defineSecret('PUSH_GATEWAY_TOKEN')];
const region = defineString('FUNCTIONS_REGION', {
  default: DEFAULT_REGION,
  description: 'Where the functions run: next to the database',
});
const minInstances = defineInt('WARM_INSTANCES', {
  default: 1,
  description: 'Instances kept running for each function between a sighting and its notice',
});

// Read at start, so that a deploy with a wrong setting fails and the running release stays up.
const settings = readSettings(process.env);

const functions = createFunctions(
  () => ({ ...connectFirebase(), log, settings, senders: createSenders(settings) }),
  ({ sends, urgent }) => ({ region, ...(sends && { secrets }), ...(urgent && { minInstances }) }),
);

export { functions as 'module.exports' };
