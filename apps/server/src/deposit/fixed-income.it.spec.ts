import { expect, it } from 'vitest';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';

const server = await startTestServer();
const operator = await server.staff('operations');
const PRODUCT = {
  name: '稳盈 1 号',
  issuer: '青岚证券',
  description: '本金保障型收益凭证',
  riskLevel: 'R2',
  minAmount: '1000',
  quota: '5000',
  terms: [
    { termDays: 180, rate: '0.04' },
    { termDays: 10, rate: '0.0365' },
  ],
  onSale: true,
};
const addProduct = (more = {}) => operator.post('/staff/fixed-income', { ...PRODUCT, ...more });
const change = ({ id }, more) => operator.put(`/staff/fixed-income/${id}`, { ...PRODUCT, ...more });
const buy = (investor, { id }, more = {}) =>
  investor.trade(`/fixed-income/${id}/buy`, { amount: '2000', termDays: 10, ...more });

it('never oversells when six investors reach for the last of a quota', async () => {
  const product = await addProduct();
  const buyers = await Promise.all(
    Array.from({ length: 6 }, () => server.newInvestor({ cash: '2000' })),
  );
  const outcomes = await Promise.all(buyers.map((buyer) => outcomeOf(buy(buyer, product))));
  expect(outcomes.sort()).toEqual([...Array(4).fill('QUOTA_EXCEEDED'), 'accepted', 'accepted']);
  expect((await server.guest.get(`/fixed-income/${product.id}`)).remaining).toBe('1000.00');
  expect(await outcomeOf(change(product, { quota: '3999.99' }))).toBe('QUOTA_TOO_LOW');
});

it('checks the minimum, the term and the risk, and a refusal takes no quota', async () => {
  const product = await addProduct();
  const investor = await server.newInvestor({ cash: '2000', riskLevel: 'R1' });
  expect(await outcomeOf(buy(investor, product, { amount: '999.99' }))).toBe('BELOW_MINIMUM');
  expect(await outcomeOf(buy(investor, product, { termDays: 11 }))).toBe('TERM_NOT_OFFERED');
  expect(await outcomeOf(buy(investor, product))).toBe('RISK_CONFIRMATION_REQUIRED');
  await buy(investor, product, { riskConfirmed: true });
  expect((await server.guest.get(`/fixed-income/${product.id}`)).remaining).toBe('3000.00');
});

it('keeps a draft from investors', async () => {
  const draft = await addProduct({ onSale: false });
  const { items } = await server.guest.get('/fixed-income');
  expect(items.map(({ id }) => id)).not.toContain(draft.id);
  expect(await outcomeOf(server.guest.get(`/fixed-income/${draft.id}`))).toBe('NOT_FOUND');
  expect(await outcomeOf(buy(await server.newInvestor(), draft))).toBe('NOT_ON_SALE');
});

it.each([
  [[{ fromDays: 8, rate: '0.03' }], '首档须从 7 天起'],
  [[{ fromDays: 7, rate: '3' }], '年化利率不能高于 20%'],
  [[{ fromDays: 7, rate: '三厘' }], '年化利率只能包含数字'],
  [[7, 7].map((fromDays) => ({ fromDays, rate: '0.03' })), '起始天数不能相同'],
])('refuses the term rates %j', async (bands, reason) => {
  await expect(operator.put('/staff/term-rates', { bands })).rejects.toThrow(reason);
});

it('pays the rate of the day of purchase, whatever staff change later', async () => {
  const product = await addProduct();
  const investor = await server.newInvestor({ cash: '5650' });
  await buy(investor, product);
  await investor.trade('/terms', { amount: '3650', termDays: 10 });

  await change(product, { terms: [{ termDays: 10, rate: '0.01' }], onSale: false });
  await operator.put('/staff/term-rates', { bands: [{ fromDays: 7, rate: '0.01' }] });
  expect((await server.guest.get('/terms/rates')).items).toEqual([
    { fromDays: 7, toDays: 60, rate: '0.01' },
  ]);

  await server.travelTo('2026-03-12 06:00');
  expect(await investor.get('/cash')).toMatchObject({ balance: '5654.60' });
});
