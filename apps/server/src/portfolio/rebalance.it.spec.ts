import { beforeEach, expect, it } from 'vitest';
import { testPortfolios } from '../../../../test/harness/portfolios';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { balanceOf, restartAt } from '../../../../test/harness/trading';
import { AutoFollowUseCase } from './auto-follow.usecase';

const server = await startTestServer();
const { travelTo } = server;
const { addFund, setStatus, addPortfolio, noticesOf } = await testPortfolios(server);
beforeEach(() => restartAt(server, '2026-03-02 10:00'));

const BOND = { type: 'bond', riskLevel: 'R2', standardFeeRate: '0' };
const [a, b] = [await addFund('甲', '1', BOND), await addFund('乙', '2', BOND)];
const risky = await addFund('丙');
const runMorning = (day) => server.app.get(AutoFollowUseCase).execute(day);
const titlesOf = async (investor) => (await noticesOf(investor)).map(({ title }) => title);

async function holderOf(portfolio, { autoFollow = false, riskLevel = 'R5', ...more } = {}) {
  const investor = await server.newInvestor({ cash: '10000', riskLevel });
  await portfolio.buy(investor, '10000', more);
  const { tradePassword } = investor;
  if (autoFollow) await investor.put(`${portfolio.path}/follow`, { autoFollow, tradePassword });
  return investor;
}

it('tells followers, charges what the preview said, trades once, and reminds one who waits', async () => {
  const portfolio = await addPortfolio({ [a]: '0.6', [b]: '0.4' });
  const [investor, gone] = [await holderOf(portfolio), await holderOf(portfolio)];
  await gone.delete(`${portfolio.path}/follow`);
  await portfolio.publish(2, { [a]: '0.4', [b]: '0.4', [risky]: '0.2' });
  expect(await noticesOf(investor)).toMatchObject([{ link: `${portfolio.path}/rebalance` }]);
  expect(await noticesOf(gone)).toEqual([]);
  expect(await outcomeOf(portfolio.rebalance(investor))).toBe('REBALANCE_WAITING');

  await travelTo('2026-03-04 10:00');
  expect((await portfolio.preview(investor)).quote).toMatchObject({
    moves: [{ fundName: '甲', targetName: '丙', units: '2000.00', proceeds: '1970.00' }],
    redemptionFee: '30.00',
    subscriptionFee: '2.96',
    settleDate: '2026-03-05',
    cheaperDay: { tradeDate: '2026-03-09', saving: '30.00' },
  });
  for (const holder of [investor, gone]) {
    await holder.put(`${portfolio.path}/rebalance/reminder`, { remindOn: '2026-03-09' });
  }
  const [first, second] = await Promise.all([investor, investor].map(portfolio.rebalance));
  expect(second.id).toBe(first.id);
  await travelTo('2026-03-05 10:00');
  expect(await portfolio.rebalance(investor)).toMatchObject({ id: first.id, fee: '32.96' });
  expect(await portfolio.unitsOf(investor)).toEqual({
    甲: '4000.00',
    乙: '2000.00',
    丙: '1967.04',
  });

  await travelTo('2026-03-09 10:00');
  expect(await titlesOf(investor)).not.toContain('跟随调仓提醒');
  expect(await titlesOf(gone)).toEqual(['组合买入已完成', '跟随调仓提醒']);
  await portfolio.rebalance(gone);
  await travelTo('2026-03-10 10:00');
  expect((await portfolio.tradesOf(gone))[0]).toMatchObject({ status: 'settled', fee: '3.00' });
});

it("sends a suspended leg's share to cash, with a notice", async () => {
  const paused = await addFund('停');
  const portfolio = await addPortfolio({ [a]: '0.6', [b]: '0.4' });
  const investor = await holderOf(portfolio);
  await travelTo('2026-03-10 10:00');
  await portfolio.publish(2, { [a]: '0.7', [paused]: '0.3' });
  await setStatus(paused, 'suspended');
  await portfolio.rebalance(investor);
  expect((await noticesOf(investor)).at(-1).body).toContain(
    '「停」暂停申购，本应买入的部分转入活钱仓',
  );
  await travelTo('2026-03-11 10:00');
  expect(await portfolio.unitsOf(investor)).toEqual({ 甲: '7000.00', 乙: '0.00' });
  expect(await balanceOf(investor)).toBe('3000.00');
});

it('auto-follows on the next trading day, once, and not again after a cancellation', async () => {
  const portfolio = await addPortfolio({ [a]: '0.6', [b]: '0.4' });
  const investor = await holderOf(portfolio, { autoFollow: true });
  const unproven = investor.put(`${portfolio.path}/follow`, { autoFollow: true });
  expect(await outcomeOf(unproven)).toBe('TRADE_PASSWORD_REQUIRED');
  await travelTo('2026-03-06 10:00');
  await portfolio.publish(2, { [a]: '0.5', [b]: '0.5' });
  await runMorning('2026-03-06');
  await travelTo('2026-03-08 10:00');
  expect(await portfolio.tradesOf(investor)).toHaveLength(1);

  await travelTo('2026-03-09 10:00');
  await Promise.all([runMorning('2026-03-09'), runMorning('2026-03-09')]);
  const [trade, ...earlier] = await portfolio.tradesOf(investor);
  expect(earlier).toHaveLength(1);
  expect(trade).toMatchObject({
    automatic: true,
    legs: [{ units: '1000.00', tradeDate: '2026-03-09' }, { fundCode: b }],
  });

  await portfolio.cancel(investor, trade);
  await travelTo('2026-03-10 10:00');
  expect(await portfolio.tradesOf(investor)).toHaveLength(2);
  expect(await portfolio.preview(investor)).toMatchObject({ state: 'due' });
});

it('auto-follows once the legs are confirmed and can be sold', async () => {
  const portfolio = await addPortfolio({ [a]: '0.6', [b]: '0.4' });
  const investor = await holderOf(portfolio, { autoFollow: true });
  await portfolio.publish(2, { [a]: '0.5', [b]: '0.5' });
  await travelTo('2026-03-05 10:00');
  expect((await portfolio.tradesOf(investor))[0].legs[0].tradeDate).toBe('2026-03-04');
  const ending = ['自动跟随暂未执行', '已自动跟随调仓', '调仓已完成'];
  expect((await titlesOf(investor)).slice(-3)).toEqual(ending);
});

it('takes no unconfirmed risk and no frozen account along, and holds up nobody else', async () => {
  const portfolio = await addPortfolio({ [a]: '0.6', [b]: '0.4' });
  const cautious = await holderOf(portfolio, { autoFollow: true, riskLevel: 'R2' });
  const frozen = await holderOf(portfolio, { autoFollow: true });
  const consenting = await holderOf(portfolio, { autoFollow: true, riskLevel: 'R2' });
  await portfolio.publish(2, { [a]: '0.3', [b]: '0.5', [risky]: '0.2' });
  await portfolio.buy(consenting, '100', { source: 'bank', riskConfirmed: true });
  await server.db.run("UPDATE accounts SET status = 'frozen' WHERE user_id = $1", [frozen.id]);
  await travelTo('2026-03-10 10:00');

  for (const investor of [cautious, frozen]) {
    expect(await portfolio.unitsOf(investor)).toEqual({ 甲: '6000.00', 乙: '2000.00' });
  }
  const warnings = (await noticesOf(cautious)).filter(({ body }) => body.includes('高于您的 R2'));
  expect(warnings).toHaveLength(1);
  const [followed] = await portfolio.tradesOf(consenting);
  expect(followed).toMatchObject({ kind: 'rebalance', status: 'settled' });
});
