import { beforeEach, describe, expect, it } from 'vitest';
import { planNoticesOf, planOf, runsOf, startPlan } from '../../../../test/harness/plans';
import { testMarket } from '../../../../test/harness/test-market';
import { shanghai, startTestServer } from '../../../../test/harness/test-server';
import { balanceOf, daily, holdingOf, restartAt } from '../../../../test/harness/trading';
import { RunPlansUseCase } from './run-plans.usecase';

const server = await startTestServer();
const { app, bank, clock, db, newInvestor, travelTo } = server;
const market = testMarket(server);
const newFund = () => market.addFund({ navs: daily('2026-02-09', '2026-03-31', '1.2500') });
const fund = await newFund();
const DAILY = { frequency: 'daily', day: undefined };
const WARNING = '明天定投，活钱仓余额不足';

beforeEach(async () => {
  await db.run("UPDATE plans SET status = 'ended'");
  await restartAt(server, '2026-03-02 10:00');
});

describe('the schedule', () => {
  it('rolls a weekly Tuesday plan over the 2026 Spring Festival into one debit', async () => {
    await restartAt(server, '2026-02-11 10:00');
    const investor = await newInvestor({ cash: '2000' });
    const plan = await startPlan(investor, fund);
    expect(plan).toMatchObject({ status: 'active', nextRun: '2026-02-24', averageCost: null });

    await travelTo('2026-02-25 10:00');
    expect(await runsOf(investor, plan)).toEqual(['02-24 settled']);
    expect(await balanceOf(investor)).toBe('1500.00');
    expect(await planOf(investor, plan)).toMatchObject({ nextRun: '2026-03-03' });
    expect((await investor.get('/orders')).items).toMatchObject([
      { kind: 'plan', parentId: plan.id, fee: '0.75', units: '399.40' },
    ]);
  });

  it('places the runs missed in downtime as one order, at the current trade date', async () => {
    const investor = await newInvestor({ cash: '2000' });
    const plan = await startPlan(investor, fund);
    await travelTo('2026-03-02 11:00');
    clock.set(shanghai('2026-03-12 16:00'));
    await travelTo('2026-03-13 10:00');
    expect(await runsOf(investor, plan)).toEqual(['03-13 submitted']);
    expect(await planOf(investor, plan)).toMatchObject({ nextRun: '2026-03-17' });
  });

  it('debits once when two servers make the same run', async () => {
    const investor = await newInvestor({ cash: '2000' });
    await startPlan(investor, fund);
    clock.set(shanghai('2026-03-03 06:00'));
    await Promise.all([1, 2].map(() => app.get(RunPlansUseCase).execute('2026-03-03')));
    expect(await balanceOf(investor)).toBe('1500.00');
  });

  it('gives the total put in, and an average cost that follows a split', async () => {
    const navs = { '2026-02-27': '2', '2026-03-03': '2', '2026-03-04': '0.8', '2026-03-05': '1' };
    const code = await market.addFund({ navs, standardFeeRate: '0' });
    await market.distribute(code, '2026-03-04', { splitRatio: '2' });
    const investor = await newInvestor({ cash: '2000' });
    const plan = await startPlan(investor, code, DAILY);
    await travelTo('2026-03-05 10:00');
    const totals = { invested: '1500.00', runCount: 3, units: '1125.00', averageCost: '0.8889' };
    expect(await planOf(investor, plan)).toMatchObject(totals);
    expect(await holdingOf(investor, code)).toMatchObject({ units: totals.units });
  });
});

