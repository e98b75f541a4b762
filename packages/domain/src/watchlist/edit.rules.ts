import { MAX_POSITION } from '../api/limits';
import { stamped, stampOf } from './merge.rules';
import type { WatchEdit } from './watchlist.schema';

/** Positions lie far apart, so that a move edits only the fund that moved. */
const GAP = 4096;

/** Later than every edit that the device has seen, even when its clock is behind. */
export function nextStamp(
  now: number,
  syncedUpTo: string | null,
  queued: readonly WatchEdit[],
): number {
  const seen = Math.max(syncedUpTo ? Date.parse(syncedUpTo) : 0, ...queued.map(stampOf));
  return Math.max(now, seen + 1);
}

function freePosition(above?: number, below?: number): number | null {
  const low = above ?? (below ?? GAP) - 2 * GAP;
  const high = below ?? low + 2 * GAP;
  const middle = Math.floor((low + high) / 2);
  return middle > low && Math.abs(middle) <= MAX_POSITION ? middle : null;
}

/** The edits that put a fund, new or already listed, at `index` of a list in its shown order. */
export function placing(
  list: readonly WatchEdit[],
  fundCode: string,
  index: number,
  stamp: number,
): WatchEdit[] {
  const others = list.filter((item) => item.fundCode !== fundCode);
  const position = freePosition(others[index - 1]?.position, others[index]?.position);
  if (position !== null) return [stamped({ fundCode, position }, stamp)];

  // The others only make room. Their stamps barely advance, so a removal elsewhere still wins.
  const spread = others.map((item, at) =>
    stamped(
      { fundCode: item.fundCode, position: (at < index ? at : at + 1) * GAP },
      stampOf(item) + 1,
    ),
  );
  return [...spread, stamped({ fundCode, position: index * GAP }, stamp)];
}

export const removal = (fundCode: string, stamp: number): WatchEdit =>
  stamped({ fundCode, position: 0, deleted: true }, stamp);
