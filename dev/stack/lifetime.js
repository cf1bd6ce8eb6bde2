import { constants } from 'node:os';
import { StartError } from './checks.js';

/** Ties the stack's parts to this process, so that however it ends, nothing is left running. */
export function createLifetime() {
  const stops = [];
  let stopping;

  async function stopNewestFirst() {
    while (stops.length > 0) await stops.pop()();
  }
  const stop = () => (stopping ??= stopNewestFirst());

  async function exit(code) {
    process.exitCode ??= code;
    await stop();
    process.exit();
  }

  function fail(error) {
    if (!stopping) console.error(error instanceof StartError ? error.message : error);
    return exit(1);
  }

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exit(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', fail);

  return {
    stop,
    fail,
    stopWith: (stopPart) => stops.push(stopPart),

    /** Takes what `startProcess` gives, and resolves when that program is ready. */
    async supervise({ name, logName, ready, exited, stop: stopProgram }) {
      stops.push(stopProgram);
      await ready;
      exited.then(() => stopping ?? fail(new StartError(`${name} stopped. See ${logName}.`)));
    },
  };
}
