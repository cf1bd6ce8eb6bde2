import { Platform } from 'react-native';
import { createAndroidDriver } from './androidDriver';
import { createIosDriver } from './iosDriver';
import { createSharedScan } from './sharedScan';

/** iOS gives iBeacons only to CoreLocation, so each platform has a driver of its own. */
export const createRadioDriver = () => (Platform.OS === 'ios' ? createIosDriver() : createAndroidDriver());

export function createRadio(driver) {
  const { needsUuids, subscribe, wakeFor, onWake } = driver;
  return {
    needsUuids,
    subscribe,
    wakeFor,
    onWake,
    listen: createSharedScan(driver),
    state: async () => ((await driver.permission()) === 'granted' ? driver.state() : 'unauthorized'),
  };
}
