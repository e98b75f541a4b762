import { divide, ONE, yuan } from './numbers';
import { plus } from './time';

// Each step is the first day held that it applies to, and its rate.
// prettier-ignore
const LONG_LADDER = [[0, 150n], [7, 100n], [30, 50n], [180, 0n]];
// prettier-ignore
const SHORT_LADDER = [[0, 150n], [7, 0n]];
const LADDERS = { bond: SHORT_LADDER, index: SHORT_LADDER, money: [[0, 0n]] };

/** A fund's terms, and its figures by day as far as they are published. */
export class Fund {
  status = 'open';
  lag = 1;
  minimum = yuan(10);
  navs = new Map();
  incomes = new Map();
  distributions = new Map();

  constructor(terms) {
    Object.assign(this, terms);
  }

  navOn(day) {
    return this.type === 'money' ? ONE : this.navs.get(day);
  }

  latestPricedDay(day) {
    const figures = this.type === 'money' ? this.incomes : this.navs;
    return figures.has(day) ? day : this.latestPricedDay(day - 1);
  }

  latestNav(day) {
    return this.navOn(this.latestPricedDay(day));
  }

  isBuyable(today) {
    return this.status === 'open' && this.latestPricedDay(today) >= plus(today, -10);
  }

  /** The subscription fee at today's rate, for an amount that may only be known later. */
  lockFee() {
    const { feeRate, undiscounted } = this;
    return (amount) => divide(amount * feeRate, undiscounted ? ONE : ONE * 10n);
  }

  redemptionRate(daysHeld) {
    return (LADDERS[this.type] ?? LONG_LADDER).findLast(([from]) => from <= daysHeld)[1];
  }
}
