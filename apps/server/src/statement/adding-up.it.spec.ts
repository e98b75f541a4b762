import { weekdayOf } from '@hecang/domain/calendar/business-date';
import { sum, toMoney, toUnits } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import {
  buy,
  convert,
  daily,
  holdingOf,
  redeem,
  restartAt,
} from '../../../../test/harness/trading';

const [FIRST, LAST] = ['2026-03-23', '2026-04-10'];
const DATES = Object.keys(daily(FIRST, LAST, null));

const server = await startTestServer();
const market = testMarket(server);
await market.publishIncomes('000198', daily(FIRST, LAST, '0.8781'));

const decimal = (min, max, places) =>
  fc.integer({ min, max }).map((steps) => Big(`${steps}e-${places}`).toFixed(places));
const thrice = (each) => fc.array(each, { minLength: 3, maxLength: 3 });

const partOf = async (investor, fund, share) =>
  toUnits(Big((await holdingOf(investor, fund)).sellableUnits).times(share));

const ACTS = {
  buy: (investor, { fund, amount, place }) => buy(investor, fund, amount, { source: place }),
  redeem: async (investor, { fund, share, place }) =>
    redeem(investor, fund, await partOf(investor, fund, share), place),
  convert: async (investor, { fund, share, target }) =>
    convert(investor, fund, await partOf(investor, fund, share), target),
  reinvest: (investor, { fund }) =>
    investor.put(`/holdings/${fund}/dividend-mode`, { dividendMode: 'reinvest' }),
  deposit: (investor, { amount }) => investor.trade('/terms', { amount, termDays: 7 }),
  withdraw: (investor, { amount }) => investor.trade('/cash/withdraw', { amount, speed: 'normal' }),
};

const anyDay = fc.record({
  prices: thrice(decimal(5000, 30_000, 4)),
  events: thrice(
    fc.oneof(
      { weight: 2, arbitrary: fc.constant(null) },
      fc.record(
        { cashPerUnit: decimal(1, 2000, 4), splitRatio: decimal(500_000, 2_000_000, 6) },
        { requiredKeys: [] },
      ),
    ),
  ),
  acts: thrice(
    fc.record({
      name: fc.constantFrom('buy', ...Object.keys(ACTS)),
      position: fc.nat(2),
      amount: decimal(100_000, 900_000, 2),
      share: fc.constantFrom('0.37', '0.5', '1'),
      place: fc.constantFrom('cash', 'bank'),
    }),
  ),
});

/** A hybrid fund, a QDII fund that confirms a day later, and a money fund. */
async function addFunds() {
  const navs = { '2026-03-20': '1' };
  const money = await market.addFund({ type: 'money', standardFeeRate: '0' });
  await market.publishIncomes(money, navs);
  const overseas = await market.addFund({ navs, type: 'qdii', confirmLag: 2 });
  return [await market.addFund({ navs }), overseas, money];
}

async function publish(funds, date, { prices, events }) {
  await market.publishIncomes(funds[2], { [date]: prices[2] });
  if (weekdayOf(date) > 5 || date === '2026-04-06') return;
  for (const position of [0, 1]) {
    if (events[position]) await market.distribute(funds[position], date, events[position]);
    await market.publishNavs(funds[position], { [date]: prices[position] });
  }
}

/** From what holdings, cash and deposits say of themselves, none of which replays any history. */
async function ownProfits(investor) {
  const itemsOf = async (url) => (await investor.get(url)).items;
  const holdings = [...(await itemsOf('/holdings')), ...(await itemsOf('/holdings?status=sold'))];
  const matured = (await itemsOf('/terms')).filter((deposit) => deposit.status === 'matured');
  const total = sum([
    ...holdings.map((holding) => holding.totalProfit),
    ...matured.map((deposit) => deposit.interest),
    (await investor.get('/cash')).totalIncome,
  ]);
  return { holdings, total: toMoney(total) };
}

async function expectProfitsToAddUp(investor) {
  const addedUp = async (list) =>
    toMoney(sum((await investor.get(`/profits/${list}`)).items.map((item) => item.profit)));
  const { holdings, total } = await ownProfits(investor);
  for (const list of ['daily', 'monthly', 'sources']) expect(await addedUp(list), list).toBe(total);
  for (const { fundCode, totalProfit } of holdings) {
    expect(await addedUp(`daily?fundCode=${fundCode}`)).toBe(totalProfit);
  }
}

async function expectStatementToAddUp(investor, from) {
  const statement = await investor.get(`/statements/summary?from=${from}&to=${LAST}`);
  const { openingValue, putIn, takenOut, profit, closingValue } = statement;
  expect(toMoney(sum([openingValue, putIn, profit]).minus(takenOut))).toBe(closingValue);
  expect(closingValue).toBe((await investor.get('/assets')).total);
  expect(profit).toBe((await investor.get(`/profits/daily?from=${from}`)).total);
}

async function liveThrough(days) {
  await restartAt(server, `${FIRST} 09:00`);
  const funds = await addFunds();
  const investor = await server.newInvestor({ cash: '80000' });
  for (const fund of funds) await buy(investor, fund, '5000');
  for (const [index, date] of DATES.entries()) {
    await server.travelTo(`${date} 10:00`);
    for (const { name, position, ...act } of days[index].acts) {
      const chosen = { fund: funds[position], target: funds.at(position - 1) };
      await outcomeOf(ACTS[name](investor, { ...act, ...chosen }));
    }
    await publish(funds, date, days[index]);
    await expectProfitsToAddUp(investor);
    await expectStatementToAddUp(investor, DATES[index >> 1]);
  }
}

test('on every day of random trading, profits and statements add up to the fen', async () => {
  const life = fc.array(anyDay, { minLength: DATES.length, maxLength: DATES.length });
  await fc.assert(fc.asyncProperty(life, liveThrough), {
    seed: 2026,
    numRuns: Number(process.env.PROPERTY_RUNS ?? 2),
    unbiased: true,
    endOnFailure: true,
  });

  const { met } = await server.db.one<{ met: string[] }>(
    `SELECT array(
       SELECT kind FROM unit_entries UNION SELECT kind FROM ledger_entries
       UNION SELECT kind FROM orders WHERE status = 'settled'
       UNION SELECT 'reinvested' FROM unit_entries WHERE kind = 'dividend' AND units > 0
       UNION SELECT 'soldOut' FROM (
         SELECT sum(units) OVER (PARTITION BY user_id, fund_code ORDER BY id) FROM unit_entries
       ) AS held WHERE sum = 0) AS met`,
  );
  const wanted = ['dividend', 'reinvested', 'split', 'income', 'convert', 'soldOut'];
  expect(met).toEqual(expect.arrayContaining([...wanted, 'depositInterest', 'cardCredit']));
}, 600_000);
