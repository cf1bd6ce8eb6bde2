import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/** The admin clients. With no arguments they follow Firebase's usual environment variables. */
export function connectFirebase(options, appName) {
  const app = initializeApp(options, appName);
  return { db: getFirestore(app), auth: getAuth(app) };
}
