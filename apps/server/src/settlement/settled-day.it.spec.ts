import { Readable } from 'node:stream';
import { beforeAll, expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { buy, daily, holdingOf } from '../../../../test/harness/trading';
import { ImportMarketFileUseCase } from '../market-import/import-market-file.usecase';

const server = await startTestServer();
const market = testMarket(server);
const CASH_FUND = '000198';

const load = (column, ...cells) =>
  server.app.get(ImportMarketFileUseCase).execute({
    name: 'vendor.csv',
    open: () => Readable.from(`code,date,${column}\n${cells}`),
  });
const outcome = (...row) => outcomeOf(load(...row));

const fund = await market.addFund({
  standardFeeRate: '0',
  navs: daily('2026-02-25', '2026-03-09', '1'),
});
const moneyFund = await market.addFund({ type: 'money', standardFeeRate: '0' });
const investor = await server.newInvestor({ cash: '30000' });

beforeAll(async () => {
  await market.addFund({ code: CASH_FUND, type: 'money' });
  for (const code of [CASH_FUND, moneyFund]) {
    await market.publishIncomes(code, daily('2026-02-25', '2026-03-09', '0.45'));
  }
  await market.distribute(fund, '2026-03-06', { cashPerUnit: '0.05' });
  for (const code of [fund, moneyFund]) await buy(investor, code, '10000');
  await server.travelTo('2026-03-03 10:00');
  await investor.put(`/holdings/${fund}/dividend-mode`, { dividendMode: 'reinvest' });
  await server.travelTo('2026-03-09 21:00');
});

it('refuses a distribution dated before one that a holder has received', async () => {
  await expect(load('cash_per_unit', fund, '2026-03-04', '0.02')).rejects.toMatchObject({
    code: 'DISTRIBUTION_SETTLED',
    message: expect.stringContaining(`${fund} 2026-03-04`),
  });
  const inNavFile = await outcome('nav,分红送配', fund, '2026-03-04', '1', '每份派现金0.02元');
  expect(inNavFile).toBe('DISTRIBUTION_SETTLED');
});

it('refuses a change to a paid dividend, or to the NAV that reinvested it', async () => {
  expect(await outcome('cash_per_unit', fund, '2026-03-06', '0.06')).toBe('DISTRIBUTION_SETTLED');
  expect(await outcome('nav', fund, '2026-03-06', '1.01')).toBe('NAV_HAS_PRICED_DIVIDENDS');
  expect(await outcome('cash_per_unit', fund, '2026-03-06', '0.0500')).toBe('accepted');
  expect(await outcome('nav', fund, '2026-03-05', '1.01')).toBe('accepted');
});

it.each([
  ['cash accounts', CASH_FUND],
  ["a money fund's holders", moneyFund],
])("refuses a change to a day's income that %s have had", async (_who, code) => {
  expect(await outcome('income_per_10k', code, '2026-03-08', '0.46')).toBe('INCOME_PAID');
  expect(await outcome('income_per_10k', code, '2026-03-09', '0.46')).toBe('accepted');
  expect(await outcome('income_per_10k', code, '2026-02-26', '0.46')).toBe('accepted');
});

it('takes a distribution from before anybody held the fund, and pays nobody for it', async () => {
  expect(await outcome('cash_per_unit', fund, '2026-03-02', '0.02')).toBe('accepted');
  await server.travelTo('2026-03-09 21:01');
  expect(await holdingOf(investor, fund)).toMatchObject({ units: '10500.00' });
});
