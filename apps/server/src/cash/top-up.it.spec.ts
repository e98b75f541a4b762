import { expect, it } from 'vitest';
import { FAILING_CARDS } from '../../../../dev/stand-ins/identities';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer();
const balanceOf = async (investor) => (await investor.get('/cash')).balance;

it('tops up in full, once for each key, and shows no profit for it', async () => {
  const investor = await server.newInvestor();
  const first = await investor.trade('/cash/top-up', { amount: '5000' }, 'same');
  expect(first).toMatchObject({ kind: 'topUp', amount: '5000.00', status: 'succeeded' });
  expect(await investor.trade('/cash/top-up', { amount: '5000' }, 'same')).toEqual(first);
  expect(await investor.get('/cash')).toMatchObject({
    balance: '5000.00',
    frozen: '0.00',
    yesterdayIncome: '0.00',
    totalIncome: '0.00',
    instantRemaining: '10000.00',
  });
});

it("refuses a declined top-up with the bank's reason, and keeps a record of it", async () => {
  const investor = await server.newInvestor({ cardNumber: FAILING_CARDS.declinesDebits });
  await expect(investor.trade('/cash/top-up', { amount: '100' })).rejects.toMatchObject({
    code: 'BANK_DECLINED',
    detail: expect.stringMatching(/^银行卡余额不足.*没有被扣款$/),
  });
  expect(await balanceOf(investor)).toBe('0.00');
  expect((await investor.get('/cash/moves')).items).toMatchObject([{ status: 'failed' }]);
});

it('credits a top-up whose reply was lost only when the bank confirms it', async () => {
  const investor = await server.newInvestor();
  server.bank.mode = 'timeout';
  const { id, status } = await investor.trade('/cash/top-up', { amount: '100' });
  expect([status, await balanceOf(investor)]).toEqual(['pending', '0.00']);
  await server.travelTo('2026-03-02 10:01');
  expect(await investor.get(`/cash/moves/${id}`)).toMatchObject({ status: 'succeeded' });
  expect(await balanceOf(investor)).toBe('100.00');
});

it("holds the card's daily limit, and keeps cards and records to their owner", async () => {
  const [owner, other] = [await server.newInvestor(), await server.newInvestor()];
  const { id } = await owner.trade('/cash/top-up', { amount: '2000000' });
  const [card] = (await owner.get('/cards')).items;
  const topUp = (investor) => investor.trade('/cash/top-up', { amount: '0.01', cardId: card.id });
  expect(await outcomeOf(topUp(owner))).toBe('CARD_LIMIT_EXCEEDED');
  expect(await outcomeOf(topUp(other))).toBe('NOT_FOUND');
  expect(await outcomeOf(other.get(`/cash/moves/${id}`))).toBe('NOT_FOUND');
});
