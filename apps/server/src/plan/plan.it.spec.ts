import { beforeEach, describe, expect, it } from 'vitest';
import { inventIdentity } from '../../../../dev/stand-ins/identities';
import { pause, planNoticesOf, planOf, runsOf, startPlan } from '../../../../test/harness/plans';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { restartAt } from '../../../../test/harness/trading';

const server = await startTestServer();
const { db, newInvestor, travelTo } = server;
const market = testMarket(server);
const newFund = (terms = {}) => market.addFund({ navs: { '2026-02-27': '1.2500' }, ...terms });
const fund = await newFund({ dailyCap: '1000' });

async function withPlan(code = fund) {
  const investor = await newInvestor({ cash: '2000' });
  return { investor, plan: await startPlan(investor, code) };
}

beforeEach(() => restartAt(server, '2026-03-02 10:00'));

describe('setting up', () => {
  it('refuses what a buy would, and days that a schedule cannot have', async () => {
    const investor = await newInvestor({ riskLevel: 'R2' });
    const attempt = (terms, code = fund) =>
      outcomeOf(startPlan(investor, code, { riskConfirmed: true, ...terms }));
    expect(await attempt({ riskConfirmed: false })).toBe('RISK_CONFIRMATION_REQUIRED');
    expect(await attempt({ amount: '9' })).toBe('BELOW_MINIMUM');
    expect(await attempt({ amount: '1001' })).toBe('DAILY_CAP_EXCEEDED');
    expect(await attempt({ amount: '2000001', source: 'bank' }, await newFund())).toBe(
      'CARD_LIMIT_EXCEEDED',
    );
    expect(await attempt({}, await newFund({ status: 'suspended' }))).toBe('FUND_NOT_BUYABLE');
    expect(await attempt({}, await newFund({ type: 'private' }))).toBe('NOT_FOUND');
    for (const terms of [{ day: 6 }, { day: undefined }, { frequency: 'monthly', day: 29 }]) {
      await expect(startPlan(investor, fund, terms)).rejects.toThrow('扣款日须为');
    }
    expect((await investor.get('/plans')).items).toEqual([]);
  });

  it('makes one plan of a repeated request, which nobody else can see or change', async () => {
    const [investor, other] = [await newInvestor(), await newInvestor()];
    const [plan] = await Promise.all([1, 2].map(() => startPlan(investor, fund, {}, 'same')));
    expect((await investor.get('/plans')).items).toMatchObject([{ id: plan.id, amount: '500.00' }]);
    expect(await outcomeOf(planOf(other, plan))).toBe('NOT_FOUND');
    expect(await outcomeOf(runsOf(other, plan))).toBe('NOT_FOUND');
    expect(await outcomeOf(pause(other, plan, 'manual'))).toBe('NOT_FOUND');
  });
});

describe('changing', () => {
  it('skips one run however often it is asked, and keeps that through a new amount', async () => {
    const { investor, plan } = await withPlan();
    const skip = () => investor.post(`/plans/${plan.id}/skip`, { date: '2026-03-03' });
    const edit = (more) =>
      investor.put(`/plans/${plan.id}`, { ...plan, cardId: undefined, amount: '800', ...more });
    const { tradePassword } = investor;
    expect(await skip()).toMatchObject({ nextRun: '2026-03-10' });
    expect(await outcomeOf(skip())).toBe('NOT_THE_NEXT_RUN');
    await expect(edit({})).rejects.toThrow('交易密码');
    expect(await edit({ tradePassword })).toMatchObject({
      amount: '800.00',
      nextRun: '2026-03-10',
    });
    await travelTo('2026-03-03 10:00');
    expect(await edit({ tradePassword, day: 4 })).toMatchObject({ nextRun: '2026-03-05' });
    expect(await runsOf(investor, plan)).toEqual(['03-03 skipped']);
  });

  it('ends for good, and then lists after the others', async () => {
    const { investor, plan: kept } = await withPlan();
    const plan = await startPlan(investor, fund);
    await investor.post(`/plans/${plan.id}/end`);
    await travelTo('2026-03-03 10:00');
    expect(await runsOf(investor, plan)).toEqual([]);
    expect(await outcomeOf(investor.post(`/plans/${plan.id}/resume`))).toBe('PLAN_ENDED');
    const ended = { id: plan.id, status: 'ended', nextRun: null };
    expect((await investor.get('/plans')).items).toMatchObject([{ id: kept.id }, ended]);
    expect((await investor.get(`/plans?cursor=${kept.id}`)).items).toMatchObject([ended]);
    expect((await investor.get(`/plans?cursor=${plan.id}`)).items).toEqual([]);
  });

  it('holds on to its card, and ends with its account', async () => {
    const investor = await newInvestor();
    await investor.trade('/cards', inventIdentity(7001));
    const [, spare] = (await investor.get('/cards')).items;
    const { id } = await startPlan(investor, fund, { source: 'bank', cardId: spare.id });
    expect(await outcomeOf(investor.trade(`/cards/${spare.id}/remove`))).toBe('CARD_IN_USE');
    await investor.trade('/accounts/close');
    expect(await db.one('SELECT status FROM plans WHERE id = $1', [id])).toEqual({
      status: 'ended',
    });
  });
});

