import type { NavMove } from '@hecang/domain/market-import/import-report.schema';
import type { Transaction } from '../platform/database/sql';
import { listFlaggedDays, listJumps, setFlagged } from './nav-flag.queries';
import { DaySet } from './series/day-set';

/** Only NAVs that were just written are flagged, so one that staff accepted stays accepted. */
export async function flagJumps(tx: Transaction, written: DaySet): Promise<NavMove[]> {
  const jumps = await listJumps(tx, written.spans());
  const doubtful = jumps.filter(({ fundCode, date }) => written.has(fundCode, date));
  await setFlagged(tx, doubtful, true);
  return doubtful;
}

/** Lifts the flags that a late distribution or a corrected NAV has explained. */
export async function clearExplainedFlags(tx: Transaction, codes: string[]): Promise<void> {
  const flagged = await listFlaggedDays(tx, codes);
  if (flagged.length === 0) return;
  const spans = flagged.map(({ fundCode, date }) => ({ code: fundCode, first: date, last: date }));
  const doubtful = new DaySet();
  for (const { fundCode, date } of await listJumps(tx, spans)) doubtful.add(fundCode, date);
  const explained = flagged.filter(({ fundCode, date }) => !doubtful.has(fundCode, date));
  await setFlagged(tx, explained, false);
}
