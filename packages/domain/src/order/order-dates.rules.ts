import type { BusinessDate } from '../calendar/business-date';
import type { TradingCalendar } from '../calendar/trading-calendar';
import type { FundTerms } from '../fund/fund-terms.schema';

const PAYOUT_LAG = 2;
const QDII_PAYOUT_LAG = 7;

export interface OrderDates {
  tradeDate: BusinessDate;
  confirmDate: BusinessDate;
  settleDate: BusinessDate;
}

export interface OrderRoute {
  fund: Pick<FundTerms, 'type' | 'confirmLag'>;
  /** The fund that a conversion buys. Both legs confirm with the slower one. */
  target?: Pick<FundTerms, 'confirmLag'>;
  toBank?: boolean;
}

/** The day on which a sale's money reaches a bank card. */
export function payoutDate(
  calendar: TradingCalendar,
  fund: Pick<FundTerms, 'type'>,
  { tradeDate, confirmDate }: Omit<OrderDates, 'settleDate'>,
): BusinessDate {
  const usual = calendar.addTradingDays(confirmDate, PAYOUT_LAG);
  if (fund.type !== 'qdii') return usual;
  const overseas = calendar.addTradingDays(tradeDate, QDII_PAYOUT_LAG);
  return overseas > usual ? overseas : usual;
}

export function orderDates(
  calendar: TradingCalendar,
  tradeDate: BusinessDate,
  { fund, target = fund, toBank = false }: OrderRoute,
): OrderDates {
  const lag = Math.max(fund.confirmLag, target.confirmLag);
  const dates = { tradeDate, confirmDate: calendar.addTradingDays(tradeDate, lag) };
  return { settleDate: toBank ? payoutDate(calendar, fund, dates) : dates.confirmDate, ...dates };
}
