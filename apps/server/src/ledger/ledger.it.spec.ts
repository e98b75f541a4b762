import { expect, it } from 'vitest';
import { startTestServer } from '../../../../test/harness/test-server';
import { findBalanceDifferences, findBalances, postEntries } from './ledger.queries';

const { db, clock, newInvestor } = await startTestServer();

const post = (userId, kind, amount) =>
  db.transaction((tx) =>
    postEntries(tx, clock.now(), [{ userId, kind, amount, reference: userId }]),
  );

it('refuses an overdraft', async () => {
  const { id } = await newInvestor();
  await post(id, 'dividend', '10.00');
  await expect(post(id, 'orderFrozen', '10.01')).rejects.toThrow('balances_cash_check');
  await post(id, 'orderFrozen', '4.00');
  expect(await findBalances(db, id)).toMatchObject({ cash: '6.00', frozen: '4.00' });
  await post(id, 'orderReleased', '4.00');
});

it('refuses to make the same move twice, or to change an entry', async () => {
  const { id } = await newInvestor();
  await post(id, 'dividend', '10.00');
  await expect(post(id, 'dividend', '10.00')).rejects.toThrow('duplicate key');
  await expect(db.run('UPDATE ledger_entries SET amount = 1')).rejects.toThrow('append-only');
  await expect(db.run('DELETE FROM ledger_entries')).rejects.toThrow('append-only');
});

it('finds a balance that its entries do not add up to', async () => {
  const { id } = await newInvestor();
  const setCash = (cash) => db.run('UPDATE balances SET cash = $2 WHERE user_id = $1', [id, cash]);
  await setCash('0.01');
  expect(await findBalanceDifferences(db)).toEqual([
    { userId: id, subject: 'cash balance', stored: '0.01', recomputed: '0.00' },
  ]);
  await setCash('0');
});
