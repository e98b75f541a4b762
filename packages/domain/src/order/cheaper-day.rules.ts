import Big from 'big.js';
import { addDays, type BusinessDate } from '../calendar/business-date';
import type { TradingCalendar } from '../calendar/trading-calendar';
import { toMoney, type Decimal } from '../number/decimal';
import type { Sale } from './sale.rules';

const LOOKAHEAD_DAYS = 7;

export interface CheaperDay {
  tradeDate: BusinessDate;
  sale: Sale;
  saving: Decimal;
}

/** The first trade date within a week on which the same sale costs least, if that is less. */
export function cheaperDay(
  calendar: TradingCalendar,
  tradeDate: BusinessDate,
  saleOn: (tradeDate: BusinessDate) => Sale | null,
): CheaperDay | null {
  const feeNow = saleOn(tradeDate)?.fee ?? '0';
  if (Big(feeNow).eq(0)) return null;
  let best: CheaperDay | null = null;
  for (let days = 1; days <= LOOKAHEAD_DAYS; days += 1) {
    const day = addDays(tradeDate, days);
    const sale = day <= calendar.lastKnownDate && calendar.isTradingDay(day) ? saleOn(day) : null;
    if (sale && Big(sale.fee).lt(best?.sale.fee ?? feeNow)) {
      best = { tradeDate: day, sale, saving: toMoney(Big(feeNow).minus(sale.fee)) };
    }
  }
  return best;
}
