import { beforeEach, expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import {
  balanceOf,
  buy,
  daily,
  holdingOf,
  noticesOf,
  redeem,
  restartAt,
} from '../../../../test/harness/trading';

const server = await startTestServer();
const { travelTo } = server;
const market = testMarket(server);
const admin = await server.staff('administrator');
const EX_DATE = '2026-03-06';
const OVERPAYMENTS = '/staff/overview/overpayments';

beforeEach(() => restartAt(server, '2026-03-02 10:00'));

/** Of 1,000 units that should have become 800, some are sold at the new NAV of 1.25. */
async function soldBeforeTheSplit(units) {
  const fund = await market.addFund({
    standardFeeRate: '0',
    redemptionLadder: JSON.stringify([{ fromDays: 0, rate: '0' }]),
    navs: { ...daily('2026-03-01', '2026-03-05', '1'), ...daily(EX_DATE, '2026-03-13', '1.25') },
  });
  const investor = await server.newInvestor();
  await buy(investor, fund, '1000', { source: 'bank' });
  await travelTo(`${EX_DATE} 10:00`);
  const sale = await redeem(investor, fund, units);
  await travelTo('2026-03-09 10:00');
  return { fund, investor, sale };
}

async function publishSplit(fund) {
  await market.distribute(fund, EX_DATE, { splitRatio: '0.8' });
  await travelTo('2026-03-10 10:00');
}

const overpaymentsOf = async ({ id }) =>
  (await admin.get(OVERPAYMENTS)).items.filter(({ userId }) => userId === id);

it('leaves a holding as it would be had the split come on time', async () => {
  const { fund, investor } = await soldBeforeTheSplit('400');
  await publishSplit(fund);
  expect(await holdingOf(investor, fund)).toMatchObject({
    units: '400.00',
    cost: '500.00',
    totalProfit: '0.00',
  });
  expect((await noticesOf(server, investor)).at(-1).body).toContain('减少 200.00 份，其中含');
  expect(await overpaymentsOf(investor)).toEqual([]);
});

it('tells staff what the units that are left cannot cover, until they close it', async () => {
  const { fund, investor, sale } = await soldBeforeTheSplit('900');
  await publishSplit(fund);
  expect(await holdingOf(investor, fund)).toMatchObject({ units: '0.00', cost: '0.00' });
  const overpayments = await overpaymentsOf(investor);
  expect(overpayments).toMatchObject([
    { orderId: sale.id, splitDate: EX_DATE, units: '100.00', amount: '125.00' },
  ]);
  expect((await admin.get('/staff/queues')).items).toContainEqual({
    title: '多付的赎回款',
    page: 'today',
    count: 1,
  });

  const close = () =>
    outcomeOf(admin.post(`${OVERPAYMENTS}/${overpayments[0].id}/close`, { reason: '已汇回' }));
  expect([await close(), await close()]).toEqual(['accepted', 'NOT_FOUND']);
  expect(await overpaymentsOf(investor)).toEqual([]);
  expect((await admin.get(`/staff/audit?investorId=${investor.id}`)).items).toMatchObject([
    { action: '了结多付款', detail: '已汇回' },
  ]);
});

it('takes no units that are promised to an open sale', async () => {
  const { fund, investor, sale } = await soldBeforeTheSplit('400');
  await redeem(investor, fund, '600');
  await publishSplit(fund);
  expect(await balanceOf(investor)).toBe('1100.00');
  expect(await overpaymentsOf(investor)).toMatchObject([{ orderId: sale.id, amount: '100.00' }]);
});
