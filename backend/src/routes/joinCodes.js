import { joinCodeSchema, joinSchema, newJoinCodeSchema } from '@picket/core';
import { createJoinCode, revokeJoinCode } from '../services/joinCodes.js';
import { joinWithCode } from '../services/joining.js';

export const joinCodeRoutes = {
  createJoinCode: { access: 'admin', schema: newJoinCodeSchema, run: createJoinCode },
  revokeJoinCode: { access: 'admin', schema: joinCodeSchema, run: revokeJoinCode },
  joinWithCode: { access: 'anyone', schema: joinSchema, run: joinWithCode },
};
