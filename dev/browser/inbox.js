import { inboxClient } from '../servers/inboxClient.js';
import { ports } from './addresses.js';

const POLL_MS = 500;

export const askInbox = inboxClient(ports.inbox);

/** Runs `check` over and over until stopped. Of a run of failures, only the first is reported. */
export function poll(check, onFailure = console.warn) {
  let timer;
  let stopped = false;
  let failing = false;

  async function checkThenWait() {
    try {
      await check(() => stopped);
      failing = false;
    } catch (error) {
      if (!failing && !stopped) onFailure(error);
      failing = true;
    }
    if (!stopped) timer = setTimeout(checkThenWait, POLL_MS);
  }
  checkThenWait();

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}

/** Plays Apple's and Google's part: what the gateway got for this phone arrives once the phone is online. */
export function deliverPushes(phone) {
  const stop = poll(async () => {
    const { airplane, pushToken: token, lastPushAt = 0 } = phone.getState();
    if (airplane) return;
    for (const { at, title, message, data } of await askInbox('/pushes', {
      query: { token, since: lastPushAt },
    })) {
      phone.setState({ lastPushAt: at });
      phone.receivePush({ title, message, data });
    }
  });
  // Leaving the page cancels its requests, which is no failure.
  window.addEventListener('beforeunload', stop);
}
