import { deviceCredentialsSchema, deviceIdSchema, pushTokenSchema, registerDeviceSchema } from '@picket/core';
import { registerDevice, revokeDevice, rotateDevice, signOutDevice } from '../services/devices.js';
import { savePushToken } from '../services/pushTokens.js';

export const deviceRoutes = {
  registerDevice: { access: 'staff', schema: registerDeviceSchema, run: registerDevice },
  savePushToken: { access: 'staff', schema: pushTokenSchema, run: savePushToken },
  signOutDevice: { access: 'anyone', schema: deviceCredentialsSchema, run: signOutDevice },
  rotateDevice: { access: 'admin', schema: deviceIdSchema, run: rotateDevice },
  revokeDevice: { access: 'admin', schema: deviceIdSchema, run: revokeDevice },
};
