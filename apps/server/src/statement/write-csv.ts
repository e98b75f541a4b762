import Papa from 'papaparse';
import type { Cell, Table } from './table';

/** Without it, Excel reads the file in the system's own encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

/** What a spreadsheet would take for a formula. A negative figure is none. */
const FORMULA = /^(?!-\d+\.\d+$)[=+\-@\t\r\n＝＋－＠]/;

const textOf = (cell: Cell): string => (typeof cell === 'string' ? cell : (cell?.figure ?? ''));

/** The tables follow one another, each under its title. */
export function writeCsv(tables: readonly Table[]): Buffer {
  const lines = tables.flatMap(({ title, columns, rows }) => [
    [title],
    Object.keys(columns),
    ...rows.map((row) => row.map(textOf)),
    [],
  ]);
  return Buffer.from(BYTE_ORDER_MARK + Papa.unparse(lines, { escapeFormulae: FORMULA }));
}
