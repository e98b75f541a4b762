import type { Fund } from '@hecang/domain/fund/fund.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';

const FIGURES = {
  dayChange: (fund) => fund.dayChange,
  estimate: (fund) => fund.estimateChange,
  year: (fund) => fund.returns.year,
} satisfies Record<string, (fund: Fund) => Decimal | null>;

export type Column = keyof typeof FIGURES;

/** Null is the investor's own order. */
export type Sort = { column: Column; direction: 'down' | 'up' } | null;

/** Each press of a column's title goes on: highest first, lowest first, unsorted. */
export function nextSort(sort: Sort, column: Column): Sort {
  if (sort?.column !== column) return { column, direction: 'down' };
  return sort.direction === 'down' ? { column, direction: 'up' } : null;
}

/** A fund without the figure comes last either way. */
export function sorted(funds: readonly Fund[], sort: Sort): readonly Fund[] {
  if (!sort) return funds;
  const figureOf = FIGURES[sort.column];
  return [...funds].sort((first, second) => {
    const [a, b] = [figureOf(first), figureOf(second)];
    if (a === null || b === null) return Number(a === null) - Number(b === null);
    return sort.direction === 'up' ? Big(a).cmp(b) : Big(b).cmp(a);
  });
}
