/** One pending call at most: setting it again replaces the last. */
export function createTimer() {
  let handle;
  const cancel = () => clearTimeout(handle);
  return {
    cancel,
    set(run, delayMs) {
      cancel();
      handle = setTimeout(() => run(), delayMs);
    },
  };
}
