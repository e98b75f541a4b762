import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_TURN = 250;

/** A `map` over thousands of items, which lets other requests be answered on its way. */
export async function mapInTurns<Item, Result>(
  items: readonly Item[],
  resultOf: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(resultOf(item, results.length)) % ITEMS_PER_TURN === 0) await setImmediate();
  }
  return results;
}
