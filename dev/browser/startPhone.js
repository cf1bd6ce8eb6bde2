import App from '@picket/frontend/App.js';
import { createScanner } from '@picket/frontend/src/scanning/index.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSimulation } from '../simulation/index.js';
import { createStandIns } from '../standIns/index.js';
import { createMapStandIn } from '../standIns/map/index.js';
import { everyPermission } from '../standIns/phone.js';
import SystemUi, { SYSTEM_INSETS } from '../systemUi/SystemUi.js';
import { positionOf } from '../world/origin.js';
import { PHONE_START_SPOT } from '../world/places.js';
import { obeyAirplaneMode } from './airplaneMode.js';
import { connectToEmulators } from './firebase.js';
import { deliverPushes } from './inbox.js';
import { forgetEarlierStack, launchFromAddress, reinstallApp, restorePhone } from './restorePhone.js';

function bootPhone(preset) {
  const phone = restorePhone(preset);
  const firebase = connectToEmulators();
  obeyAirplaneMode(phone, firebase);
  launchFromAddress(phone);
  deliverPushes(phone);
  globalThis.picketPhone = phone;

  const adapters = { ...createStandIns(phone, { storage: AsyncStorage }), map: createMapStandIn(phone) };
  return { phone, firebase, adapters, scanner: createScanner({ firebase, adapters }) };
}

/** A phone that a browser test drives: nothing but the test changes it, and nothing covers the app. */
export function startScriptedPhone(preset) {
  const { phone: _phone, ...runtime } = bootPhone(preset);
  return function ScriptedPhone() {
    return <App {...runtime} />;
  };
}

/** A phone that a person uses: it stands in the simulated world, and shows its banners and dialogs. */
export function startPhone({ framed }) {
  const { phone, ...runtime } = bootPhone({
    position: positionOf(PHONE_START_SPOT),
    answers: everyPermission('ask'),
  });
  forgetEarlierStack().catch(console.warn);
  phone.watch(
    (state) => state.clipboard,
    (text) => navigator.clipboard.writeText(text).catch(console.warn),
  );
  globalThis.picketSimulation = {
    ...createSimulation(phone, runtime.firebase),
    restartApp: () => window.location.reload(),
    reinstallApp: () => reinstallApp(phone),
  };

  return function Phone() {
    return (
      <>
        <App {...runtime} insets={framed ? SYSTEM_INSETS : undefined} />
        <SystemUi phone={phone} framed={framed} />
      </>
    );
  };
}
