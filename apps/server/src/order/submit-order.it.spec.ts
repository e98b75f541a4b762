import { expect, it } from 'vitest';
import { testMarket } from '../../../../test/harness/test-market';
import { outcomeOf, startTestServer } from '../../../../test/harness/test-server';
import { SubmitOrderUseCase } from './submit-order.usecase';

const server = await startTestServer();
const fundCode = await testMarket(server).addFund({ navs: { '2026-02-27': '1' } });

async function newBuyer() {
  const investor = await server.newInvestor({ cash: '1000' });
  const { deviceSecret } = await investor.trade('/security/device-secret');
  const buy = (key, amount, source = 'cash') => {
    const body = { kind: 'buy', fundCode, amount, source, deviceSecret };
    return server.app.get(SubmitOrderUseCase).execute({ userId: investor.id, key, body });
  };
  return Object.assign(investor, { buy });
}

it('answers each of the orders that share a transaction as if it had come alone', async () => {
  const buyers = await Promise.all(Array.from({ length: 6 }, newBuyer));
  const [repeating, reusing, short, overLimit, byCard, doubling] = buyers;
  const earlier = await repeating.buy('a', '100.00');
  await reusing.buy('a', '200.00');

  const calls = [
    repeating.buy('a', '100.00'),
    reusing.buy('a', '250.00'),
    short.buy('a', '1000.01'),
    overLimit.buy('a', '3000000.00', 'bank'),
    byCard.buy('a', '500.00', 'bank'),
    doubling.buy('a', '600.00'),
    doubling.buy('a', '600.00'),
    doubling.buy('b', '600.00'),
  ];
  const outcomes = await Promise.all(calls.map((call) => call.catch((error) => error.code)));

  const orders = await Promise.all(buyers.map(async (buyer) => (await buyer.get('/orders')).items));
  expect(orders).toMatchObject([
    [{ amount: '100.00' }],
    [{ amount: '200.00' }],
    [],
    [],
    [{ amount: '500.00', bankStatus: 'debited' }],
    [{ amount: '600.00' }],
  ]);
  const [paid, doubled] = [orders[4][0].id, orders[5][0].id];
  expect(outcomes).toEqual([
    earlier,
    'IDEMPOTENCY_KEY_REUSED',
    'INSUFFICIENT_BALANCE',
    'CARD_LIMIT_EXCEEDED',
    paid,
    doubled,
    doubled,
    'INSUFFICIENT_BALANCE',
  ]);
  const transactions = 'SELECT DISTINCT xmin::text FROM idempotency_keys WHERE result_id = ANY($1)';
  expect(await server.db.rows(transactions, [[paid, doubled]])).toHaveLength(1);
  expect(await outcomeOf(short.buy('a', '1000.00'))).toBe('accepted');
});
