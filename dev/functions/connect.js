import { ports } from '../localEnvironment.js';
import { readSettings } from '@picket/backend/src/config/settings.js';
import { connectFirebase } from '@picket/backend/src/db/connect.js';
import { createSenders } from '@picket/backend/src/delivery/senders/index.js';
import * as log from 'firebase-functions/logger';
import { HOST, PROJECT_ID } from '../ports.js';

/** The environment variables that point the real senders at the mail server and gateway on this machine. */
export function localSenderEnvironment({ smtp, pushGateway } = ports) {
  return {
    SMTP_HOST: HOST,
    SMTP_PORT: String(smtp),
    MAIL_FROM: 'alerts@picket.test',
    PUSH_GATEWAY_URL: `http://${HOST}:${pushGateway}`,
    IOS_BUNDLE_ID: 'test.picket.app',
    OPEN_APP_URL: `http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/openApp`,
  };
}

export function connectLocally() {
  const settings = readSettings(localSenderEnvironment());
  return { ...connectFirebase(), log, settings, senders: createSenders(settings) };
}
