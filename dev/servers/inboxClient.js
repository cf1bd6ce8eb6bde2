import { HOST } from '../ports.js';

/** Gives the function that makes a request of the inbox server, from a page or from Node. */
export const inboxClient =
  (port) =>
  async (path, { query, method, body } = {}) => {
    const response = await fetch(`http://${HOST}:${port}${path}?${new URLSearchParams(query)}`, {
      method,
      ...(body && { headers: { 'content-type': 'application/json' }, body: JSON.stringify(body) }),
    });
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${await response.text()}`);
    return response.json();
  };
