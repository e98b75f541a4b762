import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { ReconcileUseCase } from '@hecang/server/reconciliation/reconcile.usecase';
import { expect, it, onTestFinished } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/sandbox/databases';
import { createSandbox } from '../../dev/sandbox/sandbox';
import { throwawayName } from '../harness/template-database';
import { startTestServer } from '../harness/test-server';
import {
  daysOn,
  expectAllFinished,
  expectEachTradeOnce,
  labelsOf,
  PATIENTLY,
  storedTrades,
} from './aftermath';
import { startDatabaseProxy } from './database-proxy';
import { serverProcesses } from './server-process';
import { openTradingFloor, send } from './trading-floor';

const OUTAGES = 20;
const run = promisify(execFile);

const books = await startTestServer();
const { startServer } = await serverProcesses();
const floor = await openTradingFloor(books);

async function expectAccepted(trades, server) {
  const statuses = await Promise.all(trades.map((trade) => send(trade, server)));
  expect(statuses).toEqual(trades.map(() => 200));
}

it('answers the request in hand at SIGTERM, ends its event streams and exits', async () => {
  const server = await startServer(books);
  await server.ask('slowBank', 2_000);
  const events = await fetch(`${server.url}/events`);
  const trading = expectAccepted(floor.newTrades(7), server);
  await expect.poll(() => storedTrades(books), PATIENTLY).toHaveLength(floor.trades.length);
  const pending = () => books.db.run(`SELECT 1 FROM transfers WHERE status = 'pending'`);
  expect(await pending()).toBeGreaterThan(0);

  expect(await server.stop('SIGTERM')).toBe('SIGTERM');
  await Promise.all([trading, events.text()]);
  expect(await pending()).toBe(0);
});

it(`outlives ${OUTAGES} losses of the database in the middle of trading`, async () => {
  const proxy = await startDatabaseProxy(books.databaseUrl);
  const server = await startServer({ ...books, ...proxy });
  onTestFinished(() => server.stop());
  const statuses = new Set();
  for (let outage = 0; outage < OUTAGES; outage++) {
    books.clock.set(daysOn(books, 1));
    await server.ask('setClock', books.clock.now());
    const trades = floor.newTrades(24);
    const replies = trades.map((trade) => send(trade, server));
    await replies[outage];
    proxy.cut();
    for (const status of await Promise.all(replies)) statuses.add(status);
    expect((await fetch(`${server.url}/health`)).status).toBe(503);
    await proxy.mend();
    await expectAccepted(
      trades.filter(({ id }) => !id),
      server,
    );
  }
  expect(statuses).toEqual(new Set([200, 503]));
  await expectAllFinished(books, [server]);
  await expectEachTradeOnce(books, floor);
});

async function restore(file) {
  const name = throwawayName();
  const databaseUrl = await createDatabase(name);
  onTestFinished(() => dropDatabase(name));
  await run('pg_restore', ['--no-owner', '--single-transaction', '--dbname', databaseUrl, file]);
  const copy = await createSandbox({ databaseUrl, now: books.clock.now() });
  onTestFinished(copy.close);
  await copy.app.init();
  return { ...copy, databaseUrl, reconcile: () => copy.app.get(ReconcileUseCase).execute() };
}

it('restores a backup taken during trading and day runs, which reconciles and carries on', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'hecang-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = path.join(folder, 'hecang.dump');
  books.clock.set(daysOn(books, 10));
  const server = await startServer(books);
  await server.ask('slowBank', 200);
  await expectAccepted(floor.newTrades(24), server);
  const answeredBefore = labelsOf(floor.trades);

  let dumping = true;
  const load = Array.from({ length: 12 }, async () => {
    while (dumping) await expectAccepted(floor.newTrades(1), server);
  });
  await expect
    .poll(() => floor.trades.length, PATIENTLY)
    .toBeGreaterThan(answeredBefore.length + 24);
  await run('pg_dump', ['--format=custom', '--file', file, books.databaseUrl]).finally(
    () => (dumping = false),
  );
  await Promise.all(load);
  await server.stop();

  const copy = await restore(file);
  expect(await copy.reconcile()).toEqual([]);
  expect(labelsOf(await storedTrades(copy))).toEqual(expect.arrayContaining(answeredBefore));
  expect(await copy.db.run(`SELECT 1 FROM transfers WHERE status = 'pending'`)).toBeGreaterThan(0);

  const successor = await startServer(copy);
  onTestFinished(() => successor.stop());
  await expectAccepted(
    [...floor.trades.slice(answeredBefore.length), ...floor.newTrades(7)],
    successor,
  );
  await expectAllFinished(copy, [successor]);
  expect(labelsOf(await storedTrades(copy))).toEqual(labelsOf(floor.trades));
  expect([await copy.reconcile(), await copy.bank.disagreements()]).toEqual([[], []]);
});
