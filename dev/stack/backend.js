import { ports } from '../localEnvironment.js';
import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE_MS } from '@picket/core';
import { startDemo } from '../demo/index.js';
import { connectLocally } from '../functions/connect.js';
import { startInbox } from '../servers/inbox.js';
import { startMailServer } from '../servers/mailServer.js';
import { startPushGateway } from '../servers/pushGateway.js';
import { createWorlds } from '../servers/worlds.js';
import { StartError } from './checks.js';
import { startEmulators, warmFunctions } from './emulators.js';
import { startScheduler } from './scheduler.js';

// Routine entries would bury the address and the logins in the terminal.
const PROBLEMS_ONLY = { info() {}, warn: console.warn, error: console.error };
const FIRST_CALLS_OF_A_PHONE = ['registerDevice', 'checkInDevice', 'savePushToken', 'reportSightings'];
const OUTBOX_POLL_MS = 100;

/** The emulator runs triggers one at a time, so a first alert would otherwise queue behind yesterday's. */
async function outboxEmptied(org, logName) {
  const patience = AbortSignal.timeout(3 * MINUTE_MS);
  while (!(await org.outbox.limit(1).get()).empty) {
    if (patience.aborted)
      throw new StartError(`The demo company's alerts were not delivered. See ${logName}.`);
    await pause(OUTBOX_POLL_MS);
  }
}

export async function startBackend({ app, seed, functionsSource }, { stopWith, supervise }) {
  const mail = await startMailServer({ port: ports.smtp });
  stopWith(mail.close);
  const gateway = await startPushGateway({ port: ports.pushGateway });
  stopWith(gateway.close);
  const emulators = startEmulators({ functionsSource });
  await supervise(emulators);

  const services = { ...connectLocally(), log: PROBLEMS_ONLY };
  const scheduler = startScheduler(services);
  stopWith(scheduler.stop);
  const worlds = createWorlds(services);
  stopWith(worlds.close);

  async function addDemo(mailDomain) {
    const { org, demo, stop } = await startDemo({ services, worlds, mailDomain });
    stopWith(stop);
    await outboxEmptied(org, emulators.logName);
    await Promise.all(scheduler.names.map(scheduler.run));
    return demo;
  }

  const inbox = await startInbox({
    port: ports.inbox,
    mails: mail.mails,
    pushes: gateway.pushes,
    scheduler,
    worlds,
    addDemo,
  });
  stopWith(inbox.close);

  const [demo] = await Promise.all([
    seed ? addDemo() : null,
    (app || seed) && warmFunctions(FIRST_CALLS_OF_A_PHONE),
  ]);
  return { mail, gateway, demo };
}
