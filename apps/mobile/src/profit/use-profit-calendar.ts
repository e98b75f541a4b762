import { getListProfitsQueryKey, listProfits } from '@hecang/api-client/profit';
import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Profits } from '@hecang/domain/insight/profit.schema';
import { spanAround, type Span, type SpanUnit } from '@hecang/domain/insight/span.rules';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useMoneyQuery } from '../core/api/use-money-query';
import { useToday } from '../core/time/business-time';
import { periodName } from './profit-words';

/** A page shows the days of a month, the months of a year, or all years. */
export const PAGE_UNITS = { daily: 'monthly', monthly: 'yearly', yearly: null } as const;

export interface Period {
  name: string;
  span: Partial<Span>;
}

export interface CalendarState {
  unit: SpanUnit;
  page: Period;
  /** The chosen cell, or else the whole page. */
  opened: Period;
  /** The first day of the chosen cell. */
  chosen: BusinessDate | null;
  profits: UseQueryResult<Profits>;
  showUnit: (unit: SpanUnit) => void;
  toggle: (date: BusinessDate) => void;
  turn: Partial<Record<'previous' | 'next', () => void>>;
}

const periodAround = (date: BusinessDate, unit: SpanUnit | null): Period => ({
  name: periodName(date, unit),
  span: unit ? spanAround(date, unit) : {},
});

export function useProfitCalendar(startAt: BusinessDate, fundCode?: string): CalendarState {
  const today = useToday();
  const [unit, showUnit] = useState<SpanUnit>('daily');
  const [{ date, isChosen }, setFocus] = useState({ date: startAt, isChosen: true });
  const page = periodAround(date, PAGE_UNITS[unit]);
  const query = { ...page.span, fundCode };
  const profits = useMoneyQuery(getListProfitsQueryKey(unit, query), () =>
    listProfits(unit, query),
  );

  const { from, to } = page.span;
  const firstDate = profits.data?.firstDate ?? today;
  const chosen = isChosen ? spanAround(date, unit).from : null;
  const turnTo = (day: BusinessDate) => (): void => setFocus({ date: day, isChosen: false });
  return {
    unit,
    page,
    opened: isChosen ? periodAround(date, unit) : page,
    chosen,
    profits,
    showUnit,
    toggle: (cell) => setFocus({ date: cell, isChosen: cell !== chosen }),
    turn: {
      previous: from && from > firstDate ? turnTo(addDays(from, -1)) : undefined,
      next: to && to < today ? turnTo(addDays(to, 1)) : undefined,
    },
  };
}
