import { localSenderEnvironment } from '../../dev/functions/connect.js';
import { readSettings } from '../../backend/src/config/settings.js';
import { createSenders } from '../../backend/src/delivery/senders/index.js';
import { startMailServer } from '../../dev/servers/mailServer.js';
import { startPushGateway } from '../../dev/servers/pushGateway.js';

/** The real senders, with a mail server and a gateway of their own. Hand `services` to `isolatedBackend`. */
export async function startSenders() {
  const [mailServer, gateway] = await Promise.all([startMailServer(), startPushGateway()]);
  const settings = readSettings(localSenderEnvironment({ smtp: mailServer.port, pushGateway: gateway.port }));
  const senders = createSenders(settings);

  async function close() {
    senders.mail.close();
    await Promise.all([mailServer.close(), gateway.close()]);
  }

  return { mailServer, gateway, services: { settings, senders }, close };
}
