import type { Decimal } from '@hecang/domain/number/decimal';

/** A string is always written as text, whatever it looks like. */
export type Cell = string | { figure: Decimal } | null;

export interface Table {
  title: string;
  /** Each column's title, with its width in digits. */
  columns: Record<string, number>;
  rows: Cell[][];
}

export const figure = (value: Decimal | null): Cell => (value === null ? null : { figure: value });
