import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { HOST } from '../ports.js';

const MOST_NOTIFICATIONS = 100;
const PLATFORMS = { 1: 'ios', 2: 'android' };
const HIDDEN_ENDS = /^.{10}|.{10}$/g;

/**
 * Answers as a gorush gateway does, and keeps in `pushes` what it would hand to Apple and Google. Tokens are
 * written as members hold them, `ios:…` or `android:…`. To try failures, set `faults.down` or
 * `faults.hidesTokens`, add a platform to `faults.disabled`, or map a token to an error in `faults.errors`.
 */
export async function startPushGateway({ port = 0, onPush } = {}) {
  const pushes = [];
  const faults = { down: false, hidesTokens: false, disabled: new Set(), errors: new Map() };

  function deliver(notification, rawToken, authorization) {
    const { title, message, data } = notification;
    const platform = PLATFORMS[notification.platform];
    const token = `${platform}:${rawToken}`;
    if (faults.errors.has(token)) {
      const logged = faults.hidesTokens ? rawToken.replace(HIDDEN_ENDS, '*'.repeat(10)) : rawToken;
      return [{ type: 'failed-push', platform, token: logged, message, error: faults.errors.get(token) }];
    }
    const body = platform === 'android' ? JSON.parse(data.body) : data.body;
    const request = { notification, authorization };
    const push = { id: pushes.length + 1, at: Date.now(), token, title, message, data: body, request };
    pushes.push(push);
    onPush?.(push);
    return [];
  }

  async function answer(request) {
    if (request.method !== 'POST' || request.url !== '/api/push') return [404, { message: 'Not found' }];
    const { notifications } = await json(request);
    if (faults.down) return [503, { message: 'Service unavailable' }];
    if (notifications.length > MOST_NOTIFICATIONS) return [400, { message: 'Notifications over limit' }];

    const logsByToken = notifications
      .filter(({ platform }) => !faults.disabled.has(PLATFORMS[platform]))
      .flatMap((one) => one.tokens.map((token) => deliver(one, token, request.headers.authorization)));
    return [200, { success: 'ok', counts: logsByToken.length, logs: logsByToken.flat() }];
  }

  const server = createServer(async (request, response) => {
    const [status, body] = await answer(request).catch(({ message }) => [400, { message }]);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  await once(server.listen(port, HOST), 'listening');

  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { port: server.address().port, pushes, faults, close };
}
