import { memberIdSchema, memberSchema, noInputSchema } from '@picket/core';
import { deleteAccount } from '../services/deletions.js';
import { removeMember, updateMember } from '../services/members.js';

export const memberRoutes = {
  updateMember: { access: 'admin', schema: memberSchema, run: updateMember },
  removeMember: { access: 'admin', schema: memberIdSchema, run: removeMember },
  deleteAccount: { access: 'anyone', schema: noInputSchema, run: deleteAccount },
};
