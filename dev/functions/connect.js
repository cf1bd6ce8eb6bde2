import '../localEnvironment.js';
import { connectFirebase } from '@picket/backend/src/db/connect.js';
import * as log from 'firebase-functions/logger';

export function connectLocally() {
  return { ...connectFirebase(), log };
}
