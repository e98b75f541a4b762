import { expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { startTestServer } from '../../../../test/harness/test-server';
import { findAccrualDifferences } from './cash-difference.queries';
import { CreditCashIncomeUseCase } from './credit-cash-income.usecase';

// The tests follow one investor through a week, in order.
const server = await startTestServer();
const investor = await server.newInvestor({ cash: '1000000' });
const publish = (incomes) => testMarket(server).publishIncomes('000198', incomes);
const cash = () => investor.get('/cash');

it("compounds from T+1, and never uses income dated on the run's own day", async () => {
  await publish({ '2026-03-02': '9', '2026-03-03': '1.5', '2026-03-04': '1.5', '2026-03-05': '1' });
  await server.travelTo('2026-03-05 06:00');
  expect(await cash()).toMatchObject({
    balance: '1000300.02',
    yesterdayIncome: '150.02',
    totalIncome: '300.02',
  });
});

it('pays nothing more when the run is repeated, even twice at once', async () => {
  const credit = () => server.app.get(CreditCashIncomeUseCase).execute('2026-03-05');
  await Promise.all([credit(), credit()]);
  expect(await cash()).toMatchObject({ balance: '1000300.02' });
});

it('waits for a missing day, then pays each day on what was earning then', async () => {
  await publish({ '2026-03-07': '1' });
  await server.travelTo('2026-03-07 12:00');
  await investor.trade('/cash/withdraw', { amount: '10000', speed: 'instant' });
  await server.travelTo('2026-03-08 12:00');
  expect(await cash()).toMatchObject({ totalIncome: '400.05', yesterdayIncome: null });

  await publish({ '2026-03-06': '1' });
  await server.travelTo('2026-03-08 12:01');
  expect(await cash()).toMatchObject({ totalIncome: '599.14', yesterdayIncome: '99.05' });
});

it('itemises the statement with the balance after each line', async () => {
  const lines = async (query) =>
    (await investor.get(`/cash/statement${query}`)).items.map((line) =>
      [line.kind, line.valueDate, line.amount, line.balanceAfter].join(' '),
    );
  expect((await lines('')).slice(0, 4)).toEqual([
    'cashIncome 2026-03-07 99.05 990599.14',
    'cashIncome 2026-03-06 100.04 990500.09',
    'instantWithdrawal 2026-03-07 -10000.00 990400.05',
    'cashIncome 2026-03-05 100.03 1000400.05',
  ]);
  expect(await lines('?flow=in')).toEqual(['topUp  1000000.00 1000000.00']);
});

it('shows a guest the yields, and none from the future', async () => {
  await publish({ '2026-03-09': '1' });
  const { items } = await server.guest.get('/cash/yields');
  expect(items.map(({ date }) => date.slice(8))).toEqual(['02', '03', '04', '05', '06', '07']);
});

it('works out a seven-day yield of 5.425% when the feed gives only the incomes', async () => {
  const incomes = ['1.5787', '1.5461', '1.4670', '1.4223', '1.3845', '1.3674', '1.3671'];
  await publish(Object.fromEntries(incomes.map((income, day) => [`2026-02-1${day}`, income])));
  const { items } = await server.guest.get('/cash/yields');
  expect(items.slice(5, 8).map((day) => day.sevenDayYield)).toEqual([null, '0.05425', null]);
  await publish({ '2026-03-01': '1' });
  expect(await cash()).toMatchObject({ sevenDayYield: '0.08698', incomePer10k: '1.0000' });
});

it('reconciles an accrual with the ledger', async () => {
  await server.db.run('UPDATE cash_accruals SET earning = earning + 1');
  expect(await findAccrualDifferences(server.db)).toMatchObject([
    { subject: 'earning cash', stored: '990600.14', recomputed: '990599.14' },
  ]);
  await server.db.run('UPDATE cash_accruals SET earning = earning - 1');
});
