/** An event with any number of listeners. With `keepUnheard`, one sent to nobody waits for the first listener. */
export function createSignal({ keepUnheard = false } = {}) {
  const listeners = new Set();
  let unheard = [];

  return {
    listen(listener) {
      const entry = { listener };
      listeners.add(entry);
      const waiting = unheard;
      unheard = [];
      // A phone gives the event that launched the app after the subscription returns, never during it.
      for (const event of waiting) Promise.resolve(event).then(listener);
      return () => void listeners.delete(entry);
    },

    /** Resolves when every listener has finished. */
    send(event) {
      if (keepUnheard && listeners.size === 0) unheard = [event];
      return Promise.all([...listeners].map(({ listener }) => listener(event)));
    },
  };
}
