import { beforeEach, describe, expect, it } from 'vitest';
import { testPortfolios } from '../../../../test/harness/portfolios';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { balanceOf, buy, cancel, restartAt } from '../../../../test/harness/trading';

const server = await startTestServer();
const { guest, newInvestor, travelTo } = server;
const { operator, addFund, setStatus, addPortfolio, noticesOf } = await testPortfolios(server);
beforeEach(() => restartAt(server, '2026-03-02 10:00'));

const [a, b, c] = [await addFund('甲'), await addFund('乙', '2'), await addFund('丙')];

describe('publishing', () => {
  it('takes only distinct public funds whose weights total 100%', async () => {
    const portfolio = await addPortfolio({ [a]: '0.5', [b]: '0.5' });
    const hidden = await addFund('私', '1', { type: 'private' });
    const reasonFor = (weights) => portfolio.publish(2, weights).catch((error) => error.detail);
    expect(await reasonFor({ [a]: '0.5', [b]: '0.4999' })).toContain('合计须为 100%');
    expect(await reasonFor({ [a]: '0.5', [b]: 'half' })).toContain('占比只能包含数字');
    expect(await reasonFor({ [a]: '0.5', [hidden]: '0.5' })).toContain('是私募基金');
    expect(await reasonFor({ [a]: '0.5', 999999: '0.5' })).toBe('没有代码为 999999 的基金');

    const twice = [1, 2].map(() => outcomeOf(portfolio.publish(2, { [a]: '0.6', [c]: '0.4' })));
    expect((await Promise.all(twice)).sort()).toEqual(['PORTFOLIO_CHANGED', 'accepted']);
    expect((await guest.get(`${portfolio.path}/versions`)).items[0].changes).toMatchObject([
      { name: '甲', from: '0.5000', to: '0.6000' },
      { name: '丙', from: '0', to: '0.4000' },
      { name: '乙', from: '0.5000', to: '0' },
    ]);
    const again = operator.post('/staff/portfolios', await guest.get(portfolio.path));
    expect(await outcomeOf(again)).toBe('NAME_TAKEN');
  });

  it('chains the return history across versions, with dividends', async () => {
    const navsOf = (...navs) =>
      Object.fromEntries(navs.map((nav, i) => [`2026-03-0${i + 2}`, nav]));
    const rising = await addFund('涨', '1', { navs: navsOf('1', '1.2', '1.2', '0.96') });
    const paying = await addFund('分红', '1', { navs: navsOf('1', '1', '0.9', '0.9') });
    await testMarket(server).distribute(paying, '2026-03-04', { cashPerUnit: '0.1' });
    const portfolio = await addPortfolio({ [rising]: '0.5', [paying]: '0.5' });
    await travelTo('2026-03-03 10:00');
    await portfolio.publish(2, { [rising]: '0.1', [paying]: '0.9' });
    await travelTo('2026-03-06 10:00');

    const { points, rebalanceDates } = await guest.get(`${portfolio.path}/chart`);
    expect(points.map((point) => point.totalReturn)).toEqual(['0', '0.1', '0.1', '0.078']);
    expect(rebalanceDates).toEqual(['2026-03-03']);
    expect((await guest.get('/portfolios')).items[0]).toMatchObject({
      version: 2,
      totalReturn: '0.078',
      maxDrawdown: '0.02',
      yearReturn: null,
    });
  });
});

describe('buying and selling', () => {
  it('splits a purchase to the fen, and sells a share of each leg and none held directly', async () => {
    const portfolio = await addPortfolio({ [a]: '0.3333', [b]: '0.3333', [c]: '0.3334' });
    const investor = await newInvestor({ cash: '1100.01' });
    await buy(investor, a, '100');
    expect(await portfolio.buy(investor, '1000.01')).toMatchObject({
      amount: '1000.01',
      fee: '1.50',
      legs: [
        { fundCode: c, amount: '333.41', fee: '0.50' },
        { fundCode: a, amount: '333.30', fee: '0.50' },
        { fundCode: b, amount: '333.30', fee: '0.50' },
      ],
    });
    expect(await outcomeOf(portfolio.sell(investor, '1'))).toBe('INSUFFICIENT_UNITS');

    await travelTo('2026-03-04 10:00');
    await portfolio.sell(investor, '0.25');
    await travelTo('2026-03-05 10:00');
    expect(await portfolio.unitsOf(investor)).toEqual({ 甲: '249.60', 乙: '124.80', 丙: '249.68' });
    await portfolio.sell(investor, '1', 'bank');
    await travelTo('2026-03-10 10:00');
    expect((await investor.get('/holdings')).items).toMatchObject([
      { fundCode: a, portfolioId: null, units: '99.85' },
    ]);
    expect(await noticesOf(investor)).toMatchObject([
      { title: '组合买入已完成', body: expect.stringContaining('共买入 ¥1,000.01，手续费 ¥1.50') },
      { title: '组合卖出已完成', body: expect.stringContaining('共到账 ¥245.88，手续费 ¥3.75') },
      { title: '组合卖出已完成' },
    ]);
  });

  it('places no leg when one is refused, and names the fund', async () => {
    const paused = await addFund('停');
    const portfolio = await addPortfolio({ [a]: '0.6', [paused]: '0.4' });
    const investor = await newInvestor({ cash: '1000', riskLevel: 'R2' });
    const reasonFor = (amount, more = { riskConfirmed: true }) =>
      portfolio.buy(investor, amount, more).catch((error) => error.detail);
    expect(await reasonFor('99')).toBe('该组合 ¥100.00 起购');
    expect(await reasonFor('1001')).toBe('活钱仓余额不足，当前可用 ¥1,000.00');
    expect(await reasonFor('1000', {})).toContain('请确认风险');
    expect(await reasonFor('1000', { version: 0 })).toContain('刚刚调仓');
    await setStatus(paused, 'suspended');
    expect(await reasonFor('1000')).toBe('成分基金「停」暂停申购');
    expect((await investor.get('/orders')).items).toEqual([]);
    expect(await balanceOf(investor)).toBe('1000.00');
  });

  it.each(['cash', 'bank'])('cancels a purchase from %s whole, until 15:00', async (source) => {
    const portfolio = await addPortfolio({ [a]: '0.5', [b]: '0.5' });
    const [investor, stranger] = [await newInvestor({ cash: '1000' }), await newInvestor()];
    const trade = await portfolio.buy(investor, '1000', { source });
    expect(await outcomeOf(cancel(investor, trade.legs[0]))).toBe('NOT_CANCELLABLE');
    expect(await outcomeOf(portfolio.cancel(stranger, trade))).toBe('NOT_FOUND');
    await portfolio.cancel(investor, trade);
    expect(await portfolio.cancel(investor, trade)).toMatchObject({ status: 'cancelled' });
    expect(await investor.get('/assets')).toMatchObject({ total: '1000.00' });

    const late = await portfolio.buy(investor, '1000', { source });
    await travelTo('2026-03-02 15:00');
    expect(await outcomeOf(portfolio.cancel(investor, late))).toBe('NOT_CANCELLABLE');
  });
});
