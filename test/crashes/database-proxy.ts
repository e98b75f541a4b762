import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A loopback port in front of PostgreSQL, so that it can go away for one server and nobody else. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clients = new Set();
  const proxy = createServer({ noDelay: true }, (client) => {
    clients.add(client);
    pipeline(client, connect({ ...target, noDelay: true }), client, () => clients.delete(client));
  }).unref();
  const listen = (on) => once(proxy.listen(on, '127.0.0.1'), 'listening');
  await listen(0);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');
  return {
    databaseUrl: url.href,
    cut() {
      proxy.close();
      for (const client of clients) client.destroy();
    },
    mend: () => listen(url.port),
  };
}
