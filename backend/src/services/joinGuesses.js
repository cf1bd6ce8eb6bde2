import { SECOND_MS } from '@picket/core';
import { FieldValue } from 'firebase-admin/firestore';
import ipaddr from 'ipaddr.js';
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

/** Refuses a network that has tried too many wrong codes. Gives the function that counts one more. */
export async function allowGuess({ db, now, request, log }) {
  const ref = joinGuessesIn(db).doc(digest(networkOf(request)));
  const owedMs = (record) => Math.max(0, (record.get('forgivenAt') ?? 0) - now);
  const owed = owedMs(await ref.get());

  if (owed > (WRONG_GUESSES_AT_ONCE - 1) * FORGIVEN_EVERY_MS) {
    log.warn('Join code guessing was held back');
    throw refusal('resource-exhausted', 'Too many wrong codes from this network. Try again in a minute');
  }

  // Only the first guess of a run needs a transaction. The rest add without waiting for one another.
  if (owed > 0)
    return () => ref.set({ forgivenAt: FieldValue.increment(FORGIVEN_EVERY_MS) }, { merge: true });
  return () =>
    db.runTransaction(async (transaction) => {
      transaction.set(ref, { forgivenAt: now + owedMs(await transaction.get(ref)) + FORGIVEN_EVERY_MS });
    });
}

export function forgetOldGuesses({ db, now }) {
  return sweep(joinGuessesIn(db).where('forgivenAt', '<', now), (batch, ref) => batch.delete(ref));
}
