import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** Names the connections that pass through a link, in `pg_stat_activity`. */
export const LINKED = 'linked';

/** The network between some processes and their database, as a proxy on loopback. */
export async function startDatabaseLink(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const options = { allowHalfOpen: true, noDelay: true };
  const sockets = new Set();
  const silenced = new Set();
  let isDown = false;

  function relay(from, to) {
    sockets.add(from);
    from.on('error', () => silenced.has(from) || to.destroy()).pipe(to);
  }
  const server = createServer(options, (near) => {
    if (isDown) return near.destroy();
    const far = connect({ ...target, ...options });
    relay(near, far);
    relay(far, near);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);
  url.searchParams.set('application_name', LINKED);

  function cut() {
    isDown = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: url.href,
    /** Closes every connection, and any new one until `mend`. */
    cut,
    mend: () => (isDown = false),
    /** The open connections carry nothing from now on, and neither end is told. */
    silence: () => sockets.forEach((socket) => silenced.add(socket.unpipe().resume())),
    async stop() {
      cut();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
