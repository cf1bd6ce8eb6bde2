import { File, Paths } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { fakeExpoModule, onBoot, phoneState, recordShare, system } from './system';

export const keychain = new Map();
export const wakeLocks = new Set();

const network = ({ airplane }) => ({ type: airplane ? 'none' : 'wifi', isConnected: !airplane });

Object.defineProperty(NativeModules, 'RNCNetInfo', {
  value: {
    configure() {},
    addListener() {},
    removeListeners() {},
    getCurrentState: async () => network(phoneState()),
  },
});

fakeExpoModule('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getValueWithKeyAsync: async (key) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value, key, options) => keychain.set(key, { value, ...options }),
  deleteValueWithKeyAsync: async (key) => keychain.delete(key),
});

fakeExpoModule('ExpoDocumentPicker', {
  async getDocumentAsync() {
    const chosen = await new Promise((resolve) => system.phone.signals.fileChosen.listen(resolve));
    if (!chosen) return { canceled: true, assets: null };
    const copy = new File(Paths.cache, 'picked');
    copy.create({ overwrite: true });
    copy.write(chosen.text);
    return { canceled: false, assets: [{ name: chosen.name, uri: copy.uri }] };
  },
});

fakeExpoModule('ExpoSharing', {
  shareAsync: async (uri) => recordShare({ name: new File(uri).name, text: await new File(uri).text() }),
});
fakeExpoModule('ExpoClipboard', {
  setStringAsync: async (clipboard) => system.phone.setState({ clipboard }),
});
fakeExpoModule('ExpoHaptics', {
  impactAsync: async () => system.phone.setState({ lastHaptic: { kind: 'tap' } }),
  notificationAsync: async (kind) => system.phone.setState({ lastHaptic: { kind } }),
});
fakeExpoModule('ExpoKeepAwake', {
  activate: async (tag) => wakeLocks.add(tag),
  deactivate: async (tag) => wakeLocks.delete(tag),
});
fakeExpoModule('ExpoCrypto', { getRandomValues: (bytes) => crypto.getRandomValues(bytes) });
fakeExpoModule('ExpoDevice', { modelName: 'Field phone' });
fakeExpoModule('ExponentConstants', { manifest: { version: '1.0.0' } });

onBoot((phone) => {
  keychain.clear();
  phone.watch(
    (state) => state.airplane,
    () => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', network(phoneState())),
  );
});
