import { chunk, groupBy, SECOND_MS } from '@picket/core';
import * as z from 'zod';

const PUSHES_PER_REQUEST = 100;
const TIMEOUT_MS = 15 * SECOND_MS;
const PLATFORM_PREFIX = /^(ios|android):/;
// BadDeviceToken is left out: a gateway set to Apple's wrong environment says that of every token.
const DEAD_TOKEN = /Unregistered|Requested entity was not found|not a valid FCM registration token/i;

const answerSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), token: z.string(), error: z.string().default('') })).nullish(),
});

const isForIos = ({ token }) => token.startsWith('ios:');
const rawToken = ({ token }) => token.replace(PLATFORM_PREFIX, '');
const failed = (reason) => ({ outcome: 'failed', reason });

function notification(push, iosBundleId) {
  const { id, title, message, data } = push;
  const common = { tokens: [rawToken(push)], title, message, priority: 'high', sound: 'default' };
  // The app reads its data from `body`, and Android's push service carries only strings.
  return isForIos(push)
    ? { ...common, platform: 1, topic: iosBundleId, collapse_id: id, data: { body: data } }
    : {
        ...common,
        platform: 2,
        android: { priority: 'high', notification: { tag: id } },
        data: { body: JSON.stringify(data) },
      };
}

/** A gateway that hides tokens puts stars in place of some of their characters. */
const namesToken = (logged, token) =>
  logged.length === token.length && [...logged].every((letter, i) => letter === '*' || letter === token[i]);

/** The gateway answers 200 whatever happened: the truth is in `counts` and `logs`. */
function resultsOf(pushes, { counts, logs }) {
  if (counts < pushes.length) return pushes.map(() => failed('The gateway has this platform switched off'));

  const tokens = pushes.map(rawToken);
  const failures = (logs ?? []).filter(({ type }) => type === 'failed-push');
  const unplaced = failures.some((failure) => !tokens.some((token) => namesToken(failure.token, token)));
  return tokens.map((token) => {
    const failure = failures.find((candidate) => namesToken(candidate.token, token));
    if (!failure) return unplaced ? failed('The gateway did not say which push failed') : { outcome: 'sent' };
    const certain = tokens.filter((other) => namesToken(failure.token, other)).length === 1;
    if (certain && DEAD_TOKEN.test(failure.error)) return { outcome: 'dead' };
    return failed(failure.error.replaceAll(token, '<token>'));
  });
}

/**
 * The push sender, for a gateway that speaks gorush's format. `send` takes pushes, each
 * `{ id, token, title, message, data }`, and gives `{ outcome, reason }` for each, in order. On the phone, a
 * push replaces an earlier one with the same `id`.
 */
export function createGatewaySender({ url, token, iosBundleId }) {
  async function post(pushes) {
    try {
      const response = await fetch(`${url}/api/push`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify({ notifications: pushes.map((push) => notification(push, iosBundleId)) }),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      const body = await response.text();
      if (!response.ok) throw new Error(`The gateway answered ${response.status}`);
      return resultsOf(pushes, answerSchema.parse(JSON.parse(body)));
    } catch (error) {
      return pushes.map(() => failed(error.cause?.code ?? error.message));
    }
  }

  return {
    async send(pushes) {
      // One platform a request, so that a short count shows which of them was dropped.
      const requests = [...groupBy(pushes, isForIos).values()].flatMap((same) =>
        chunk(same, PUSHES_PER_REQUEST),
      );
      const results = (await Promise.all(requests.map(post))).flat();
      const byPush = new Map(requests.flat().map((push, index) => [push, results[index]]));
      return pushes.map((push) => byPush.get(push));
    },
  };
}
