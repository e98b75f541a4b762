import { expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { startTestServer } from '../../../../test/harness/test-server';
import { buy, daily } from '../../../../test/harness/trading';
import { ReconcileUseCase } from './reconcile.usecase';

const server = await startTestServer();
const fund = await testMarket(server).addFund({ navs: daily('2026-03-01', '2026-03-03', '1') });
const investor = await server.newInvestor({ cash: '200' });
const settled = await buy(investor, fund, '100');
await server.travelTo('2026-03-03 10:00');
const fromCash = await buy(investor, fund, '100');
const fromCard = await buy(investor, fund, '100', { source: 'bank' });

it.each([
  [`${fund} units`, 'holdings', 'units', 'true'],
  [`${fund} frozen units`, 'holdings', 'frozen_units', 'true'],
  [`${fund} cost in lots`, 'lots', 'cost', 'true'],
  [`${fund} units of order ${settled.id}`, 'orders', 'units', `id = ${settled.id}`],
  [`${fund} amount of order ${settled.id}`, 'orders', 'amount', `id = ${settled.id}`],
  ['frozen money under way', 'orders', 'amount', `id = ${fromCash.id}`],
  ['transit money under way', 'orders', 'amount', `id = ${fromCard.id}`],
])('finds a stray 0.01 in %s', async (subject, table, column, row) => {
  const shift = (by) =>
    server.db.run(`UPDATE ${table} SET ${column} = ${column} + $1 WHERE ${row}`, [by]);
  await shift('0.01');
  const differences = await server.app.get(ReconcileUseCase).execute();
  await shift('-0.01');
  expect(differences).toMatchObject([{ userId: investor.id, subject }]);
});
