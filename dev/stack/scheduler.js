import { schedules } from '@picket/backend/src/schedules/index.js';
import { MINUTE_MS } from '@picket/core';

/** The Functions emulator never fires a schedule, so this process runs each one at its own interval. */
export function startScheduler(services) {
  const run = async (name) => schedules[name].run({ ...services, now: Date.now() });

  const timers = Object.entries(schedules).map(([name, { everyMinutes }]) =>
    setInterval(
      () => run(name).catch((error) => console.error(`The ${name} schedule failed.`, error)),
      everyMinutes * MINUTE_MS,
    ),
  );

  return { names: Object.keys(schedules), run, stop: () => timers.forEach(clearInterval) };
}
