import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a TCP proxy to the database at `databaseUrl`, with which a test can simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const clientSockets = new Set();
  const server = createServer(client => {
    clientSockets.add(client);
    const upstream = connect(target.port || 5432, target.hostname);
    pipeline(client, upstream, client, () => clientSockets.delete(client));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    url: url.href,
    /** Drops every connection and refuses new ones. */
    async stop() {
      clientSockets.forEach(socket => socket.destroy());
      await once(server.close(), 'close');
    },
    async restart() {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    },
    /** Keeps the current connections open, but stops forwarding their queries. */
    stallConnections() {
      clientSockets.forEach(socket => socket.unpipe());
    },
  };
}
