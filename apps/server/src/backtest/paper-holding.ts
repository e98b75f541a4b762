import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { accrueIncome } from '@hecang/domain/cash/income.rules';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import { feeAtRate } from '@hecang/domain/fund/subscription-fee.rules';
import { splitLot, unitsIn, type Lot } from '@hecang/domain/holding/lot.rules';
import type { Flow } from '@hecang/domain/insight/xirr.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import { unitsBought } from '@hecang/domain/order/purchase.rules';
import { valueOfUnits } from '@hecang/domain/order/sale.rules';
import Big from 'big.js';

export interface PaperTerms {
  feeRate: Decimal;
  reinvests: boolean;
  confirmDateOf: (tradeDate: BusinessDate) => BusinessDate;
}

/** A holding that never was, kept by the rules that price real ones. */
export class PaperHolding {
  lots: Lot[] = [];
  units = Big(0);
  invested = Big(0);
  fees = Big(0);
  dividends = Big(0);
  /** Money put in is negative. */
  readonly flows: Flow[] = [];
  private incomeCarry: Decimal = '0';

  constructor(private readonly terms: PaperTerms) {}

  /** Answers with the units bought. */
  buy(date: BusinessDate, amount: Decimal, nav: Decimal): Decimal {
    const fee = feeAtRate(amount, this.terms.feeRate);
    const units = unitsBought(amount, fee, nav);
    this.addLot(date, units, amount);
    this.invested = this.invested.plus(amount);
    this.fees = this.fees.plus(fee);
    this.flows.push({ date, amount: -Number(amount) });
    return units;
  }

  receive({ date, cashPerUnit, splitRatio }: Distribution, nav: Decimal): void {
    const dividend = valueOfUnits(this.units, cashPerUnit);
    if (!Big(splitRatio).eq(1)) {
      this.lots = this.lots.map((lot) => splitLot(lot, splitRatio));
      this.units = unitsIn(this.lots);
    }
    this.dividends = this.dividends.plus(dividend);
    if (this.terms.reinvests) this.addLot(date, unitsBought(dividend, '0', nav));
    else this.flows.push({ date, amount: Number(dividend) });
  }

  /** A money fund's day, whose income makes no lot. `idle` units have not begun to earn. */
  earn(incomePer10k: Decimal, idle: Decimal): void {
    const { income, carry } = accrueIncome(this.units.minus(idle), incomePer10k, this.incomeCarry);
    this.incomeCarry = carry;
    this.units = this.units.plus(income);
  }

  profitAt(nav: Decimal): Big {
    const paidOut = this.terms.reinvests ? 0 : this.dividends;
    return Big(valueOfUnits(this.units, nav)).plus(paidOut).minus(this.invested);
  }

  /** Its return at any NAV until it next changes. For drawing only, since it is in doubles. */
  roughReturns(): (nav: Decimal) => number {
    let [paidIn, paidOut] = [0, 0];
    for (const { amount } of this.flows) {
      if (amount < 0) paidIn -= amount;
      else paidOut += amount;
    }
    const units = this.units.toNumber();
    return (nav) => (units * Number(nav) + paidOut) / paidIn - 1;
  }

  private addLot(date: BusinessDate, units: Decimal, cost: Decimal = '0'): void {
    if (Big(units).eq(0)) return;
    this.lots.push({ confirmDate: this.terms.confirmDateOf(date), units, cost });
    this.units = this.units.plus(units);
  }
}
