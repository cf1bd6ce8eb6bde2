import { watchOrgList } from '../../src/api/orgLists';

/** Plays the server behind a mocked api/orgLists, for tests that own the clock. */
export function playListServer() {
  const listeners = new Map();
  watchOrgList.mockImplementation((_firebase, { name, adopt }, onUpdate, onError) => {
    listeners.set(name, { adopt, onUpdate, onError });
    return () => listeners.delete(name);
  });

  return {
    listening: () => [...listeners.keys()].sort(),
    /** Answers with fresh copies, as Firestore does. */
    send(lists) {
      for (const [name, { adopt, onUpdate }] of listeners) {
        const items = JSON.parse(JSON.stringify(lists[name] ?? [])).map(adopt);
        onUpdate({ items, offline: false });
      }
    },
    sendSlice: () => listeners.get('assets').onUpdate({ offline: true, arriving: true }),
    lose: () => listeners.forEach(({ onUpdate }) => onUpdate({ offline: true })),
    fail: (name, error) => listeners.get(name).onError(error),
  };
}
