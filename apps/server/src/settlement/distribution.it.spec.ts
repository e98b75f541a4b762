import { beforeEach, describe, expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { startTestServer } from '../../../../test/harness/test-server';
import {
  balanceOf,
  buy,
  daily,
  holdingOf,
  redeem,
  reread,
  restartAt,
} from '../../../../test/harness/trading';

const server = await startTestServer();
const { travelTo } = server;
const market = testMarket(server);
const EX_DATE = '2026-03-06';

beforeEach(() => restartAt(server, '2026-03-02 10:00'));

/** A fund with no fees, whose NAV steps on Friday's ex-date. */
const fundStepping = (before, after, terms = {}) =>
  market.addFund({
    standardFeeRate: '0',
    redemptionLadder: JSON.stringify([{ fromDays: 0, rate: '0' }]),
    navs: { ...daily('2026-03-01', '2026-03-05', before), ...daily(EX_DATE, '2026-03-13', after) },
    ...terms,
  });

async function buyerOf(fund, amount) {
  const investor = await server.newInvestor();
  await buy(investor, fund, amount, { source: 'bank' });
  return investor;
}

describe('a dividend', () => {
  const paying = async (terms = {}) => {
    const fund = await fundStepping('1.5', '1.45', terms);
    await market.distribute(fund, EX_DATE, { cashPerUnit: '0.05' });
    return fund;
  };
  const NO_PROFIT = { holdingProfit: '0.00', totalProfit: '0.00' };

  it('of 0.05 on 10,000 units is ¥500.00 or 344.83 units, and never a loss', async () => {
    const fund = await paying();
    const [taker, reinvestor] = [await buyerOf(fund, '15000'), await buyerOf(fund, '15000')];
    await travelTo('2026-03-08 10:00');
    await reinvestor.put(`/holdings/${fund}/dividend-mode`, { dividendMode: 'reinvest' });
    expect(await holdingOf(taker, fund)).toMatchObject({ nav: '1.4500', ...NO_PROFIT });

    await travelTo('2026-03-10 10:00');
    expect([await balanceOf(taker), await balanceOf(reinvestor)]).toEqual(['500.00', '0.00']);
    expect(await holdingOf(taker, fund)).toMatchObject({ units: '10000.00', ...NO_PROFIT });
    expect(await holdingOf(reinvestor, fund)).toMatchObject({ units: '10344.83', ...NO_PROFIT });
    expect((await reinvestor.get(`/holdings/${fund}/distributions`)).items).toMatchObject([
      { kind: 'dividend', date: EX_DATE, amount: '500.00', units: '344.83' },
    ]);
  });

  it('misses a buy dated on the ex-date, and reaches a sale of everything in cash', async () => {
    const fund = await paying();
    const seller = await buyerOf(fund, '1500');
    await travelTo(`${EX_DATE} 10:00`);
    await seller.put(`/holdings/${fund}/dividend-mode`, { dividendMode: 'reinvest' });
    await redeem(seller, fund, '1000');
    const latecomer = await buyerOf(fund, '1450');
    await travelTo('2026-03-10 10:00');
    expect([await balanceOf(seller), await balanceOf(latecomer)]).toEqual(['1500.00', '0.00']);
    expect(await holdingOf(seller, fund)).toMatchObject({ units: '0.00', ...NO_PROFIT });
  });

  it('waits for an earlier buy that is not confirmed yet', async () => {
    await restartAt(server, '2026-03-05 10:00');
    const investor = await buyerOf(await paying({ confirmLag: 3 }), '1500');
    await travelTo('2026-03-09 10:00');
    expect(await balanceOf(investor)).toBe('0.00');
    await travelTo('2026-03-10 10:00');
    expect(await balanceOf(investor)).toBe('50.00');
  });

  it('that is published late goes to those who held on the ex-date', async () => {
    const fund = await fundStepping('1.5', '1.45');
    const seller = await buyerOf(fund, '1500');
    await travelTo(`${EX_DATE} 10:00`);
    await redeem(seller, fund, '1000');
    await buy(seller, fund, '14500', { source: 'bank' });
    await travelTo('2026-03-10 10:00');
    await market.distribute(fund, EX_DATE, { cashPerUnit: '0.05' });
    await travelTo('2026-03-10 10:01');
    expect(await balanceOf(seller)).toBe('1500.00');
    expect(await holdingOf(seller, fund)).toMatchObject(NO_PROFIT);
  });
});

describe('a split of 1:1.041', () => {
  const split = (fund) => market.distribute(fund, EX_DATE, { splitRatio: '1.041' });

  it('makes 1,000 units 1,041.00, with the same value, cost and dates', async () => {
    const fund = await fundStepping('1.041', '1');
    await split(fund);
    const investor = await buyerOf(fund, '1041');
    await travelTo('2026-03-07 10:00');
    expect(await holdingOf(investor, fund)).toMatchObject({ marketValue: '1041.00' });
    await travelTo('2026-03-09 10:00');
    expect(await holdingOf(investor, fund)).toMatchObject({
      marketValue: '1041.00',
      lots: [{ units: '1041.00', cost: '1041.00', confirmDate: '2026-03-03' }],
    });
  });

  it('scales the units of an open sale', async () => {
    const fund = await fundStepping('1.041', '1');
    await split(fund);
    const investor = await buyerOf(fund, '1041');
    await travelTo(`${EX_DATE} 10:00`);
    const [first] = [
      await redeem(investor, fund, '333.33'),
      await redeem(investor, fund, '666.67'),
    ];
    await travelTo('2026-03-09 10:00');
    expect(await reread(investor, first)).toMatchObject({ units: '347.00' });
    expect(await balanceOf(investor)).toBe('1041.00');
  });

  it('that is published after a sale gives back the units that the sale missed', async () => {
    const fund = await fundStepping('1.041', '1');
    const investor = await buyerOf(fund, '1041');
    await travelTo(`${EX_DATE} 10:00`);
    await redeem(investor, fund, '1000');
    await travelTo('2026-03-09 10:00');
    await split(fund);
    await travelTo('2026-03-09 10:01');
    expect(await holdingOf(investor, fund)).toMatchObject({ units: '41.00', totalProfit: '0.00' });
  });
});

it('does not split the units that the same day reinvests', async () => {
  const fund = await fundStepping('2.2', '1.05');
  await market.distribute(fund, EX_DATE, { cashPerUnit: '0.1', splitRatio: '2' });
  const investor = await buyerOf(fund, '2200');
  await travelTo('2026-03-03 10:00');
  await investor.put(`/holdings/${fund}/dividend-mode`, { dividendMode: 'reinvest' });
  await travelTo('2026-03-09 10:00');
  expect(await holdingOf(investor, fund)).toMatchObject({ units: '2095.24', totalProfit: '0.00' });
});

describe('a money fund', () => {
  async function moneyFund(through) {
    const fund = await market.addFund({ type: 'money', riskLevel: 'R1', standardFeeRate: '0' });
    await market.publishIncomes(fund, daily('2026-03-01', through, '0.4500'));
    return fund;
  }

  it('turns ¥10,000 into 10,000.45 with its first day of earning', async () => {
    const fund = await moneyFund('2026-03-13');
    const investor = await buyerOf(fund, '10000');
    await travelTo('2026-03-03 10:00');
    expect(await holdingOf(investor, fund)).toMatchObject({ units: '10000.00', nav: '1.0000' });
    await travelTo('2026-03-04 10:00');
    expect(await holdingOf(investor, fund)).toMatchObject({
      units: '10000.45',
      totalProfit: '0.45',
    });
  });

  it("earns nothing over the weekend after a Friday's buy", async () => {
    await restartAt(server, '2026-03-06 10:00');
    const fund = await moneyFund('2026-03-13');
    const investor = await buyerOf(fund, '10000');
    await travelTo('2026-03-10 10:00');
    expect(await holdingOf(investor, fund)).toMatchObject({ units: '10000.45' });
  });

  it("pays the weekend after a Friday's sale in cash, also when it is published late", async () => {
    const fund = await moneyFund('2026-03-06');
    const investor = await buyerOf(fund, '10000');
    await travelTo('2026-03-06 10:00');
    await redeem(investor, fund, '10001.35');
    await market.publishIncomes(fund, daily('2026-03-08', '2026-03-13', '0.4500'));
    await travelTo('2026-03-11 10:00');
    expect(await balanceOf(investor)).toBe('10001.80');
    await market.publishIncomes(fund, { '2026-03-07': '0.4500' });
    await travelTo('2026-03-11 10:01');
    expect(await balanceOf(investor)).toBe('10002.70');
    expect(await holdingOf(investor, fund)).toMatchObject({ units: '0.00', cost: '0.00' });
  });
});
