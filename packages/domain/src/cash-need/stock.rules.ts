import { addDays, daysBetween, type BusinessDate } from '../calendar/business-date';
import type { FundTerms, Ladder } from '../fund/fund-terms.schema';
import { sellableFrom, unfrozenLots, unitsIn, type HeldLots, type Lot } from '../holding/lot.rules';
import { toUnits, type Decimal } from '../number/decimal';
import { orderDates, type OrderDates } from '../order/order-dates.rules';
import { reasonNotSellable, redemptionRate } from '../order/sale.rules';
import type { Timing } from './withdrawal.rules';

export interface HeldFund extends HeldLots {
  fund: FundTerms;
}

/** The lots of one fund that a plan may sell, oldest first. */
export interface Stock {
  fund: FundTerms;
  nav: Decimal;
  lots: readonly Lot[];
}

/** Lots that can be sold free of charge from now on price as one. Most of a long history is such. */
function joinFreeLots({ fund, lots }: HeldFund, today: BusinessDate): readonly Lot[] {
  const { fromDays = 0, rate = '0' } = fund.redemptionLadder.at(-1) ?? {};
  const confirmDate = addDays(today, -Math.max(fromDays, fund.holdingDays ?? 0, 1));
  const free = lots.filter((lot) => lot.confirmDate <= confirmDate);
  if (Number(rate) > 0 || free.length === 0) return lots;
  return [{ confirmDate, units: toUnits(unitsIn(free)), cost: '0' }, ...lots.slice(free.length)];
}

/** Among equal fees the search takes the first, so money funds lead: their proceeds are certain. */
export function stocksOf(holdings: readonly HeldFund[], today: BusinessDate): Stock[] {
  return holdings
    .flatMap((held) => {
      const { fund, frozenUnits } = held;
      if (fund.nav === null || reasonNotSellable(fund)) return [];
      const lots = unfrozenLots({ lots: joinFreeLots(held, today), frozenUnits });
      return { fund, nav: fund.nav, lots };
    })
    .sort((a, b) => Number(b.fund.type === 'money') - Number(a.fund.type === 'money'));
}

/** The share of a lot's value that a sale keeps after its fee, or 0 while the lot is locked. */
export function shareKept(fund: FundTerms, lot: Lot, sale: OrderDates): number {
  if (sellableFrom(lot, fund.holdingDays) > sale.tradeDate) return 0;
  const daysHeld = daysBetween(lot.confirmDate, sale.confirmDate);
  return 1 - Number(redemptionRate(fund.redemptionLadder, daysHeld));
}

const everRises = (ladder: Ladder): boolean =>
  ladder.some(({ rate }, index) => Number(rate) > Number(ladder[index - 1]?.rate ?? rate));

/**
 * The days worth selling on, in order. Unless the ladder rises, waiting never costs more, which
 * leaves two: the last that suits a normal withdrawal, and the next, which needs instant ones.
 */
export function saleDays({ calendar, now, deadline }: Timing, fund: FundTerms): OrderDates[] {
  const first = calendar.tradeDateAt(now);
  const wanted = everRises(fund.redemptionLadder) ? Infinity : 2;
  const days: OrderDates[] = [];
  let day = calendar.addTradingDays(calendar.onOrBefore(deadline), -fund.confirmLag);
  for (; day >= first && days.length < wanted; day = calendar.addTradingDays(day, -1)) {
    days.unshift(orderDates(calendar, day, { fund }));
  }
  return days;
}
