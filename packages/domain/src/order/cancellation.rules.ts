import { cutOffOf } from '../calendar/trading-calendar';
import type { Order } from './order.schema';

type Standing = Pick<Order, 'kind' | 'status' | 'bankStatus' | 'tradeDate'>;

/** For orders that were placed as one. Those that have already ended do not hold up the rest. */
export function reasonNotCancellableTogether(
  orders: readonly Standing[],
  now: Date,
): string | null {
  const open = orders.filter((order) => order.status === 'submitted');
  if (open.length === 0) return '该订单已处理，不能撤单';
  if (open.some((order) => order.bankStatus === 'debiting'))
    return '银行扣款结果确认中，暂不能撤单';
  return open.every((order) => now < cutOffOf(order.tradeDate))
    ? null
    : '已过交易日 15:00，不能撤单';
}

/** Why the investor cannot cancel an order, or null when they can. */
export const reasonNotCancellable = (order: Standing, now: Date): string | null =>
  order.kind === 'portfolio'
    ? '组合交易中的单只基金不能单独撤单'
    : reasonNotCancellableTogether([order], now);
