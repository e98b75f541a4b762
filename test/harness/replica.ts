import { afterAll } from 'vitest';
import { Investor } from '../../dev/sandbox/investor';
import { createSandbox } from '../../dev/sandbox/sandbox';

/** A second server on a test server's database, with a pool and a clock of its own. */
export async function startReplica({ databaseUrl, clock }, env = {}) {
  const replica = await createSandbox({ databaseUrl, now: clock.now(), env });
  await replica.app.init();
  afterAll(replica.close);
  return { ...replica, as: ({ session }) => new Investor(replica.app, session) };
}
