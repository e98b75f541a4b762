import { beforeEach, expect, it } from 'vitest';
import { startTestServer } from '../../../../../test/harness/test-server';

const { db } = await startTestServer();
await db.run('CREATE TABLE tally AS SELECT 0 AS total');
beforeEach(() => db.run('UPDATE tally SET total = 0'));

const read = async (sql) => (await sql.one('SELECT total FROM tally')).total;
const add = (sql) => sql.run('UPDATE tally SET total = total + 1');

it('shows a snapshot nothing that commits after its first read, and lets it write nothing', async () => {
  const seen = await db.snapshot(async (tx) => [await read(tx), await add(db), await read(tx)]);
  expect(seen).toEqual([0, 1, 0]);
  await expect(db.snapshot(add)).rejects.toMatchObject({ code: '25006' });
});

it('lets a read that is sent with a lock see what the lock’s last holder committed', async () => {
  let waiter;
  await db.transaction(async (tx) => {
    await add(tx);
    waiter = db.transaction((other) =>
      Promise.all([other.run('SELECT FROM tally FOR UPDATE'), read(other)]),
    );
    const waiting = `SELECT FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(() => db.run(waiting), { timeout: 60_000 }).toBe(1);
  });
  expect(await waiter).toEqual([1, 1]);
});

it('reports the first fault of statements sent together, and keeps none of them', async () => {
  const sent = db.transaction((tx) => Promise.all([add(tx), tx.run('SELECT 1 / 0'), add(tx)]));
  await expect(sent).rejects.toMatchObject({ code: '22012' });
  expect(await db.transaction(read)).toBe(0);
});
