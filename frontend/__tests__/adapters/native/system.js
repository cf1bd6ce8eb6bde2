// The phone's operating system, faked where JavaScript meets native code, so that each library's own
// JavaScript runs. The fakes follow the simulated phone that the stand-ins follow, and refuse what the
// native sources refuse.
import { AppState, Linking, PermissionsAndroid, Platform, Share } from 'react-native';

const core = jest.requireMock('expo-modules-core');
// A store build has neither Expo Go nor its updates.
const fakes = new Map([
  ['ExpoGo', null],
  ['ExpoUpdates', null],
]);
const bootSteps = [];

for (const lookUp of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const stock = core[lookUp];
  core[lookUp] = (name) => (fakes.has(name) ? fakes.get(name) : stock(name));
}

export const system = { phone: null };

export const phoneState = () => system.phone.getState();

export function fakeExpoModule(name, members) {
  fakes.set(name, Object.assign(new core.NativeModule(), members, { __expo_module_name__: name }));
  return fakes.get(name);
}

export const onBoot = (step) => bootSteps.push(step);

export function boot(phone) {
  system.phone = phone;
  bootSteps.forEach((step) => step(phone));
}

/** The system's permission dialog, which shows only once. */
export function askUser(kind) {
  const { permissions, answers } = phoneState();
  if (permissions[kind] === 'undetermined') system.phone.setPermission(kind, answers[kind]);
}

export const permissionResponse = (status) => ({ status, granted: status === 'granted', expires: 'never' });

jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
PermissionsAndroid.check = async () => phoneState().permissions.bluetooth === 'granted';
PermissionsAndroid.requestMultiple = async () => askUser('bluetooth');

const appState = ({ foreground }) => (foreground ? 'active' : 'background');
Object.defineProperty(AppState, 'currentState', { get: () => appState(phoneState()) });
AppState.addEventListener = (event, listener) => ({
  remove: system.phone.watch(appState, (state) => event === 'change' && listener(state)),
});

Linking.openSettings = async () => system.phone.setState({ settingsOpen: true });
Linking.getInitialURL = async () => phoneState().launchUrl ?? null;
Linking.addEventListener = (_event, listener) => ({
  remove: system.phone.signals.linkOpened.listen((url) => listener({ url })),
});

export const recordShare = (item) => system.phone.setState({ shared: [...phoneState().shared, item] });
Share.share = async ({ message }) => recordShare({ text: message });
