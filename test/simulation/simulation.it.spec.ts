import { afterAll, expect, it } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/sandbox/databases';
import { throwawayName } from '../harness/template-database';
import { compare } from './compare';
import { Simulation } from './simulation';

const database = throwawayName();
const databaseUrl = await createDatabase(database, process.env.TEMPLATE_DATABASE);
const simulation = new Simulation(databaseUrl, { seed: 58, days: 16, investors: 6, batch: 1 });

afterAll(async () => {
  await simulation.server.stop();
  await dropDatabase(database);
});

it('agrees with the model through faults of every source', { timeout: 180_000 }, async () => {
  const { faults, events } = await simulation.run();
  const sources = new Set(Object.keys(faults).map((fault) => fault.split(':')[0]));
  expect(sources).toEqual(new Set(['bank', 'database', 'market', 'request', 'server']));
  expect(Object.keys(events)).toEqual(expect.arrayContaining(['dividend', 'split', 'suspension']));
});

it('notices a difference of one fen', async () => {
  simulation.people[0].account.cash.balance += 1n;
  await simulation.server.start();
  await expect(compare(simulation)).rejects.toMatchObject({ check: 'balances' });
});
