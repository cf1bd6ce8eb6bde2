import { ports } from '../localEnvironment.js';
import { connectLocally } from '../functions/connect.js';
import { startInbox } from '../servers/inbox.js';
import { startMailServer } from '../servers/mailServer.js';
import { startPushGateway } from '../servers/pushGateway.js';
import { startApp } from './app.js';
import { requireFreePorts, requirePrograms } from './checks.js';
import { startEmulators } from './emulators.js';
import { createLifetime } from './lifetime.js';
import { startScheduler } from './scheduler.js';

// Routine entries would bury the address and the logins in the terminal.
const PROBLEMS_ONLY = { info() {}, warn: console.warn, error: console.error };

async function startParts({ app, production }, { stopWith, supervise }) {
  const { app: appPort, metadata: _unused, ...backendPorts } = ports;
  requirePrograms();
  await requireFreePorts({ ...(app && { app: appPort }), ...backendPorts });

  const mail = await startMailServer({ port: ports.smtp });
  stopWith(mail.close);
  const gateway = await startPushGateway({ port: ports.pushGateway });
  stopWith(gateway.close);

  async function startBackend() {
    await supervise(startEmulators());
    const services = { ...connectLocally(), log: PROBLEMS_ONLY };
    const scheduler = startScheduler(services);
    stopWith(scheduler.stop);
    const inbox = await startInbox({
      port: ports.inbox,
      mails: mail.mails,
      pushes: gateway.pushes,
      scheduler,
    });
    stopWith(inbox.close);
  }

  await Promise.all([startBackend(), app && supervise(startApp({ production }))]);
  return { mail, gateway };
}

/**
 * Starts the emulators, mail server, push gateway, schedules and inbox, and with `app` the app's web build.
 * Gives `{ mail, gateway, stop }`. Ctrl-C, a crash or the loss of a part stops everything and ends the process.
 */
export async function startStack(options = {}) {
  const lifetime = createLifetime();
  const parts = await startParts(options, lifetime).catch(lifetime.fail);
  return { ...parts, stop: lifetime.stop };
}
