import { once } from 'node:events';
import { HOST } from '../ports.js';

/** Serves an Express app on this machine only. Port 0 takes a free one. */
export async function listen(app, port) {
  const server = app.listen(port, HOST);
  await once(server, 'listening');
  return {
    port: server.address().port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
