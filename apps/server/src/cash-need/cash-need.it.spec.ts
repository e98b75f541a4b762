import { expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { buy, daily, redeem } from '../../../../test/harness/trading';

const server = await startTestServer();
const market = testMarket(server);

it('refuses a day that is past or too far off', async () => {
  const investor = await server.newInvestor();
  for (const date of ['2026-03-01', '2026-08-30']) {
    expect(await outcomeOf(investor.put('/cash/need', { amount: '1', date }))).toBe(
      'INVALID_NEED_DATE',
    );
  }
  expect(await investor.get('/cash/need')).toEqual({ plan: null });
});

it('keeps a followed plan up to date, and reminds of each day that has a step', async () => {
  const investor = await server.newInvestor({ cash: '31000' });
  const navs = daily('2026-02-27', '2026-03-09', '1');
  const code = await market.addFund({ type: 'bond', standardFeeRate: '0', navs });
  await buy(investor, code, '20000');
  await investor.trade('/terms', { amount: '7300', termDays: 7 });
  await investor.trade('/cash/withdraw', { amount: '700', speed: 'instant' });
  await server.travelTo('2026-03-05 10:00');

  const need = { amount: '18000', date: '2026-03-10' };
  const followed = async () => (await investor.get('/cash/need')).plan;
  await investor.put('/cash/need', need);
  expect(await followed()).toMatchObject({
    sent: '0.00',
    fee: '0.00',
    steps: [
      { date: '2026-03-09', kind: 'maturity', amount: '7303.64' },
      { date: '2026-03-09', kind: 'redeem', units: '7696.36', destination: 'cash' },
      { date: '2026-03-09', speed: 'normal', amount: '10303.64' },
      { date: '2026-03-10', speed: 'instant', amount: '7696.36' },
    ],
  });

  await server.travelTo('2026-03-09 10:00');
  await redeem(investor, code, '7696.36');
  await investor.trade('/cash/withdraw', { amount: '10303.64', speed: 'normal' });
  await investor.put('/cash/need', need);
  expect(await followed()).toMatchObject({
    sent: '10303.64',
    steps: [{ kind: 'proceeds' }, { speed: 'instant', amount: '7696.36', isDue: false }],
  });

  await server.travelTo('2026-03-10 10:00');
  await investor.trade('/cash/withdraw', { amount: '7696.36', speed: 'instant' });
  expect(await followed()).toMatchObject({ sent: '18000.00', reachable: '18000.00', steps: [] });
  expect((await investor.get('/notifications?topic=alert')).items.map(({ body }) => body)).toEqual([
    '您计划 3月10日用钱 ¥18,000.00，今天有 1 步可以办理。',
    '您计划 3月10日用钱 ¥18,000.00，今天有 2 步可以办理，请在 15:00 前完成。',
  ]);
});
