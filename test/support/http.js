import { ports } from '../../dev/localEnvironment.js';
import { HOST, PROJECT_ID } from '../../dev/ports.js';

/** Posts JSON. An answer that holds an error throws it. */
export async function post(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const { error, ...answer } = await response.json();
  if (!error) return answer;
  const code = error.status?.toLowerCase().replaceAll('_', '-');
  throw Object.assign(new Error(error.message), { code, details: error.details });
}

/** Calls a function in the emulator. A refusal throws an error with its `code`, `message` and `details`. */
export async function callFunction(name, data = {}, idToken) {
  const headers = idToken && { authorization: `Bearer ${idToken}` };
  return (
    await post(`http://${HOST}:${ports.functions}/${PROJECT_ID}/us-central1/${name}`, { data }, headers)
  ).result;
}

export async function idTokenFor({ email, password }, targetProjectId = PROJECT_ID) {
  const url = `http://${HOST}:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword`;
  const login = { email, password, targetProjectId, returnSecureToken: true };
  return (await post(url, login, { authorization: 'Bearer owner' })).idToken;
}

/** The Auth emulator keeps the links that it would have mailed. */
export async function passwordResetLinkFor(email) {
  const response = await fetch(`http://${HOST}:${ports.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  return (await response.json()).oobCodes.findLast((sent) => sent.email === email).oobLink;
}
