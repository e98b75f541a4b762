import { monthDay } from '@hecang/domain/calendar/date-text';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { settlementDateAt } from '@hecang/domain/cash/cash.rules';
import { yuan } from '@hecang/domain/number/decimal';
import { orderDates, payoutDate } from '@hecang/domain/order/order-dates.rules';
import type { ScheduledWithdrawal } from '../cash/scheduled-withdrawal.queries';
import type { NewNotice } from '../notification/notice.queries';
import type { DatedOrder } from '../order/order-dates.queries';

/** The order with its later dates, or null when it keeps its own. */
export function postponeOrder(calendar: TradingCalendar, order: DatedOrder): DatedOrder | null {
  const dates =
    order.status === 'submitted'
      ? orderDates(calendar, calendar.onOrAfter(order.tradeDate), order)
      : { settleDate: payoutDate(calendar, order.fund, order) };
  const moved = { ...order, ...dates };
  const steps = ['tradeDate', 'confirmDate', 'settleDate'] as const;
  return steps.some((step) => moved[step] > order[step]) ? moved : null;
}

export function postponeWithdrawal(
  calendar: TradingCalendar,
  withdrawal: ScheduledWithdrawal,
): ScheduledWithdrawal | null {
  const earliest = settlementDateAt(calendar, withdrawal.createdAt);
  const arrivalDate =
    earliest > withdrawal.arrivalDate ? earliest : calendar.onOrAfter(withdrawal.arrivalDate);
  return arrivalDate > withdrawal.arrivalDate ? { ...withdrawal, arrivalDate } : null;
}

export function postponedOrderNotice(order: DatedOrder): NewNotice {
  const steps = [
    order.status === 'submitted' &&
      `按${monthDay(order.tradeDate)}的净值成交，预计${monthDay(order.confirmDate)}确认`,
    order.toBank && `${monthDay(order.settleDate)}到银行卡`,
  ];
  return {
    userId: order.userId,
    topic: 'trade',
    title: '交易因休市顺延',
    body: `${order.name}：${steps.filter(Boolean).join('，')}`,
    link: `/orders/${order.id}`,
  };
}

export const postponedWithdrawalNotice = (withdrawal: ScheduledWithdrawal): NewNotice => ({
  userId: withdrawal.userId,
  topic: 'trade',
  title: '取现因休市顺延',
  body: `${yuan(withdrawal.amount)} 预计${monthDay(withdrawal.arrivalDate)}到账，到账前照常计算收益`,
  link: `/cash/moves/${withdrawal.id}`,
});
