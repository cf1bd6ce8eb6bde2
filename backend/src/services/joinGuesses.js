import { SECOND_MS } from '@picket/core';
import { FieldValue } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
import { commitOptimistically, stageIfUnchanged } from '../db/conflicts.js';
import { joinGuessesIn } from '../db/refs.js';
import { sweep } from '../db/sweep.js';
import { digest } from '../digest.js';
import { refusal } from '../errors.js';

// Only wrong codes count, and they are soon forgiven, so a whole crew can join from one network.
const WRONG_GUESSES_AT_ONCE = 100;
const FORGIVEN_EVERY_MS = 10 * SECOND_MS;
const IPV6_NETWORK_BYTES = 8;

function networkOf(request) {
  // A caller can write the start of this header. Google's front end adds the real address at its end.
  const address = request?.headers?.['x-forwarded-for']?.split(',').at(-1).trim() ?? request?.ip ?? '';
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}

const owedMs = (record, now) => (record.get('forgivenAt') ?? 0) - now;

function countWrongGuess(ctx, firstRead) {
  const { ref } = firstRead;
  return commitOptimistically(ctx, async (batch, attempt) => {
    const record = attempt === 0 ? firstRead : await ref.get();
    // Only the first guess of a run can meet a conflict. The rest add without waiting for one another.
    const first = { forgivenAt: ctx.now + FORGIVEN_EVERY_MS };
    if (owedMs(record, ctx.now) > 0)
      batch.update(ref, { forgivenAt: FieldValue.increment(FORGIVEN_EVERY_MS) });
    else if (record.exists) stageIfUnchanged(batch, record, first);
    else batch.create(ref, first);
    return { staged: true };
  });
}

/** Refuses a network that has tried too many wrong codes. Gives the function that counts one more. */
export async function allowGuess(ctx) {
  const record = await joinGuessesIn(ctx.db)
    .doc(digest(networkOf(ctx.request)))
    .get();
  if (owedMs(record, ctx.now) > (WRONG_GUESSES_AT_ONCE - 1) * FORGIVEN_EVERY_MS) {
    ctx.log.warn('Join code guessing was held back');
    throw refusal('resource-exhausted', 'Too many wrong codes from this network. Try again in a minute');
  }
  return () => countWrongGuess(ctx, record);
}

export function forgetOldGuesses({ db, now }) {
  return sweep(joinGuessesIn(db).where('forgivenAt', '<', now), (batch, ref) => batch.delete(ref));
}
