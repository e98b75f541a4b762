import type { WatchEdit } from '@hecang/domain/watchlist/watchlist.schema';
import type { Catalogue } from '../catalogue/catalogue';

/** A fund that is hidden from the user is passed over just like one that does not exist. */
export async function visibleEdits(
  catalogue: Catalogue,
  userId: string,
  edits: readonly WatchEdit[],
): Promise<WatchEdit[]> {
  const codes = edits.map((edit) => edit.fundCode);
  const visible = new Set((await catalogue.find(userId, codes)).map((fund) => fund.code));
  return edits.filter((edit) => visible.has(edit.fundCode));
}
