import { expect, it } from 'vitest';
import { FAILING_CARDS } from '../../../../dev/stand-ins/identities';
import { outcomeOf, shanghai, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer({ now: '2026-02-12 23:00' });
const instant = (investor, amount) =>
  investor.trade('/cash/withdraw', { amount, speed: 'instant' });
const normal = (investor, amount) => investor.trade('/cash/withdraw', { amount, speed: 'normal' });
const lastNotice = ({ id }) =>
  server.db.first('SELECT title, body, link FROM notices WHERE user_id = $1 ORDER BY id DESC', [
    id,
  ]);

async function expectCash(investor, balance, instantRemaining) {
  expect(await investor.get('/cash')).toMatchObject({ balance, instantRemaining });
}

it('pays exactly ten of twenty instant withdrawals of ¥1,000 sent at once', async () => {
  const investor = await server.newInvestor({ cash: '20000' });
  const calls = Array.from({ length: 20 }, () => outcomeOf(instant(investor, '1000')));
  expect((await Promise.all(calls)).sort()).toEqual([
    ...Array(10).fill('INSTANT_CAP_EXCEEDED'),
    ...Array(10).fill('accepted'),
  ]);
  await expectCash(investor, '10000.00', '0.00');
});

it('offers normal withdrawal above the cap, which starts again at midnight', async () => {
  const investor = await server.newInvestor({ cash: '20000' });
  await expect(instant(investor, '15000')).rejects.toThrow('请改用普通取现');
  expect(await outcomeOf(normal(investor, '20000.01'))).toBe('INSUFFICIENT_BALANCE');
  expect(await instant(investor, '10000')).toMatchObject({ status: 'succeeded' });
  await server.travelTo('2026-02-13 00:00');
  await expectCash(investor, '10000.00', '10000.00');
});

it('gives back the money and the cap when the bank declines', async () => {
  const investor = await server.newInvestor({ cash: '500' });
  server.bank.mode = 'decline';
  await expect(instant(investor, '200')).rejects.toThrow('¥200.00 已退回活钱仓');
  await expectCash(investor, '500.00', '10000.00');
});

it('counts a withdrawal whose reply was lost against the cap, and never refunds it', async () => {
  const investor = await server.newInvestor({ cash: '500' });
  server.bank.mode = 'timeout';
  expect(await instant(investor, '200')).toMatchObject({ status: 'pending' });
  await expectCash(investor, '300.00', '9800.00');
  await server.travelTo('2026-02-13 00:01');
  await expectCash(investor, '300.00', '9800.00');
  expect(await lastNotice(investor)).toMatchObject({ title: '取现已到账' });
});

it('refuses both speeds while withdrawals are held', async () => {
  const investor = await server.newInvestor({ cash: '500' });
  await server.db.run('UPDATE accounts SET withdrawals_held_until = $2 WHERE user_id = $1', [
    investor.id,
    shanghai('2026-02-14 00:00'),
  ]);
  expect(await outcomeOf(instant(investor, '1'))).toBe('WITHDRAWALS_HELD');
  expect(await outcomeOf(normal(investor, '1'))).toBe('WITHDRAWALS_HELD');
});

it('pays a normal withdrawal on T+1, and puts a returned one back with a notice', async () => {
  const paid = await server.newInvestor({ cash: '20000' });
  const returned = await server.newInvestor({
    cash: '20000',
    cardNumber: FAILING_CARDS.returnsPayouts,
  });
  const [first, second] = [await normal(paid, '15000'), await normal(returned, '15000')];
  expect(first).toMatchObject({ status: 'scheduled', arrivalDate: '2026-02-24' });

  await server.travelTo('2026-02-24 05:59');
  expect(await paid.get(`/cash/moves/${first.id}`)).toMatchObject({ status: 'scheduled' });
  await server.travelTo('2026-02-24 06:00');
  expect(await paid.get(`/cash/moves/${first.id}`)).toMatchObject({ status: 'succeeded' });
  await expectCash(paid, '5000.00', '10000.00');
  await expectCash(returned, '20000.00', '10000.00');
  expect(await lastNotice(returned)).toEqual({
    title: '取现失败',
    body: expect.stringMatching(/^收款银行卡状态异常.*¥15,000.00 已退回活钱仓$/),
    link: `/cash/moves/${second.id}`,
  });
});
