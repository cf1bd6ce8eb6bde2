import {
  checkInSchema,
  deviceCredentialsSchema,
  deviceIdSchema,
  pushTokenSchema,
  registerDeviceSchema,
} from '@picket/core';
import { checkInDevice } from '../services/checkIns.js';
import { registerDevice, rotateDevice } from '../services/devices.js';
import { savePushToken } from '../services/pushTokens.js';
import { revokeDevice, signOutDevice } from '../services/revocations.js';

export const deviceRoutes = {
  registerDevice: { access: 'staff', schema: registerDeviceSchema, run: registerDevice },
  savePushToken: { access: 'staff', schema: pushTokenSchema, run: savePushToken },
  checkInDevice: { access: 'anyone', schema: checkInSchema, run: checkInDevice },
  signOutDevice: { access: 'anyone', schema: deviceCredentialsSchema, run: signOutDevice },
  rotateDevice: { access: 'admin', schema: deviceIdSchema, run: rotateDevice },
  revokeDevice: { access: 'admin', schema: deviceIdSchema, run: revokeDevice },
};
