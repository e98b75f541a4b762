import type { FileKind } from '@hecang/domain/market-import/import-report.schema';
import { Column } from './column';
import { fieldOf, type Field } from './column-names';
import { FileFault, quoted } from './file-fault';
import type { Line } from './lines';

export interface Header {
  kind: FileKind;
  sheet?: string;
  titles: string[];
  columns: Partial<Record<Field, Column>>;
}

/** A file is of the first kind for which it has a column from every group. */
const SIGNS: [FileKind, ...Field[][]][] = [
  ['topHoldings', ['securityCode'], ['securityName'], ['weight']],
  ['moneyYields', ['date'], ['incomePer10k']],
  ['navs', ['date'], ['nav']],
  ['indexCloses', ['date'], ['close']],
  ['distributions', ['date'], ['cashPerUnit', 'cashPerTenUnits', 'splitRatio', 'distributionText']],
];

const FIGURES = SIGNS.flatMap(([, ...groups]) => groups.flat()).filter((field) => field !== 'date');

function kindOf(columns: Header['columns']): FileKind | undefined {
  const has = (group: Field[]): boolean => group.some((field) => columns[field]);
  const signed = SIGNS.find(([, ...groups]) => groups.every(has));
  if (signed) return signed[0];
  // A price list with a column that we did not recognise must not pass for one of these two.
  if (has(FIGURES) && !has(['type'])) return undefined;
  if (columns.code) return !columns.date && Object.keys(columns).length > 1 ? 'funds' : undefined;
  const named = columns.holiday ?? columns.name;
  return columns.date && named && !/基金|指数|fund|index/i.test(named.title)
    ? 'closures'
    : undefined;
}

function findColumns(titles: string[]): Header['columns'] {
  const columns: Header['columns'] = {};
  const known = titles.flatMap((title, index) => {
    const found = fieldOf(title);
    return found ? [{ ...found, column: new Column(index, title) }] : [];
  });
  for (const { field, column } of known.sort((a, b) => a.rank - b.rank)) columns[field] ??= column;
  // Vendors use `symbol` for the code, or for the name when the code has a column of its own.
  const { symbol, ...rest } = columns;
  return symbol ? { [rest.code ? 'name' : 'code']: symbol, ...rest } : rest;
}

/** Undefined for a line that is not a header, such as a title above it. */
export function readHeader({ cells, number }: Line, sheet?: string): Header | undefined {
  const titles = cells.map((cell) => cell.trim());
  const columns = findColumns(titles);
  const kind = kindOf(columns);
  if (!kind) return undefined;
  const twice = Object.values(columns).find(({ title, index }) =>
    titles.includes(title, index + 1),
  );
  if (twice) throw new FileFault(`有两列都叫${quoted(twice.title)}，请删去一列`, `第 ${number} 行`);
  return { kind, sheet, titles, columns };
}

export function ignoredTitles({ titles, columns }: Header): string[] {
  const used = Object.values(columns).filter((column) => column.wasRead);
  return titles.filter((title, at) => title !== '' && !used.some(({ index }) => index === at));
}
