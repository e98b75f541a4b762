import { beforeEach, expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { buy, redeem, restartAt } from '../../../../test/harness/trading';
import { FireAlertsUseCase } from './fire-alerts.usecase';

const server = await startTestServer();
const market = testMarket(server);
beforeEach(() => restartAt(server, '2026-03-02 10:00'));

/** NAVs from Monday 2 March on, after 1.0000 on the Friday before. */
const fundWith = (...navs) =>
  market.addFund({
    standardFeeRate: '0',
    navs: Object.fromEntries([
      ['2026-02-27', '1'],
      ...navs.map((nav, day) => [`2026-03-0${day + 2}`, nav]),
    ]),
  });

const setAlerts = (investor, code, thresholds) =>
  investor.put(`/alerts/${code}`, {
    alerts: Object.entries(thresholds).map(([kind, threshold]) => ({ kind, threshold })),
  });

const noticesOf = async (investor, field = 'body') =>
  (await investor.get('/notifications?topic=alert')).items.map((notice) => notice[field]).reverse();

it('fires a level once for each crossing, however often it is saved or checked', async () => {
  const [investor, code] = [
    await server.newUser(),
    await fundWith('1', '1.05', '1.06', '1.04', '1.07'),
  ];
  await setAlerts(investor, code, { navAbove: '1.05' });
  await server.travelTo('2026-03-03 23:00');
  await setAlerts(investor, code, { navAbove: '1.05', navBelow: '0.9' });
  await server.travelTo('2026-03-07 10:00');
  await server.app.get(FireAlertsUseCase).execute('2026-03-06');
  expect(await noticesOf(investor)).toEqual([
    '青岚成长混合A 3月3日净值 1.0500，已涨到您设定的 1.0500。',
    '青岚成长混合A 3月6日净值 1.0700，已涨到您设定的 1.0500。',
  ]);
});

it('scales levels by a split, and takes neither it nor a dividend for a fall', async () => {
  const [investor, code] = [await server.newUser(), await fundWith()];
  await setAlerts(investor, code, { navBelow: '0.8', dayFall: '0.03' });
  await market.distribute(code, '2026-03-02', { splitRatio: '2' });
  await market.distribute(code, '2026-03-03', { cashPerUnit: '0.05' });
  await market.publishNavs(code, { '2026-03-02': '0.5', '2026-03-03': '0.45' });
  await server.travelTo('2026-03-05 10:00');
  expect(await noticesOf(investor)).toEqual([]);

  await market.publishNavs(code, { '2026-03-04': '0.432' });
  await server.travelTo('2026-03-05 10:01');
  expect(await noticesOf(investor)).toEqual([
    '青岚成长混合A 3月4日涨跌幅 -4.00%，跌幅达到您设定的 3.00%。',
  ]);
  expect((await investor.get('/alerts')).items[0].alerts).toEqual([
    { kind: 'navBelow', threshold: '0.4000', firedOn: null },
    { kind: 'dayFall', threshold: '0.0300', firedOn: '2026-03-04' },
  ]);
});

it('tells a holder when their return reaches its target', async () => {
  const investor = await server.newInvestor({ cash: '10000' });
  const code = await fundWith('1', '1.02', '1.11', '1.12');
  expect(await outcomeOf(setAlerts(investor, code, { targetReturn: '0.1' }))).toBe(
    'INVALID_THRESHOLD',
  );
  await buy(investor, code, '10000');
  await server.travelTo('2026-03-03 10:00');
  await setAlerts(investor, code, { targetReturn: '0.1' });
  await server.travelTo('2026-03-06 10:00');
  expect(await noticesOf(investor)).toEqual([
    '青岚成长混合A 3月4日持有收益率 11.00%，已达到您设定的 10.00%。',
  ]);
});

it('refuses a level that is already passed, and a fund that is hidden', async () => {
  const [investor, code] = [await server.newUser(), await fundWith()];
  const hidden = await market.addFund({ type: 'private', navs: { '2026-02-27': '1' } });
  expect(await outcomeOf(setAlerts(investor, code, { navAbove: '1' }))).toBe('INVALID_THRESHOLD');
  expect(await outcomeOf(setAlerts(investor, hidden, { navAbove: '2' }))).toBe('NOT_FOUND');
  await setAlerts(investor, code, { navAbove: '2' });
  expect((await setAlerts(investor, code, {})).items).toEqual([]);
});

it('reminds of a conversion on its morning, in split units, unless all is sold', async () => {
  const code = await fundWith('1', '1', '1', '0.5');
  const cash = '1000';
  const [waiter, seller] = [await server.newInvestor({ cash }), await server.newInvestor({ cash })];
  for (const investor of [waiter, seller]) await buy(investor, code, cash);
  await server.travelTo('2026-03-04 10:00');
  const form = { units: '600', destination: 'fund', targetFundCode: '800001' };
  const remind = (investor, tradeDate) =>
    investor.put(`/sale-reminders/${code}`, { ...form, tradeDate });
  expect(await outcomeOf(remind(waiter, '2026-03-08'))).toBe('INVALID_REMINDER_DATE');
  for (const investor of [waiter, seller]) await remind(investor, '2026-03-09');
  await redeem(seller, code, '1000');
  await market.distribute(code, '2026-03-05', { splitRatio: '2' });

  await server.travelTo('2026-03-09 05:59');
  expect(await noticesOf(waiter)).toEqual([]);
  await server.travelTo('2026-03-09 06:00');
  expect(await noticesOf(waiter, 'link')).toEqual([
    `/redeem/${code}?units=1200.00&destination=fund&target=800001`,
  ]);
  expect(await noticesOf(seller)).toEqual([]);
  expect((await waiter.get('/sale-reminders')).items).toEqual([]);
});
