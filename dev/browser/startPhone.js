import App from '@picket/frontend/App.js';
import { createScanner } from '@picket/frontend/src/scanning/index.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStandIns } from '../standIns/index.js';
import { createMapStandIn } from '../standIns/map/index.js';
import { obeyAirplaneMode } from './airplaneMode.js';
import { connectToEmulators } from './firebase.js';
import { deliverPushes } from './inbox.js';
import { launchFromAddress, restorePhone } from './restorePhone.js';

/** Boots a simulated phone in this page, and gives the component that shows the app on it. */
export function startPhone() {
  const phone = restorePhone(globalThis.picketPreset);
  const firebase = connectToEmulators();
  obeyAirplaneMode(phone, firebase);
  launchFromAddress(phone);
  deliverPushes(phone);

  const adapters = { ...createStandIns(phone, { storage: AsyncStorage }), map: createMapStandIn(phone) };
  const scanner = createScanner({ firebase, adapters });
  globalThis.picketPhone = phone;

  return function Phone() {
    return <App firebase={firebase} adapters={adapters} scanner={scanner} />;
  };
}
