import { addDays, addMonths, type BusinessDate } from '../calendar/business-date';

/** Both ends are included. */
export interface Span {
  from: BusinessDate;
  to: BusinessDate;
}

export const SPAN_UNITS = ['daily', 'monthly', 'yearly'] as const;
export type SpanUnit = (typeof SPAN_UNITS)[number];

/** The day, month or year that a date falls in. */
export function spanAround(date: BusinessDate, unit: SpanUnit): Span {
  if (unit === 'daily') return { from: date, to: date };
  const from = unit === 'monthly' ? `${date.slice(0, 7)}-01` : `${date.slice(0, 4)}-01-01`;
  return { from, to: addDays(addMonths(from, unit === 'monthly' ? 1 : 12), -1) };
}

/** The whole days, months or years that a span touches. */
export function spansOver({ from, to }: Span, unit: SpanUnit): Span[] {
  const spans: Span[] = [];
  for (let date = from; date <= to;) {
    const span = spanAround(date, unit);
    spans.push(span);
    date = addDays(span.to, 1);
  }
  return spans;
}

/** The part of `wanted` that lies within `bounds`. With none, it ends before it starts. */
export const clampSpan = ({ from, to }: Partial<Span>, bounds: Span): Span => ({
  from: from && from > bounds.from ? from : bounds.from,
  to: to && to < bounds.to ? to : bounds.to,
});

export const isEmptySpan = ({ from, to }: Span): boolean => from > to;
