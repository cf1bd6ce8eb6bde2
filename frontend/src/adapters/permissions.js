import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { phoneKey, readStored, writeStored } from '../utils/storedData';
import { ensureAlertChannel } from './push';

const askedKey = (kind) => phoneKey(`asked:${kind}`);

async function checkLocation() {
  const { status, granted, ios, android } = await Location.getForegroundPermissionsAsync();
  if (android?.accuracy === 'coarse' || (granted && ios?.accuracy === 'reduced')) return 'approximate';
  return granted && !(await Location.hasServicesEnabledAsync()) ? 'denied' : status;
}

async function askForNotifications() {
  // Android shows its question only once the app has a channel.
  await ensureAlertChannel();
  await Notifications.requestPermissionsAsync();
}

async function openSettings() {
  // Android keeps the main location switch apart from an app's own settings.
  const switchedOff = Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync());
  await (switchedOff
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings());
}

export function createPermissions(radioDriver, storage) {
  const kinds = {
    bluetooth: { check: radioDriver.permission, ask: radioDriver.askPermission },
    location: { check: checkLocation, ask: Location.requestForegroundPermissionsAsync },
    backgroundLocation: {
      check: async () => (await Location.getBackgroundPermissionsAsync()).status,
      ask: Location.requestBackgroundPermissionsAsync,
    },
    notifications: {
      check: async () => (await Notifications.getPermissionsAsync()).status,
      ask: askForNotifications,
    },
  };
  const listeners = new Set();

  async function check(kind) {
    const status = await kinds[kind].check();
    // Android's Bluetooth and iOS's "Always" location do not remember having been refused.
    return status === 'undetermined' && (await readStored(storage, askedKey(kind))) ? 'denied' : status;
  }

  return {
    openSettings,
    check,

    async request(kind) {
      await kinds[kind].ask();
      await writeStored(storage, askedKey(kind), true);
      listeners.forEach((listener) => listener());
      return check(kind);
    },

    /** Neither system reports a change, but one can only happen while the user is away from the app. */
    subscribe(listener) {
      listeners.add(listener);
      const subscriptions = [
        AppState.addEventListener('change', (state) => state === 'active' && listener()),
      ];
      // Android's quick settings cover the app without sending it to the background.
      if (Platform.OS === 'android') subscriptions.push(AppState.addEventListener('focus', () => listener()));
      return () => {
        listeners.delete(listener);
        subscriptions.forEach((subscription) => subscription.remove());
      };
    },
  };
}
