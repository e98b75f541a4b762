import { addDays, dateOf, instantAt } from '@hecang/domain/calendar/business-date';
import Big from 'big.js';
import { expect } from 'vitest';
import { holdingOf } from '../harness/trading';
import { OPENING } from './trading-floor';

export const PATIENTLY = { timeout: 180_000, interval: 100 };
/** Enough for a redemption to reach the bank across the longest holiday. */
const DAYS_TO_FINISH = 16;

export const daysOn = ({ clock }, days) => instantAt(addDays(dateOf(clock.now()), days), '10:00');

export async function hasRunMorning({ db, clock }) {
  const finished = `SELECT 1 FROM day_runs WHERE kind = 'morning' AND date = $1 AND finished_at IS NOT NULL`;
  return (await db.run(finished, [dateOf(clock.now())])) === 1;
}

/** Only moves the clock. The processes have to finish everything by themselves. */
export async function expectAllFinished(server, processes) {
  server.clock.set(daysOn(server, DAYS_TO_FINISH));
  for (const each of processes) await each.ask('setClock', server.clock.now());
  await expect.poll(() => hasRunMorning(server), PATIENTLY).toBe(true);
  const unfinished = () =>
    server.db.rows(
      `SELECT 'order' AS what, id FROM orders WHERE status <> 'settled'
       UNION ALL SELECT 'cash move', id FROM cash_moves WHERE status <> 'succeeded'
       UNION ALL SELECT 'transfer', id FROM transfers WHERE status <> 'succeeded'
       UNION ALL SELECT name, id FROM outbox_jobs`,
    );
  await expect.poll(unfinished, PATIENTLY).toEqual([]);
}

export const labelsOf = (trades) => trades.map(({ id, amount }) => `${amount} #${id}`).sort();

export const storedTrades = ({ db }) =>
  db.rows(
    `SELECT * FROM (
       SELECT id, CASE side WHEN 'buy' THEN amount ELSE units END AS amount FROM orders
       UNION ALL SELECT id, amount FROM cash_moves
     ) AS trade WHERE amount < $1`,
    [OPENING.units],
  );

/** Each trade is stored once under the id that was answered, and balances are the trades' sum. */
export async function expectEachTradeOnce(server, { fund, investors, trades }) {
  expect(labelsOf(await storedTrades(server))).toEqual(labelsOf(trades));
  for (const investor of investors) {
    const sumOf = (what) =>
      trades
        .filter((trade) => trade.investor === investor)
        .reduce((sum, trade) => sum.plus(Big(trade.amount).times(trade[what])), Big(OPENING[what]));
    const { income, repeats } = await server.db.one(
      `SELECT sum(amount) AS income, count(*) - count(DISTINCT value_date) AS repeats
       FROM ledger_entries WHERE user_id = $1 AND kind = 'cashIncome'`,
      [investor.id],
    );
    expect(repeats).toBe('0');
    const balance = sumOf('cash').plus(income).toFixed(2);
    expect(await investor.get('/cash')).toMatchObject({ balance, frozen: '0.00' });
    expect((await holdingOf(investor, fund)).units).toBe(sumOf('units').toFixed(2));
  }
  const repeatedNotices = `SELECT link FROM notices WHERE link LIKE '/orders/%' GROUP BY link, title HAVING count(*) > 1`;
  expect(await server.db.rows(repeatedNotices)).toEqual([]);
}
