import { initializeApp } from 'firebase/app';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { HOST, PROJECT_ID } from '../ports.js';
import { originOf, ports } from './addresses.js';

export function connectToEmulators() {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'local' });
  const auth = initializeAuth(app, { persistence: browserLocalPersistence });
  const db = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, originOf('auth'), { disableWarnings: true });
  connectFirestoreEmulator(db, HOST, ports.firestore);
  connectFunctionsEmulator(functions, HOST, ports.functions);
  return { auth, db, functions };
}
