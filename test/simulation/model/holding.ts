import { divide, least, most, ONE, times, total } from './numbers';
import { Stake } from './stake';

/** The oldest `units` of some lots, each part with its share of the cost, and what is left. */
function cut(lots, units) {
  const [oldest, left] = [[], []];
  let rest = units;
  for (const lot of lots) {
    const part = least(rest, lot.units);
    const cost = part && divide(lot.cost * part, lot.units);
    rest -= part;
    if (part > 0n) oldest.push({ ...lot, units: part, cost });
    if (part < lot.units) left.push({ ...lot, units: lot.units - part, cost: lot.cost - cost });
  }
  return { oldest, left };
}

const scaled = (lot, ratio) => ({ ...lot, units: most(times(lot.units, ratio), 1n) });

export class Holding {
  lots = [];
  /** The open orders that sell from it, oldest first. */
  sales = [];
  /** Money taken out and cash dividends, less money put in. */
  cashFlow = 0n;
  reinvests = false;
  everHeld = false;
  /** Units that late reverse splits found sold, and could not take from the rest. */
  oversold = 0n;
  private stake = new Stake();

  constructor(
    readonly fund,
    readonly portfolio,
    public receivedThrough,
  ) {}

  get units() {
    return total(this.lots, 'units');
  }

  get frozen() {
    return total(this.sales, 'units');
  }

  get isClosing() {
    return this.frozen === this.units;
  }

  /** At the latest NAV, with the distributions that it has dropped for and that are still due. */
  valueOn(today) {
    const navDay = this.fund.latestPricedDay(today);
    let [units, scale, dividends] = [this.units, ONE, 0n];
    for (const [exDay, { perUnit = 0n, ratio = ONE }] of this.fund.distributions) {
      if (exDay <= this.receivedThrough || exDay > navDay) continue;
      dividends += divide(units * perUnit, scale);
      [units, scale] = [units * ratio, scale * ONE];
    }
    return dividends + divide(units * this.fund.navOn(navDay), scale);
  }

  sellableOn(tradeDay) {
    const wait = this.fund.holdingDays ?? 1;
    const free = this.lots.filter((lot) => lot.confirmedOn + wait <= tradeDay);
    return most(total(free, 'units') - this.frozen, 0n);
  }

  /** What the next sale would bring. */
  estimate(units, nav, confirmedOn) {
    return this.proceedsOf(cut(cut(this.lots, this.frozen).left, units).oldest, nav, confirmedOn);
  }

  add(lot, countsFrom) {
    this.lots.push(lot);
    this.cashFlow -= lot.cost;
    this.stake.change(countsFrom, lot.units);
    this.everHeld = true;
  }

  sell(units, nav, confirmedOn, countsFrom) {
    const { oldest, left } = cut(this.lots, units);
    this.lots = left;
    this.stake.change(countsFrom, -units);
    return this.payOut(this.proceedsOf(oldest, nav, confirmedOn));
  }

  /** Answers with the cash to pay, as `distribute` does. */
  earn(day) {
    const income = this.stake.earn(day, this.fund.incomes.get(day));
    this.receivedThrough = day;
    if (this.isClosing) return this.payOut(income);
    this.lots[0].units += income;
    this.stake.change(day + 1, income);
    return 0n;
  }

  /** The dividend is reinvested if a NAV is given. */
  distribute(exDay, confirmedOn, nav) {
    const { perUnit = 0n, ratio } = this.fund.distributions.get(exDay);
    const entitled = this.stake.on(exDay);
    const grant = (units) => {
      if (units > 0n) this.add({ units, cost: 0n, tradeDay: exDay, confirmedOn }, exDay + 1);
    };
    const dividend = times(entitled, perUnit);
    const reinvested = nav ? divide(dividend * ONE, nav) : 0n;
    grant(reinvested);
    if (ratio) {
      const soldSince = entitled - this.split(exDay, ratio);
      const owed = times(soldSince, ratio) - soldSince;
      if (owed < 0n) this.takeBack(-owed, exDay + 1);
      else grant(owed);
    }
    this.receivedThrough = exDay;
    return reinvested > 0n ? 0n : this.payOut(dividend);
  }

  /** Scales the lots from before the ex-date, and the sales of them. Answers with their units. */
  private split(exDay, ratio) {
    const older = this.lots.filter((lot) => lot.tradeDay < exDay);
    const gainOf = (lots) =>
      lots.reduce((gain, lot) => gain + scaled(lot, ratio).units - lot.units, 0n);
    let [selling, gained] = [0n, 0n];
    for (const sale of this.sales) {
      selling += sale.units;
      const gain = gainOf(cut(older, selling).oldest);
      sale.units += gain - gained;
      gained = gain;
    }
    this.lots = this.lots.map((lot) => (lot.tradeDay < exDay ? scaled(lot, ratio) : lot));
    this.stake.change(exDay + 1, gainOf(older));
    return total(older, 'units');
  }

  private takeBack(units, countsFrom) {
    const taken = least(units, this.units - this.frozen);
    this.lots = cut(this.lots, taken).left;
    this.stake.change(countsFrom, -taken);
    this.oversold += units - taken;
  }

  private proceedsOf(lots, nav, confirmedOn) {
    const feeOf = (lot) =>
      divide(lot.units * nav * this.fund.redemptionRate(confirmedOn - lot.confirmedOn), ONE * ONE);
    return lots.reduce((rest, lot) => rest - feeOf(lot), times(total(lots, 'units'), nav));
  }

  private payOut(amount) {
    this.cashFlow += amount;
    return amount;
  }
}
