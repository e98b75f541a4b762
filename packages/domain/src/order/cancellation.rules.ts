import { cutOffOf } from '../calendar/trading-calendar';
import type { Order } from './order.schema';

/** Why the investor cannot cancel an order, or null when they can. */
export function reasonNotCancellable(
  order: Pick<Order, 'kind' | 'status' | 'bankStatus' | 'tradeDate'>,
  now: Date,
): string | null {
  if (order.status !== 'submitted') return '该订单已处理，不能撤单';
  if (order.kind === 'portfolio') return '组合交易中的单只基金不能单独撤单';
  if (order.bankStatus === 'debiting') return '银行扣款结果确认中，暂不能撤单';
  return now < cutOffOf(order.tradeDate) ? null : '已过交易日 15:00，不能撤单';
}
