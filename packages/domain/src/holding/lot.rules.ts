import Big from 'big.js';
import { addDays, type BusinessDate } from '../calendar/business-date';
import { larger, quotient, smaller, sum, toMoney, toUnits, type Decimal } from '../number/decimal';

const SMALLEST_UNITS = '0.01';

/** What is left of one purchase. Lists of lots run oldest first. */
export interface Lot {
  confirmDate: BusinessDate;
  units: Decimal;
  cost: Decimal;
}

export interface HeldLots {
  lots: readonly Lot[];
  /** Promised to sales that are not confirmed yet. They are the oldest units. */
  frozenUnits: Decimal;
}

export const unitsIn = (lots: readonly { units: Decimal }[]): Big =>
  sum(lots.map((lot) => lot.units));

/** The first trade date on which a lot can be sold, be it a trading day or not. */
export const sellableFrom = (lot: Lot, holdingDays: number | null): BusinessDate =>
  addDays(lot.confirmDate, Math.max(1, holdingDays ?? 0));

export function sellableUnits(
  { lots, frozenUnits }: HeldLots,
  holdingDays: number | null,
  tradeDate: BusinessDate,
): Decimal {
  const unlocked = lots.filter((lot) => sellableFrom(lot, holdingDays) <= tradeDate);
  return toUnits(larger(unitsIn(unlocked).minus(frozenUnits), 0));
}

/** First in, first out. Part of a lot leaves with its share of the cost. */
export function takeFromLots<Held extends Lot>(
  lots: readonly Held[],
  units: Big.BigSource,
): { taken: Held[]; left: Held[] } {
  const [taken, left]: [Held[], Held[]] = [[], []];
  let wanted = Big(units);
  for (const lot of lots) {
    const part = smaller(wanted, lot.units);
    wanted = wanted.minus(part);
    if (part.eq(0)) left.push(lot);
    else if (part.eq(lot.units)) taken.push(lot);
    else {
      const cost = toMoney(quotient(part.times(lot.cost), lot.units, 2));
      const [unitsLeft, costLeft] = [Big(lot.units).minus(part), Big(lot.cost).minus(cost)];
      taken.push({ ...lot, units: toUnits(part), cost });
      left.push({ ...lot, units: toUnits(unitsLeft), cost: toMoney(costLeft) });
    }
  }
  if (wanted.gt(0)) throw new RangeError(`The lots are ${wanted.toFixed()} units short`);
  return { taken, left };
}

/** The lots that the next sale will draw on. */
export const unfrozenLots = ({ lots, frozenUnits }: HeldLots): Lot[] =>
  takeFromLots(lots, frozenUnits).left;

/** A lot never rounds away, since its cost would go with it. */
export const splitLot = <Held extends Lot>(lot: Held, ratio: Decimal): Held => ({
  ...lot,
  units: toUnits(larger(Big(lot.units).times(ratio), SMALLEST_UNITS)),
});

/**
 * What a holding's oldest `units` become when `lots` are split. It rounds lot by lot, so that all
 * stays all. Units beyond those lots were bought after the split.
 */
export function splitOldestUnits(lots: readonly Lot[], units: Big, ratio: Decimal): Big {
  const affected = smaller(units, unitsIn(lots));
  const split = takeFromLots(lots, affected).taken.map((lot) => splitLot(lot, ratio));
  return units.minus(affected).plus(unitsIn(split));
}
