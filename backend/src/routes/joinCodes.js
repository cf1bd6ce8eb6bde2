import { joinCodeMailSchema, joinCodeSchema, joinSchema, newJoinCodeSchema } from '@picket/core';
import { mailJoinCode } from '../services/invitations.js';
import { createJoinCode, revokeJoinCode } from '../services/joinCodes.js';
import { joinWithCode } from '../services/joining.js';

export const joinCodeRoutes = {
  createJoinCode: { access: 'admin', schema: newJoinCodeSchema, run: createJoinCode },
  revokeJoinCode: { access: 'admin', schema: joinCodeSchema, run: revokeJoinCode },
  mailJoinCode: { access: 'admin', schema: joinCodeMailSchema, run: mailJoinCode, sends: true },
  joinWithCode: { access: 'anyone', schema: joinSchema, run: joinWithCode },
};
