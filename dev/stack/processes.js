import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { StartError } from './checks.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Starts a long-running program with its output in `logName`. `ready` resolves when it prints a line that
 * matches `readyLine`. It leads its own process group, so Ctrl-C reaches it once, through `stop`.
 */
export function startProcess({ name, command, args, cwd = ROOT, env, readyLine, logName }) {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(join(ROOT, logName));
  const exited = once(child, 'exit');

  const ready = new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        log.write(`${line}\n`);
        if (readyLine.test(line)) resolve();
      });
    }
    exited.then(() => reject(new StartError(`${name} stopped while starting. See ${logName}.`)), reject);
  });

  async function stop() {
    child.kill('SIGINT');
    await exited;
  }

  return { name, logName, ready, exited, stop };
}
