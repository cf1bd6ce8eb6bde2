import { MINUTE_MS, SECOND_MS } from '@picket/core';

const WAKE_INTERVAL_MS = { moving: 15 * SECOND_MS, resting: MINUTE_MS };

/** Location updates that wake the app's task, in the foreground too, as they do on a phone. */
export function createBackground(phone, readFix) {
  let task;
  let timer;

  phone.signals.woken.listen(() => {
    const { foreground, permissions } = phone.getState();
    const fix = foreground || permissions.backgroundLocation === 'granted' ? readFix() : null;
    return task?.({ fixes: fix ? [fix] : [] });
  });

  return {
    define(run) {
      task = run;
    },

    async start({ pace }) {
      clearInterval(timer);
      timer = setInterval(phone.wake, WAKE_INTERVAL_MS[pace]);
      phone.setState({ pace });
    },

    async stop() {
      clearInterval(timer);
      phone.setState({ pace: null });
    },
  };
}
