import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { originOf } from './addresses.js';

const FETCHED_SERVERS = ['auth', 'functions'].map(originOf);
const FIRESTORE_REQUESTS = `${originOf('firestore')}/v1/`;
const NOWHERE = `blob:${window.location.origin}/airplane-mode`;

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

  // Firestore's transactions go by XMLHttpRequest, and take no notice of disableNetwork.
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function openUnlessCut(method, url, ...rest) {
    const fails = isCut() && String(url).startsWith(FIRESTORE_REQUESTS);
    open.call(this, method, fails ? NOWHERE : url, ...rest);
  };

  if (isCut()) disableNetwork(db);
  phone.watch(
    (state) => state.airplane,
    (cut) => (cut ? disableNetwork(db) : enableNetwork(db)),
  );
}
