import {once} from 'node:events';
import {connect, createServer} from 'node:net';

import pg from 'pg';

/** The network between a server and its database, on loopback, so that a test can break it and leave PostgreSQL alone. */
export async function startRelay(databaseUrl) {
  const {host, port} = new pg.Client(databaseUrl);
  const postgres = host.startsWith('/') ? {path: `${host}/.s.PGSQL.${port}`} : {host, port};
  const sockets = new Set();
  let away = false;

  function carry(from, to) {
    sockets.add(from.setNoDelay());
    from.on('error', () => undefined).pipe(to);
    from.on('close', () => sockets.delete(from) && to.destroy());
  }
  const server = createServer(near => {
    if (away) return near.resetAndDestroy();
    const far = connect(postgres);
    carry(near, far);
    carry(far, near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);
  const cut = () => sockets.forEach(socket => socket.destroy());
  return {
    url: url.href,
    cut,
    /** The open connections stay open, but nothing passes through them again. */
    silence: () => sockets.forEach(socket => socket.unpipe()),
    goAway() {
      away = true;
      cut();
    },
    comeBack: () => (away = false),
    async close() {
      cut();
      await once(server.close(), 'close');
    },
  };
}