describe('resuming', () => {
  it('resumes when the NAV closes below the threshold, and not at it', async () => {
    const code = await newFund();
    const { investor, plan } = await withPlan(code);
    await pause(investor, plan, 'navBelow', '1.20');
    await market.publishNavs(code, { '2026-03-02': '1.2000', '2026-03-03': '1.1800' });
    await travelTo('2026-03-03 21:59');
    expect(await planOf(investor, plan)).toMatchObject({ status: 'paused' });
    await travelTo('2026-03-04 10:00');
    expect(await planOf(investor, plan)).toMatchObject({ status: 'active', runCount: 0 });
    expect(await planNoticesOf(investor, '定投已恢复')).toEqual([
      '青岚成长混合A：3月3日净值 1.1800，低于您设定的 1.2000。下次扣款 3月10日（周二）',
    ]);
  });

  it('reads no NAV from before the pause, and a late one when it arrives', async () => {
    const code = await newFund();
    const { investor, plan } = await withPlan(code);
    await pause(investor, plan, 'navBelow', '1.30');
    await travelTo('2026-03-03 10:00');
    expect(await planOf(investor, plan)).toMatchObject({ status: 'paused' });
    await market.publishNavs(code, { '2026-03-02': '1.2900' });
    await travelTo('2026-03-03 10:01');
    expect(await planOf(investor, plan)).toMatchObject({ nextRun: '2026-03-10', runCount: 0 });
  });

  it('scales the threshold once for a split, which is no fall', async () => {
    const code = await newFund();
    const { investor, plan } = await withPlan(code);
    await pause(investor, plan, 'navBelow', '1.20');
    await market.distribute(code, '2026-03-02', { splitRatio: '2' });
    await market.publishNavs(code, { '2026-03-02': '0.6250', '2026-03-04': '0.5999' });
    await travelTo('2026-03-04 10:00');
    expect((await planOf(investor, plan)).resumeRule).toEqual({
      type: 'navBelow',
      value: '0.6000',
    });
    await travelTo('2026-03-04 22:00');
    expect(await planOf(investor, plan)).toMatchObject({ status: 'active' });
  });

  it('resumes at the first close from its date, and makes up no run', async () => {
    const { investor, plan } = await withPlan();
    await pause(investor, plan, 'date', '2026-03-07');
    await travelTo('2026-03-09 21:00');
    expect(await planOf(investor, plan)).toMatchObject({ status: 'paused' });
    await travelTo('2026-03-10 10:00');
    expect(await runsOf(investor, plan)).toEqual(['03-10 submitted']);
  });

  it('refuses a date that is not ahead, and a threshold for a money fund', async () => {
    const code = await market.addFund({ type: 'money' });
    await market.publishIncomes(code, { '2026-03-01': '0.45' });
    const { investor, plan } = await withPlan(code);
    await expect(pause(investor, plan, 'date', '2026-03-02')).rejects.toThrow('明天起');
    await expect(pause(investor, plan, 'navBelow', '1.1')).rejects.toThrow('净值固定');
  });
});
