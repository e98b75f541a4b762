import Big from 'big.js';
import { daysBetween, type BusinessDate } from '../calendar/business-date';
import type { FundTerms, Ladder } from '../fund/fund-terms.schema';
import { takeFromLots, unfrozenLots, unitsIn, type HeldLots, type Lot } from '../holding/lot.rules';
import { sum, toMoney, withThousands, type Decimal } from '../number/decimal';
import type { SoldLot } from './order.schema';

interface SaleTerms {
  units: Decimal;
  nav: Decimal;
  /** The sale's own confirm date, up to which days held are counted. */
  confirmDate: BusinessDate;
  ladder: Ladder;
}

export interface Sale {
  soldLots: SoldLot[];
  fee: Decimal;
  proceeds: Decimal;
}

export const redemptionRate = (ladder: Ladder, daysHeld: number): Decimal =>
  ladder.findLast((step) => step.fromDays <= daysHeld)?.rate ?? '0';

export const valueOfUnits = (units: Big.BigSource, nav: Decimal): Decimal =>
  toMoney(Big(units).times(nav));

/** The sale of all that these lots hold. */
export function priceLots(lots: readonly Lot[], terms: Omit<SaleTerms, 'units'>): Sale {
  const soldLots = lots.map(({ confirmDate, units, cost }) => {
    const daysHeld = daysBetween(confirmDate, terms.confirmDate);
    const rate = redemptionRate(terms.ladder, daysHeld);
    const fee = toMoney(Big(units).times(terms.nav).times(rate));
    return { confirmDate, units, cost, daysHeld, rate, fee };
  });
  const fee = toMoney(sum(soldLots.map((lot) => lot.fee)));
  const proceeds = toMoney(Big(valueOfUnits(unitsIn(lots), terms.nav)).minus(fee));
  return { soldLots, fee, proceeds };
}

export const priceSale = (lots: readonly Lot[], terms: SaleTerms): Sale =>
  priceLots(takeFromLots(lots, terms.units).taken, terms);

/** What the holding's next sale would come to at the fund's latest NAV. */
export function estimateSale(
  held: HeldLots,
  { nav, redemptionLadder: ladder }: Pick<FundTerms, 'nav' | 'redemptionLadder'>,
  sale: Pick<SaleTerms, 'units' | 'confirmDate'>,
): Sale | null {
  return nav === null ? null : priceSale(unfrozenLots(held), { nav, ladder, ...sale });
}

export const reasonNotSellable = (fund: Pick<FundTerms, 'status'>): string | null =>
  fund.status === 'closed' ? '该基金已暂停交易，暂不能卖出' : null;

export const oversaleFault = (units: Decimal, sellable: Decimal): string | null =>
  Big(units).gt(sellable) ? `可卖份额不足，当前可卖 ${withThousands(sellable)} 份` : null;
