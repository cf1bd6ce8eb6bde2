import { createBackground } from './background.js';
import { createFiles, createSharing } from './files.js';
import { createLocation, createReceiver } from './location.js';
import { createPermissions } from './permissions.js';
import { createRadio } from './radio.js';
import { createMemoryStorage, createSecrets } from './storage.js';

/** Every adapter but the map, over a simulated phone. They need no DOM, so Jest can run them. */
export function createStandIns(phone, { storage = createMemoryStorage() } = {}) {
  const { platform, model } = phone.getState();
  const { signals } = phone;
  const readFix = createReceiver(phone);

  return {
    device: {
      platform,
      model,
      appVersion: '1.0.0',
      randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
      keepAwake() {
        phone.setState({ keptAwake: true });
        return () => phone.setState({ keptAwake: false });
      },
    },
    storage,
    secrets: createSecrets(phone),
    connectivity: {
      isOnline: async () => !phone.getState().airplane,
      subscribe: (listener) => phone.watch((state) => !state.airplane, listener),
    },
    lifecycle: {
      isForeground: () => phone.getState().foreground,
      subscribe: (listener) => phone.watch((state) => state.foreground, listener),
    },
    permissions: createPermissions(phone),
    radio: createRadio(phone),
    location: createLocation(phone, readFix),
    background: createBackground(phone, readFix),
    push: {
      async register() {
        const { permissions, pushToken } = phone.getState();
        return permissions.notifications === 'granted' ? pushToken : null;
      },
      onReceive: signals.pushReceived.listen,
      onOpen: signals.pushOpened.listen,
    },
    links: { onOpen: signals.linkOpened.listen },
    files: createFiles(phone),
    sharing: createSharing(phone),
    haptics: {
      tap: () => phone.setState({ lastHaptic: { kind: 'tap' } }),
      success: () => phone.setState({ lastHaptic: { kind: 'success' } }),
    },
  };
}
