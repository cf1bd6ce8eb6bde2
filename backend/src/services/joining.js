import { BAD_JOIN_CODE, joinAsNewUserSchema, joinCodeState } from '@picket/core';
import { commitOptimistically, stageIfUnchanged } from '../db/conflicts.js';
import { accountRef, orgRefsAbove } from '../db/refs.js';
import { conflict, invalid } from '../errors.js';
import { validate } from '../middleware/validate.js';
import { requireAccount } from './accounts.js';
import { findJoinCode, joinCodeFrom } from './joinCodes.js';
import { allowGuess } from './joinGuesses.js';
import { stageMember } from './members.js';

const badCode = () => invalid(BAD_JOIN_CODE, { field: 'code' });
const isOpen = (record, now) => record?.exists && joinCodeState(joinCodeFrom(record), now) === 'open';

async function findOpenCode(ctx, code) {
  const countWrongGuess = await allowGuess(ctx);
  const record = await findJoinCode(ctx.db, code);
  // A real code that has run out is no guess: a whole crew may be trying it in good faith.
  if (!record) await countWrongGuess();
  if (!isOpen(record, ctx.now)) throw badCode();
  return record.ref;
}

/** Spends one use and adds the member, both or neither. It takes no lock, as a whole crew may join at once. */
async function redeem(ctx, codeRef, person) {
  const org = orgRefsAbove(codeRef);
  await commitOptimistically(ctx, async (batch) => {
    const [record, account, former] = await ctx.db.getAll(
      codeRef,
      accountRef(ctx.db, person.userId),
      org.formerMembers.doc(person.userId),
    );
    if (account.exists) throw conflict('You already belong to an organization');
    if (!isOpen(record, ctx.now)) throw badCode();
    const { code, role, tagIds, uses } = record.data();
    stageIfUnchanged(batch, record, { uses: uses + 1 });
    // A lost phone stays shut out when its owner comes back.
    const revokedSignIns = former.get('revokedSignIns');
    stageMember({ ...ctx, org }, batch, { ...person, role, tagIds, joinedWith: code, revokedSignIns });
    return { staged: true };
  });
  ctx.log.info('A member joined', { orgId: org.id });
  return { orgId: org.id };
}

async function createAccount(auth, login) {
  try {
    return (await auth.createUser(login)).uid;
  } catch (error) {
    if (error.code !== 'auth/email-already-exists') throw error;
    throw conflict('This email already has an account. Sign in with it, then enter the code', {
      field: 'email',
      reason: 'has-account',
    });
  }
}

async function joinAsNewUser(ctx, codeRef, { name, email, password }) {
  const userId = await createAccount(ctx.auth, { email, password });
  try {
    return await redeem(ctx, codeRef, { userId, name, email });
  } catch (error) {
    // A commit can land although its answer is lost, and then the account must stay.
    const account = await accountRef(ctx.db, userId).get();
    if (account.exists) return { orgId: account.get('orgId') };
    await ctx.auth.deleteUser(userId);
    throw error;
  }
}

export async function joinWithCode(ctx, input) {
  const { user } = ctx;
  const codeRef = await findOpenCode(ctx, input.code);
  const asSignedInUser = user && (!input.email || input.email === user.email);
  if (!asSignedInUser) return joinAsNewUser(ctx, codeRef, validate(joinAsNewUserSchema, input));
  await requireAccount(ctx);
  return redeem(ctx, codeRef, { userId: user.id, name: input.name, email: user.email });
}
