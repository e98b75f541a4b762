import { setTimeout as sleep } from 'node:timers/promises';
import { isDatabaseDown } from '../../../apps/server/src/platform/database/database-errors';

/** Drops one of the server's database connections at a chosen statement. */
export class ConnectionCutter {
  private cut;

  constructor(private db) {
    const watched = new WeakSet();
    db.connection.on('acquire', (client) => {
      if (!watched.has(client)) this.watch(client);
      watched.add(client);
    });
  }

  /**
   * Answers whether `work` lasted until the cut. With `delivered`, PostgreSQL runs the statement,
   * which may be a COMMIT, and only its reply is lost.
   */
  async interrupt(work, { statement, delivered }) {
    const cut = (this.cut = { statement, delivered });
    const error = await work().then(
      () => undefined,
      (thrown) => thrown,
    );
    this.cut = undefined;
    if (!cut.backend) return false;
    if (error && !isDatabaseDown(error)) throw error;
    const isAlive = () => this.db.run('SELECT FROM pg_stat_activity WHERE pid = $1', [cut.backend]);
    while (await isAlive()) await sleep(2);
    return true;
  }

  private watch(client) {
    const query = client.query.bind(client);
    client.query = (...request) => {
      const { cut } = this;
      if (!cut || --cut.statement !== 0) return query(...request);
      cut.backend = client.processID;
      const socket = client.connection.stream;
      if (!cut.delivered) socket.destroy();
      const reply = query(...request);
      socket.destroy();
      return reply;
    };
  }
}
