import { expect, it } from 'vitest';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { MatureDepositsUseCase } from './mature-deposits.usecase';

const server = await startTestServer({ now: '2026-01-18 20:00' });
const buy = (investor, termDays, more = {}) =>
  investor.trade('/terms', { amount: '100', termDays, ...more });

it("takes any whole term from 7 to 60 days, at its band's rate", async () => {
  const investor = await server.newInvestor({ cash: '400' });
  for (const termDays of [5, 6, 61, 7.5, '30']) {
    await expect(buy(investor, termDays)).rejects.toThrow('期限须为 7 至 60 天的整数');
  }
  expect(await outcomeOf(buy(investor, 7, { quotedRate: '0.03' }))).toBe('RATE_CHANGED');
  for (const termDays of [7, 13, 14, 60]) await buy(investor, termDays);
  const { items } = await investor.get('/terms');
  expect(items.map(({ rate }) => rate)).toEqual(['0.032', '0.028', '0.026', '0.026']);
  expect(await outcomeOf(buy(investor, 7))).toBe('INSUFFICIENT_BALANCE');
  expect(await outcomeOf((await server.newUser()).get(`/terms/${items[0].id}`))).toBe('NOT_FOUND');
});

it('matures into cash on its day, in a holiday too, and only once', async () => {
  const investor = await server.newInvestor({ cash: '100000' });
  const deposit = await buy(investor, 30, { amount: '100000', quotedRate: '0.03' });
  const orderOf = () =>
    server.db.one('SELECT kind, status FROM orders WHERE id = $1', [deposit.id]);
  expect(deposit).toMatchObject({
    status: 'active',
    startDate: '2026-01-18',
    maturityDate: '2026-02-17',
  });

  await server.travelTo('2026-02-17 05:59');
  expect(await investor.get('/cash')).toMatchObject({ balance: '0.00' });
  expect(await orderOf()).toEqual({ kind: 'term', status: 'confirmed' });

  await server.travelTo('2026-02-17 06:00');
  await server.app.get(MatureDepositsUseCase).execute('2026-02-17');
  expect(await investor.get('/cash')).toMatchObject({ balance: '100246.58' });
  expect(await orderOf()).toEqual({ kind: 'term', status: 'settled' });
  expect((await investor.get('/terms?status=active')).items).toEqual([]);
  expect(await investor.get('/terms/totals')).toEqual({
    principal: '0.00',
    interestDue: '0.00',
    interestPaid: '246.58',
  });
});
