import { addDays, dateOf, instantAt, timeOf, weekdayOf, type BusinessDate } from './business-date';

export const CUT_OFF = '15:00';

/** The instant from which an order of this trade date can no longer be cancelled. */
export const cutOffOf = (tradeDate: BusinessDate): Date => instantAt(tradeDate, CUT_OFF);

export class BeyondCalendarError extends Error {
  constructor(date: BusinessDate) {
    super(`${date.slice(0, 4)} 年的交易日历尚未公布，暂时无法办理`);
  }
}

/** A date past the published calendar shows as unknown, and the server refuses its order. */
export function unlessUnpublished<Value>(date: () => Value): Value | undefined {
  try {
    return date();
  } catch (error) {
    if (error instanceof BeyondCalendarError) return undefined;
    throw error;
  }
}

export class TradingCalendar {
  /** The exchange publishes whole years, so the table covers all of its last year. */
  readonly lastKnownDate: BusinessDate;
  private readonly closures: ReadonlySet<BusinessDate>;

  constructor(closures: readonly BusinessDate[]) {
    this.closures = new Set(closures);
    const latest = closures.reduce((a, b) => (a > b ? a : b), '0000');
    this.lastKnownDate = `${latest.slice(0, 4)}-12-31`;
  }

  isTradingDay(date: BusinessDate): boolean {
    if (date > this.lastKnownDate) throw new BeyondCalendarError(date);
    return weekdayOf(date) <= 5 && !this.closures.has(date);
  }

  /** T+n, or an earlier trading day when `count` is negative. */
  addTradingDays(date: BusinessDate, count: number): BusinessDate {
    let day = date;
    for (let left = Math.abs(count); left > 0;) {
      day = addDays(day, Math.sign(count));
      if (this.isTradingDay(day)) left -= 1;
    }
    return day;
  }

  onOrAfter(date: BusinessDate): BusinessDate {
    return this.isTradingDay(date) ? date : this.addTradingDays(date, 1);
  }

  onOrBefore(date: BusinessDate): BusinessDate {
    return this.isTradingDay(date) ? date : this.addTradingDays(date, -1);
  }

  /** The trade date of an order placed at this instant. */
  tradeDateAt(instant: Date | string): BusinessDate {
    const date = dateOf(instant);
    return timeOf(instant) < CUT_OFF ? this.onOrAfter(date) : this.addTradingDays(date, 1);
  }
}
