import { revokeDevicesOf } from '../services/revocations.js';

export const signOutFormerMember = {
  name: 'signOutFormerMember',
  async run(ctx, { userId }) {
    // A resumed job may find them back on the team.
    if ((await ctx.org.members.doc(userId).get()).exists) return;
    await revokeDevicesOf(ctx, userId);
  },
};
