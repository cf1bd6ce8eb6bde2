import { createPhone, everyPermission } from '../standIns/phone.js';
import { askInbox } from './inbox.js';

const STORAGE_KEY = 'simulated-phone';
const STACK_KEY = 'stack-started-at';

const OUTLIVES_THE_APP = [
  'pushToken',
  'secrets',
  'permissions',
  'answers',
  'position',
  'beacons',
  'bluetooth',
  'airplane',
  'gpsNoise',
  'mapFails',
  'pushes',
  'lastPushAt',
];

/** Reloading the page restarts the app, and leaves the phone as it was. `preset` describes a new phone. */
export function restorePhone(preset) {
  const phone = createPhone({ ...preset, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) });
  function save(state) {
    const kept = Object.fromEntries(OUTLIVES_THE_APP.map((key) => [key, state[key]]));
    localStorage.setItem(STORAGE_KEY, JSON.stringify(kept));
  }
  save(phone.getState());
  phone.subscribe(save);
  return phone;
}

/** `?push=<data as JSON>` or `?link=<url>` starts the app as a tap on that push or link would. */
export function launchFromAddress(phone) {
  const query = new URLSearchParams(window.location.search);
  if (query.has('push')) phone.openPush({ data: JSON.parse(query.get('push')) });
  if (query.has('link')) phone.openLink(query.get('link'));
  window.history.replaceState(null, '', window.location.pathname);
}

/** Erases the page's storage at the last moment, when the app can no longer write to it, and restarts. */
function restartAs(phoneState) {
  window.addEventListener('pagehide', () => {
    localStorage.clear();
    localStorage.setItem(STORAGE_KEY, JSON.stringify(phoneState));
  });
  window.location.reload();
}

/** As after a new install: signed out, with nothing stored and no permission asked for yet. */
export const reinstallApp = (phone) =>
  restartAs({ position: phone.getState().position, permissions: everyPermission('undetermined') });

/** The emulators start empty, so a sign-in, cache or queue from their last run would belong to nobody. */
export async function forgetEarlierStack() {
  const startedAt = String(await askInbox('/started-at'));
  if ((localStorage.getItem(STACK_KEY) ?? startedAt) === startedAt)
    localStorage.setItem(STACK_KEY, startedAt);
  else restartAs({});
}
