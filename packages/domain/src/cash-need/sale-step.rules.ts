import { addDays, type BusinessDate } from '../calendar/business-date';
import { CUT_OFF, unlessUnpublished } from '../calendar/trading-calendar';
import { orderDates, type OrderDates } from '../order/order-dates.rules';
import type { SaleStep } from './cash-need.schema';
import { firstDayWhen } from './first-day-when';
import type { PlannedSale } from './offer.rules';
import { shareKept } from './stock.rules';
import type { Timing } from './withdrawal.rules';

/** The search sells as late as it can. Nobody should wait for a day that saves nothing. */
function soonestAtSameFee({ calendar }: Timing, sale: PlannedSale, from: BusinessDate): OrderDates {
  const { fund } = sale.stock;
  const newestFirst = sale.soldLots
    .map((lot) => ({ lot, kept: shareKept(fund, lot, sale.dates) }))
    .reverse();
  const datesOn = (day: BusinessDate): OrderDates =>
    orderDates(calendar, calendar.onOrAfter(day), { fund });
  const costsTheSame = (day: BusinessDate): boolean => {
    const dates = datesOn(day);
    return newestFirst.every(({ lot, kept }) => shareKept(fund, lot, dates) === kept);
  };
  return datesOn(
    firstDayWhen(costsTheSame, { failing: addDays(from, -1), passing: sale.dates.tradeDate }),
  );
}

/** A payout straight to the bank is slower than one through cash, but saves a step. */
function stepOf(
  timing: Timing,
  sale: PlannedSale,
  { tradeDate, settleDate }: OrderDates,
): SaleStep {
  const { calendar, now, opensAt, deadline } = timing;
  const { fund, nav } = sale.stock;
  const payout = unlessUnpublished(() => orderDates(calendar, tradeDate, { fund, toBank: true }));
  const isDirect = payout !== undefined && payout.settleDate <= deadline && opensAt <= now;
  return {
    kind: 'redeem',
    fundCode: fund.code,
    fundName: fund.name,
    units: sale.units,
    nav,
    fee: sale.fee,
    amount: sale.proceeds,
    destination: isDirect ? 'bank' : 'cash',
    date: tradeDate,
    after: null,
    before: CUT_OFF,
    isDue: tradeDate === calendar.tradeDateAt(now),
    arrivalDate: isDirect ? payout.settleDate : settleDate,
  };
}

/** Takes each fund's sales in their order, and keeps it. */
export function saleSteps(timing: Timing, sales: readonly PlannedSale[]): SaleStep[] {
  const first = timing.calendar.tradeDateAt(timing.now);
  const steps: SaleStep[] = [];
  for (const sale of sales) {
    const previous = steps.findLast((step) => step.fundCode === sale.stock.fund.code);
    steps.push(stepOf(timing, sale, soonestAtSameFee(timing, sale, previous?.date ?? first)));
  }
  return steps;
}
