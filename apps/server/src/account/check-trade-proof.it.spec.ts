import { expect, it } from 'vitest';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { CheckTradeProofUseCase } from './check-trade-proof.usecase';

const { app, newInvestor, travelTo } = await startTestServer();

const check = (investor, tradePassword = investor.tradePassword) =>
  outcomeOf(app.get(CheckTradeProofUseCase).execute(investor.id, { tradePassword }));
const guess = (investor, times) =>
  Promise.all(Array.from({ length: times }, () => check(investor, investor.hashed('000000'))));

it('forgets failures after the right password', async () => {
  const investor = await newInvestor();
  await guess(investor, 4);
  expect(await check(investor)).toBe('accepted');
  expect(await guess(investor, 1)).toEqual(['TRADE_PASSWORD_WRONG']);
});

it('locks trading for three hours at the fifth failure, however many come at once', async () => {
  const investor = await newInvestor();
  const outcomes = await guess(investor, 9);
  expect(outcomes.filter((outcome) => outcome === 'TRADE_PASSWORD_WRONG')).toHaveLength(4);
  await travelTo('2026-03-02 12:59');
  expect(await check(investor)).toBe('TRADING_LOCKED');
  await travelTo('2026-03-02 13:00');
  expect(await check(investor)).toBe('accepted');
});
