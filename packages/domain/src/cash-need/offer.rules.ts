import Big from 'big.js';
import { takeFromLots } from '../holding/lot.rules';
import { toUnits, type Decimal } from '../number/decimal';
import type { OrderDates } from '../order/order-dates.rules';
import { priceSale, type Sale } from '../order/sale.rules';
import { partsOf } from './cheapest-mix';
import { NEVER, type Mix, type Tranche } from './mix';
import { saleDays, shareKept, type Stock } from './stock.rules';
import { lastNormalDay, type Timing } from './withdrawal.rules';

/** Keeps an error of floating point from rounding a whole lot up into the next one. */
const UNIT_DUST = 1e-4;

/** A stock as the search sees it, for one deadline. */
export interface Offer {
  stock: Stock;
  days: OrderDates[];
  cappedDay: number;
  tranches: Tranche[];
}

export interface PlannedSale extends Sale {
  stock: Stock;
  units: Decimal;
  dates: OrderDates;
  isCapped: boolean;
}

export function offerOf(timing: Timing, stock: Stock): Offer {
  const { fund, nav, lots } = stock;
  const days = saleDays(timing, fund);
  const lastFree = lastNormalDay(timing) ?? '';
  const cappedDay = days.filter(({ settleDate }) => settleDate <= lastFree).length;
  const tranches: Tranche[] = [];
  for (const lot of lots) {
    const keeps = days.map((day) => shareKept(fund, lot, day));
    const value = Number(lot.units) * Number(nav);
    const previous = tranches.at(-1);
    if (previous?.keeps.every((keep, day) => keep === keeps[day])) previous.value += value;
    else
      tranches.push({ fundCode: fund.code, value, keeps, cappedDay, firstDay: 0, lastDay: NEVER });
  }
  return { stock, days, cappedDay, tranches };
}

/** The orders that a mix makes of one fund, priced as real ones are. */
export function salesOf(mix: Mix, { stock, days, cappedDay }: Offer): PlannedSale[] {
  const { fund, nav } = stock;
  const parts = mix.placements.filter((one) => one.tranche.fundCode === fund.code).flatMap(partsOf);
  let [value, sold] = [0, Big(0)];
  return days.flatMap((dates, day) => {
    for (const part of parts) if (part.day === day) value += part.value;
    const through = Big(Math.max(value / Number(nav) - UNIT_DUST, 0)).round(2, Big.roundUp);
    if (through.eq(sold)) return [];
    const units = toUnits(through.minus(sold));
    const lots = sold.eq(0) ? stock.lots : takeFromLots(stock.lots, sold).left;
    const sale = priceSale(lots, { units, nav, ladder: fund.redemptionLadder, ...dates });
    sold = through;
    return { stock, units, dates, isCapped: day === cappedDay, ...sale };
  });
}
