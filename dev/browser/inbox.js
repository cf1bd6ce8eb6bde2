import { inboxClient } from '../servers/inboxClient.js';
import { ports } from './addresses.js';

const POLL_MS = 500;

export const askInbox = inboxClient(ports.inbox);

/** Runs `check` over and over while the page lives. Of a run of failures, only the first is reported. */
export async function poll(check, onFailure) {
  // Leaving the page cancels its requests, which is no failure.
  let leaving = false;
  window.addEventListener('beforeunload', () => (leaving = true));

  for (let failing = false; ;) {
    try {
      await check();
      failing = false;
    } catch (error) {
      if (!failing && !leaving) onFailure(error);
      failing = true;
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
  }
}

/** Plays Apple's and Google's part: what the gateway got for this phone arrives once the phone is online. */
export function deliverPushes(phone) {
  poll(async () => {
    const { airplane, pushToken: token, lastPushAt: since } = phone.getState();
    if (airplane) return;
    for (const { at, title, message, data } of await askInbox('/pushes', { query: { token, since } })) {
      phone.setState({ lastPushAt: at });
      phone.receivePush({ title, message, data });
    }
  }, console.warn);
}
