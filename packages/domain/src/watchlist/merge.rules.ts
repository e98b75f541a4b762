import { MAX_WATCHED } from '../api/limits';
import type { WatchEdit } from './watchlist.schema';

export const stampOf = (edit: Pick<WatchEdit, 'updatedAt'>): number => Date.parse(edit.updatedAt);

export const stamped = (edit: Omit<WatchEdit, 'updatedAt'>, stamp: number): WatchEdit => ({
  ...edit,
  updatedAt: new Date(stamp).toISOString(),
});

/** Ties are decided too, so that the order in which edits arrive never matters. */
function beats(edit: WatchEdit, other: WatchEdit): boolean {
  if (stampOf(edit) !== stampOf(other)) return stampOf(edit) > stampOf(other);
  if (Boolean(edit.deleted) !== Boolean(other.deleted)) return Boolean(edit.deleted);
  return edit.position < other.position;
}

/** For each fund, the last edit wins. A fund that `incoming` does not name is left alone. */
export function mergeEdits(
  known: readonly WatchEdit[],
  incoming: readonly WatchEdit[],
): WatchEdit[] {
  const winners = new Map<string, WatchEdit>();
  for (const edit of [...known, ...incoming]) {
    const rival = winners.get(edit.fundCode);
    if (!rival || beats(edit, rival)) winners.set(edit.fundCode, edit);
  }
  return [...winners.values()];
}

/** Otherwise a device whose clock runs ahead would overrule edits that are yet to be made. */
export const clampStamps = (edits: readonly WatchEdit[], now: number): WatchEdit[] =>
  edits.map((edit) => stamped(edit, Math.min(Math.max(stampOf(edit), 0), now)));

/** The list as it is shown: in order, and without its tombstones. */
export const watchedIn = (edits: readonly WatchEdit[]): WatchEdit[] =>
  edits
    .filter((edit) => !edit.deleted)
    .sort((a, b) => a.position - b.position || Number(a.fundCode) - Number(b.fundCode));

export const lengthFault = (length: number): string | null =>
  length > MAX_WATCHED ? `自选最多 ${MAX_WATCHED} 只，请先删除一些` : null;
