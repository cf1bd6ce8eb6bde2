import { spawnSync } from 'node:child_process';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from '../ports.js';

/** A reason that the stack cannot start, whose message says all that the developer needs. */
export class StartError extends Error {}

export function requirePrograms() {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new StartError(
      'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
    );
  }
  // macOS has a `java` on PATH even with no runtime, so only running it tells.
  if (spawnSync('java', ['-version'], { env: process.env }).status !== 0) {
    throw new StartError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

const isBusy = (port) =>
  new Promise((resolve, reject) => {
    const probe = createServer()
      .once('error', (error) => (error.code === 'EADDRINUSE' ? resolve(true) : reject(error)))
      .listen(port, HOST, () => probe.close(() => resolve(false)));
  });

/** Takes port numbers by name. */
export async function requireFreePorts(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (await isBusy(port)) {
      throw new StartError(
        `Port ${port} (${name}) is in use. Stop the program that holds it, or shift every port with PICKET_PORT_OFFSET.`,
      );
    }
  }
}
