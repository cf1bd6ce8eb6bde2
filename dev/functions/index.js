import '../localEnvironment.js';
import { createFunctions } from '@picket/backend/src/functions.js';
import { connectLocally } from './connect.js';

const functions = createFunctions(connectLocally);

export { functions as 'module.exports' };
