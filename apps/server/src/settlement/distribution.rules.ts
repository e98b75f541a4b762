import { accrueIncome } from '@hecang/domain/cash/income.rules';
import { splitLot, splitOldestUnits, unitsIn } from '@hecang/domain/holding/lot.rules';
import { larger, smaller, toMoney, toUnits, type Decimal } from '@hecang/domain/number/decimal';
import { unitsBought } from '@hecang/domain/order/purchase.rules';
import { valueOfUnits } from '@hecang/domain/order/sale.rules';
import Big from 'big.js';
import type { DailyIncome, Distribution } from '../holding/due-distribution.queries';
import type { Position } from '../holding/position';
import type { FundOrder } from '../order/fund-order';
import { known } from '../order/order-change.rules';
import type { Books } from './books';

const NONE = '0.00';
const NO_CHANGE = { units: NONE, cost: NONE, cashFlow: NONE };

/** A distribution, with the units that a position held before its ex-date. */
export type Entitlement = Distribution & { entitled: Big };

/** Somebody who is selling everything is paid in cash, so that nothing is left behind. */
export const reinvests = (position: Position): boolean =>
  position.holding.dividendMode === 'reinvest' && !position.isClosing;

/** It is reinvested at `nav`, or paid in cash when there is none. */
export function payDividend(
  { day: confirmDate }: Books,
  position: Position,
  { date, cashPerUnit: rate, entitled }: Entitlement,
  nav?: Decimal,
): void {
  const amount = valueOfUnits(entitled, rate);
  if (Big(amount).lte(0)) return;
  const dividend = { kind: 'dividend', date, confirmDate, amount, rate, ...NO_CHANGE } as const;
  const units = nav ? unitsBought(amount, NONE, nav) : NONE;
  if (Big(units).gt(0)) {
    position.addLot({ tradeDate: date, confirmDate, units, cost: NONE });
    return position.record({ ...dividend, units });
  }
  const stillHeld = unitsIn(position.lots.filter((lot) => lot.tradeDate < date));
  const heldDividends = toMoney(stillHeld.times(rate).plus(position.holding.heldDividends));
  position.change({ heldDividends });
  position.record({ ...dividend, cashFlow: amount });
}

/** Scales a position's open sales, oldest first. Call it before the lots are split. */
export function splitSales(
  position: Position,
  sales: readonly FundOrder[],
  { date, splitRatio }: Distribution,
): FundOrder[] {
  const older = position.lots.filter((lot) => lot.tradeDate < date);
  let [before, after] = [Big(0), Big(0)];
  const scaled = sales.map((sale) => {
    before = before.plus(known(sale, 'units'));
    const units = splitOldestUnits(older, before, splitRatio).minus(after);
    after = after.plus(units);
    return { ...sale, units: toUnits(units) };
  });
  position.change({ frozenUnits: toUnits(after) });
  return scaled;
}

/**
 * A split that arrives late finds units sold at the new NAV. What it would have added to them comes
 * as a lot, and what it would have taken leaves the free units. Answers with what those fall short by.
 */
export function splitLots(
  { day: confirmDate }: Books,
  position: Position,
  { date, splitRatio: rate, entitled }: Entitlement,
): Big {
  const isOlder = (lot: { tradeDate: string }): boolean => lot.tradeDate < date;
  const sold = entitled.minus(unitsIn(position.lots.filter(isOlder)));
  const owed = toUnits(Big(toUnits(sold.times(rate))).minus(sold));
  position.lots = position.lots.map((lot) => (isOlder(lot) ? splitLot(lot, rate) : lot));
  if (Big(owed).gt(0)) position.addLot({ tradeDate: date, confirmDate, units: owed, cost: NONE });

  const oversold = larger(Big(owed).neg(), 0);
  const held = unitsIn(position.lots);
  const takenBack = smaller(oversold, held.minus(position.frozenUnits));
  const cost = takenBack.gt(0) ? toMoney(position.takeOldest(takenBack, held).neg()) : NONE;
  const units = toUnits(held.minus(takenBack).minus(position.holding.units));
  if (!Big(units).eq(0)) {
    position.record({ kind: 'split', date, confirmDate, rate, ...NO_CHANGE, units, cost });
  }
  return oversold.minus(takenBack);
}

/**
 * Units earn from the trading day after their purchase until the trading day after their sale. On
 * any day, those are the units from before the latest trading day's orders.
 */
export function earnIncome(
  { day: confirmDate, calendar, unitsBefore }: Books,
  position: Position,
  { date, incomePer10k: rate }: DailyIncome,
): void {
  const earning = unitsBefore(position, calendar.onOrBefore(date));
  const { income, carry } = accrueIncome(earning, rate, position.holding.incomeCarry);
  position.change({ incomeCarry: carry });
  if (Big(income).eq(0)) return;
  const entry = { kind: 'income', date, confirmDate, amount: income, rate, ...NO_CHANGE } as const;
  const [oldest] = position.lots;
  if (!oldest || position.isClosing) return position.record({ ...entry, cashFlow: income });
  position.lots[0] = { ...oldest, units: toUnits(Big(oldest.units).plus(income)) };
  position.record({ ...entry, units: income });
}
