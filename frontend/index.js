import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { initializeApp } from 'firebase/app';
// eslint-disable-next-line import/named -- Only the package's React Native build exports it.
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import App from './App';
import { createAdapters } from './src/adapters';
import { createMap } from './src/adapters/map';
import { createScanner } from './src/scanning';

const settings = Constants.expoConfig.extra;

const phone = createAdapters();
const adapters = { ...phone, map: createMap({ available: settings.hasMapsKey[phone.device.platform] }) };

const app = initializeApp(settings.firebase);
const firebase = {
  auth: initializeAuth(app, { persistence: getReactNativePersistence(adapters.storage) }),
  db: getFirestore(app),
  functions: getFunctions(app, settings.functionsRegion),
};

// At module level, because the system runs background scans without mounting a screen.
const scanner = createScanner({ firebase, adapters });

registerRootComponent(() => <App firebase={firebase} adapters={adapters} scanner={scanner} />);
