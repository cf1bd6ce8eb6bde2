import { ports } from '../localEnvironment.js';
import { serveFromSource, serveProductionBuild } from './app.js';
import { startBackend } from './backend.js';
import { requireFreePorts, requirePrograms } from './checks.js';
import { createLifetime } from './lifetime.js';

async function startParts(options, lifetime) {
  const { app, production } = options;
  const { app: appPort, ...backendPorts } = ports;
  requirePrograms();
  await requireFreePorts({ ...(app && { app: appPort }), ...backendPorts });

  const serveApp = production ? serveProductionBuild : serveFromSource;
  const [backend] = await Promise.all([startBackend(options, lifetime), app && serveApp(lifetime)]);
  return backend;
}

/**
 * Starts the emulators, mail server, push gateway, schedules and inbox. `app` adds the app's web build, and
 * `seed` the demo company. `functionsSource` is the folder of another functions entry. Gives
 * `{ mail, gateway, demo, stop }`. Ctrl-C, a crash or the loss of a part stops everything and ends the process.
 */
export async function startStack(options = {}) {
  const lifetime = createLifetime();
  const parts = await startParts(options, lifetime).catch(lifetime.fail);
  return { ...parts, stop: lifetime.stop };
}
