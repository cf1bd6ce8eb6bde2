import { AppState } from 'react-native';
import { stopOf } from './subscriptions';

// An app under a system dialog on iOS is "inactive", and still on the screen.
const isOnScreen = (state) => state === 'active' || state === 'inactive';

export const lifecycle = {
  isForeground: () => isOnScreen(AppState.currentState),

  subscribe(listener) {
    let foreground = lifecycle.isForeground();
    return stopOf(
      AppState.addEventListener('change', (state) => {
        if (isOnScreen(state) === foreground) return;
        foreground = !foreground;
        listener(foreground);
      }),
    );
  },
};
