import type { HoldingDetail } from '@hecang/domain/holding/holding.schema';
import { toUnits } from '@hecang/domain/number/decimal';
import type { Order } from '@hecang/domain/order/order.schema';
import Big from 'big.js';
import { atLast, daysAgo, type Demo, type DemoStep } from '../demo-step';
import { FEATURED_FUNDS } from '../featured-funds';

type Trade = (demo: Demo) => Promise<Order>;

const { hybrid, equity, bond, index, qdii, dividend, split, money, undiscounted } = FEATURED_FUNDS;

/** By card unless it says otherwise, so that it does not depend on what other steps leave in cash. */
const buy =
  ({ code: fundCode }: { code: string }, amount: string, source = 'bank'): Trade =>
  ({ seasoned }) =>
    seasoned.trade('/orders', { kind: 'buy', fundCode, amount, source, riskConfirmed: true });

const sell =
  ({ code: fundCode }: { code: string }, share: string, route: object): Trade =>
  async ({ seasoned }) => {
    const { sellableUnits } = await seasoned.get<HoldingDetail>(`/holdings/${fundCode}`);
    const units = toUnits(Big(sellableUnits).times(share));
    return seasoned.trade('/orders', { fundCode, units, ...route });
  };

const TO_CASH = { kind: 'redeem', destination: 'cash' };
const TO_BANK = { kind: 'redeem', destination: 'bank' };
const TO_INDEX = { kind: 'convert', targetFundCode: index.code, riskConfirmed: true };

export const tradingSteps: DemoStep[] = [
  daysAgo(362, buy(hybrid, '20000')),
  daysAgo(355, buy(bond, '30000')),
  daysAgo(340, buy(dividend, '15000')),
  daysAgo(310, buy(equity, '12000')),
  daysAgo(285, buy(undiscounted, '6000')),
  daysAgo(260, buy(split, '8000')),
  daysAgo(225, buy(qdii, '10000')),
  daysAgo(190, sell(equity, '0.5', TO_INDEX)),
  daysAgo(170, ({ seasoned }) =>
    seasoned.put(`/holdings/${dividend.code}/dividend-mode`, { dividendMode: 'reinvest' }),
  ),
  daysAgo(130, buy(hybrid, '8000')),
  daysAgo(95, sell(undiscounted, '1', TO_BANK)),
  daysAgo(60, buy(money, '5000')),
  daysAgo(45, async (demo) => {
    const { id } = await buy(equity, '3000')(demo);
    return demo.seasoned.post(`/orders/${id}/cancel`);
  }),
  daysAgo(40, sell(bond, '0.3', TO_CASH)),
  daysAgo(26, buy(hybrid, '5000', 'cash')),
  daysAgo(4, buy(index, '3000')),
  daysAgo(1, sell(bond, '0.1', TO_BANK)),
  atLast(buy(equity, '2000')),
];
