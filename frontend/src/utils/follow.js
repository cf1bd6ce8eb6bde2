import { shallow } from 'zustand/vanilla/shallow';

/** Calls `listener` now and whenever what is selected from a store changes. Gives the function that stops it. */
export function follow(store, select, listener) {
  let selected = select(store.getState());
  const stop = store.subscribe(() => {
    const next = select(store.getState());
    if (shallow(selected, next)) return;
    selected = next;
    listener(next);
  });
  listener(selected);
  return stop;
}
