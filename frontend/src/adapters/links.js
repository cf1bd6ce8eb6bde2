import { Linking } from 'react-native';

/** A link that comes while nobody listens, as at launch or before sign-in, waits for the first listener. */
export function createLinks() {
  const listeners = new Set();
  let waiting = null;

  function open(url) {
    waiting = listeners.size === 0 ? url : null;
    listeners.forEach((listener) => listener(url));
  }

  Linking.addEventListener('url', ({ url }) => open(url));
  Linking.getInitialURL().then((url) => url && open(url), console.error);

  return {
    onOpen(listener) {
      listeners.add(listener);
      if (waiting) open(waiting);
      return () => listeners.delete(listener);
    },
  };
}