describe('failed runs', () => {
  it('pauses after three shortfalls in a row, and counts again from a success', async () => {
    const investor = await newInvestor();
    const plan = await startPlan(investor, fund, DAILY);
    await travelTo('2026-03-04 10:00');
    await investor.trade('/cash/top-up', { amount: '500' });
    await travelTo('2026-03-09 10:00');
    expect(await planOf(investor, plan)).toMatchObject({ status: 'active', failures: 2 });

    await travelTo('2026-03-12 10:00');
    expect(await planOf(investor, plan)).toMatchObject({
      status: 'paused',
      resumeRule: { type: 'manual' },
      nextRun: null,
      invested: '500.00',
    });
    expect(await planNoticesOf(investor, '定投失败')).toEqual(
      Array(5).fill('青岚成长混合A本期 ¥500.00 未能买入：活钱仓余额不足，当前可用 ¥0.00'),
    );
    expect(await planNoticesOf(investor, '定投已自动暂停')).toHaveLength(1);
    expect(await investor.post(`/plans/${plan.id}/resume`)).toMatchObject({ failures: 0 });
  });

  it('counts a card that is short of money, and not one whose reply is lost', async () => {
    const investor = await newInvestor();
    const plan = await startPlan(investor, fund, { ...DAILY, source: 'bank' });
    bank.mode = 'decline';
    await travelTo('2026-03-04 10:00');
    expect(await planOf(investor, plan)).toMatchObject({ failures: 2, invested: '0.00' });
    bank.mode = 'timeout';
    await travelTo('2026-03-05 10:00');
    bank.mode = 'ok';
    await travelTo('2026-03-05 11:00');
    expect(await planOf(investor, plan)).toMatchObject({ failures: 0, invested: '500.00' });
    bank.mode = 'decline';
    await travelTo('2026-03-11 10:00');
    expect(await planOf(investor, plan)).toMatchObject({ status: 'paused', failures: 3 });
  });

  it.each([
    ['a suspended fund', "UPDATE funds SET status = 'suspended' WHERE code = $1", '暂停申购'],
    ['a frozen account', "UPDATE accounts SET status = 'frozen' WHERE user_id = $1", '已冻结'],
    ['a lower risk level', "UPDATE accounts SET risk_level = 'R1' WHERE user_id = $1", '高于您的'],
    [
      'an old assessment',
      "UPDATE accounts SET risk_assessed_at = '2025-01-01' WHERE user_id = $1",
      '重新测评',
    ],
  ])('buys nothing under %s, says why and counts no failure', async (_name, change, reason) => {
    const [investor, code] = [await newInvestor({ cash: '2000' }), await newFund()];
    const plan = await startPlan(investor, code);
    await db.run(change, [change.includes('funds') ? code : investor.id]);
    await travelTo('2026-03-03 10:00');
    expect(await planOf(investor, plan)).toMatchObject({ failures: 0, nextRun: '2026-03-10' });
    expect(await planNoticesOf(investor, '定投失败')).toEqual([expect.stringContaining(reason)]);
    expect(await balanceOf(investor)).toBe('2000.00');
  });
});

describe('the evening before', () => {
  it('warns once on Sunday of what all Monday’s plans lack, and pays the older first', async () => {
    const investor = await newInvestor({ cash: '600' });
    const older = await startPlan(investor, fund, { day: 1 });
    const newer = await startPlan(investor, fund, { day: 1, amount: '300' });
    await startPlan(investor, fund, { day: 1, source: 'bank' });
    await travelTo('2026-03-08 19:59');
    expect(await planNoticesOf(investor, WARNING)).toEqual([]);
    await travelTo('2026-03-08 20:00');
    expect(await planNoticesOf(investor, WARNING)).toHaveLength(1);

    await travelTo('2026-03-09 10:00');
    expect(await planNoticesOf(investor, WARNING)).toEqual([
      '您的 2 个定投将在 3月9日（周一）早上扣款 ¥800.00，活钱仓还差 ¥200.00，请在今晚充值',
    ]);
    expect(await runsOf(investor, older)).toEqual(['03-09 submitted']);
    expect(await runsOf(investor, newer)).toEqual(['03-09 failed']);
  });

  it('does not warn when a deposit matures in time to pay', async () => {
    const investor = await newInvestor({ cash: '1000' });
    await investor.trade('/terms', { amount: '1000', termDays: 7 });
    const plan = await startPlan(investor, fund, { day: 1 });
    await travelTo('2026-03-09 10:00');
    expect(await planNoticesOf(investor, WARNING)).toEqual([]);
    expect(await runsOf(investor, plan)).toEqual(['03-09 submitted']);
  });
});
