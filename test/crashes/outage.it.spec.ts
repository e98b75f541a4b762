import { Outbox } from '@hecang/server/platform/outbox';
import { expect, it, vi } from 'vitest';
import { startReplica } from '../harness/replica';
import { testMarket } from '../harness/test-market';
import { outcomeOf, startTestServer } from '../harness/test-server';
import { balanceOf } from '../harness/trading';
import { startDatabaseProxy } from './database-proxy';

const server = await startTestServer();
const proxy = await startDatabaseProxy(server.databaseUrl);
const replica = await startReplica({ ...server, ...proxy }, { LOG_LEVEL: 'silent' });
const perform = vi.fn();
const enqueue = replica.app.get(Outbox).define('errand', perform);
replica.app.get(Outbox).start();

const PATIENTLY = { timeout: 40_000, interval: 200 };
const statusOf = async (url) => (await replica.app.inject({ url })).statusCode;
const performed = (name) => perform.mock.calls.filter(([job]) => job.name === name).length;

it('answers 503 while the database is away, and then catches up without a restart', async () => {
  const investor = replica.as(await server.newInvestor());
  const topUp = () => outcomeOf(investor.trade('/cash/top-up', { amount: '100' }, 'same-key'));
  const fundCount = async () => (await investor.get('/funds')).total;
  expect(await fundCount()).toBe(0);

  proxy.cut();
  expect(await topUp()).toBe('UNAVAILABLE');
  expect(await outcomeOf(investor.post('/auth/code', { mobile: '13700000000' }))).toBe(
    'UNAVAILABLE',
  );
  expect([await statusOf('/health'), await statusOf('/health/live')]).toEqual([503, 200]);
  await testMarket(server).addFund();

  await proxy.mend();
  expect(await topUp()).toBe('accepted');
  expect(await balanceOf(investor)).toBe('100.00');
  await expect.poll(fundCount, PATIENTLY).toBe(1);
});

it('goes on with jobs after losing the database during one, and takes that one up again', async () => {
  perform.mockImplementationOnce(async () => proxy.cut());
  await enqueue(server.db, [{ name: 'interrupted' }]);
  await expect.poll(() => statusOf('/health'), PATIENTLY).toBe(503);
  await proxy.mend();

  await enqueue(server.db, [{ name: 'next' }]);
  await expect.poll(() => performed('next'), PATIENTLY).toBe(1);
  expect(performed('interrupted')).toBe(1);

  await server.db.run(`UPDATE outbox_jobs SET run_at = run_at - interval '1 minute'`);
  await expect.poll(() => performed('interrupted'), PATIENTLY).toBe(2);
});
