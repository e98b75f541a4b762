import type { BusinessDate } from '@hecang/domain/calendar/business-date';

export interface Span {
  code: string;
  first: BusinessDate;
  last: BusinessDate;
}

const monthOf = (date: BusinessDate): number => +date.slice(0, 4) * 12 + +date.slice(5, 7);
const bitOf = (date: BusinessDate): number => 1 << (+date.slice(8) - 1);

/** A set of (code, date) with a bit for each day, so that millions of rows take a few megabytes. */
export class DaySet {
  private readonly byCode = new Map<string, Span & { months: Map<number, number> }>();

  /** Answers whether the day is new to the set. */
  add(code: string, date: BusinessDate): boolean {
    let entry = this.byCode.get(code);
    if (!entry)
      this.byCode.set(code, (entry = { code, first: date, last: date, months: new Map() }));
    if (date < entry.first) entry.first = date;
    if (date > entry.last) entry.last = date;
    const month = monthOf(date);
    const before = entry.months.get(month) ?? 0;
    const after = before | bitOf(date);
    entry.months.set(month, after);
    return after !== before;
  }

  has(code: string, date: BusinessDate): boolean {
    return ((this.byCode.get(code)?.months.get(monthOf(date)) ?? 0) & bitOf(date)) !== 0;
  }

  /** Each code's first and last day. */
  spans(): Span[] {
    return [...this.byCode.values()];
  }
}
