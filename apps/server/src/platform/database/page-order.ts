import { ABOVE_ALL_IDS, PAGE_LIMIT } from './page';

interface PageOrder {
  /** The last condition of a page's query, with its order and limit. */
  onward: string;
  firstCursor: string;
}

/** For a list that is read from either end. `cursor` names a parameter, such as `$2`. */
export function pageOrder(column: string, cursor: string, oldestFirst: boolean): PageOrder {
  const [past, direction] = oldestFirst ? ['>', 'ASC'] : ['<', 'DESC'];
  return {
    onward: `${column} ${past} ${cursor} ORDER BY ${column} ${direction} LIMIT ${PAGE_LIMIT}`,
    firstCursor: oldestFirst ? '0' : ABOVE_ALL_IDS,
  };
}
