import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { originOf } from './addresses.js';

const FETCHED_SERVERS = ['auth', 'functions'].map(originOf);

/** While the phone is in airplane mode nothing reaches Firebase, and an answer that was on its way is lost. */
export function obeyAirplaneMode(phone, { db }) {
  const isCut = () => phone.getState().airplane;
  function requireNetwork() {
    if (isCut()) throw new TypeError('Failed to fetch');
  }

  const browserFetch = window.fetch.bind(window);
  window.fetch = async (resource, options) => {
    const url = String(resource.url ?? resource);
    if (!FETCHED_SERVERS.some((origin) => url.startsWith(origin))) return browserFetch(resource, options);
    requireNetwork();
    const response = await browserFetch(resource, options);
    requireNetwork();
    return response;
  };

  if (isCut()) disableNetwork(db);
  phone.watch(
    (state) => state.airplane,
    (cut) => (cut ? disableNetwork(db) : enableNetwork(db)),
  );
}
