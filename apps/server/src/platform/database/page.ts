import { PAGE_SIZE, type Page } from '@hecang/domain/api/page.schema';

/** A page's query asks for one row more than it shows, to learn whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** The cursor of a first page. With it `id < $1` needs no OR, which would defeat the index. */
export const ABOVE_ALL_IDS = '9223372036854775807';

export function pageOf<Row>(rows: Row[], cursorOf: (last: Row) => string): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > PAGE_SIZE ? cursorOf(last) : null };
}

export const pageById = <Row extends { id: string }>(rows: Row[]): Page<Row> =>
  pageOf(rows, (last) => last.id);

/** For a list that is short by nature. */
export const wholePage = <Row>(items: Row[]): Page<Row> => ({ items, nextCursor: null });
