import { answer } from '@picket/backend/src/functions.js';
import { routes } from '@picket/backend/src/routes/index.js';

/** Gives `call(name, data, now)`, which runs a real route as this user, in this process and at any time. */
export function callerFor(services, user) {
  // No real sign-in has this time, so revoking a colleague's phone never signs the simulated one out.
  const auth = user && { uid: user.userId, token: { email: user.email, auth_time: 1 } };
  return (name, data, now = Date.now()) => answer({ ...services, now }, routes[name], { auth, data });
}
