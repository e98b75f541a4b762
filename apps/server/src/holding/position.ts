import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { takeFromLots } from '@hecang/domain/holding/lot.rules';
import { quotient, sum, toMoney, toUnits, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { HeldLot, HoldingKey, StoredHolding, UnitEntry } from './holding.rules';

interface Trade {
  orderId: string;
  date: BusinessDate;
  confirmDate: BusinessDate;
  units: Decimal;
  /** What the investor pays, or receives. */
  amount: Decimal;
}

/** A holding in memory. It collects its changes, which `Positions` then writes in bulk. */
export class Position {
  holding: StoredHolding;
  lots: HeldLot[] = [];
  readonly storedLots: HeldLot[] = [];
  readonly entries: UnitEntry[] = [];

  constructor(readonly storedHolding: StoredHolding) {
    this.holding = storedHolding;
  }

  get frozenUnits(): Decimal {
    return this.holding.frozenUnits;
  }

  /** Every unit is sold, or promised to a sale. */
  get isClosing(): boolean {
    return Big(this.frozenUnits).eq(this.holding.units);
  }

  change(changes: Partial<StoredHolding>): void {
    this.holding = { ...this.holding, ...changes };
  }

  freeze(units: Decimal): void {
    this.change({ frozenUnits: toUnits(Big(this.frozenUnits).plus(units)) });
  }

  unfreeze(units: Decimal): void {
    this.change({ frozenUnits: toUnits(Big(this.frozenUnits).minus(units)) });
  }

  addLot(lot: Omit<HeldLot, keyof HoldingKey>): void {
    const { userId, fundCode, portfolioId } = this.holding;
    this.lots.push({ userId, fundCode, portfolioId, ...lot });
  }

  buy({ orderId, date, confirmDate, units, amount: cost }: Trade): void {
    this.addLot({ tradeDate: date, confirmDate, units, cost });
    const cashFlow = toMoney(Big(cost).neg());
    this.record({ kind: 'buy', orderId, date, confirmDate, units, cost, cashFlow });
  }

  sell({ units, amount, ...trade }: Trade): void {
    const cost = this.takeOldest(units, this.holding.units);
    this.unfreeze(units);
    this.record({
      kind: 'sell',
      ...trade,
      units: toUnits(Big(units).neg()),
      cost: toMoney(cost.neg()),
      cashFlow: amount,
    });
  }

  /** Takes `units` of the `held` out of the lots, and answers with their cost, for `record`. */
  takeOldest(units: Big.BigSource, held: Big.BigSource): Big {
    const { taken, left } = takeFromLots(this.lots, units);
    const { heldDividends } = this.holding;
    this.lots = left;
    const stillHeld = quotient(Big(held).minus(units).times(heldDividends), held, 2);
    this.change({ heldDividends: toMoney(stillHeld) });
    return sum(taken.map((lot) => lot.cost));
  }

  /** The only way that a holding's units, cost and cash flow change. */
  record(entry: Omit<UnitEntry, keyof HoldingKey>): void {
    const { userId, fundCode, portfolioId, units, cost, cashFlow } = this.holding;
    this.entries.push({ userId, fundCode, portfolioId, ...entry });
    this.change({
      units: toUnits(Big(units).plus(entry.units)),
      cost: toMoney(Big(cost).plus(entry.cost)),
      cashFlow: toMoney(Big(cashFlow).plus(entry.cashFlow)),
    });
  }
}
