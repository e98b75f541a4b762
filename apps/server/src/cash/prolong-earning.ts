import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Transaction } from '../platform/database/sql';
import { findUnreadEntries, listAccrualsBehind, saveAccruals } from './accrual.queries';
import { applyEntry, type Pool, type Tranche } from './earning.rules';

/** By the reference of an order or a withdrawal: the first day on which its cash earns nothing. */
type Stops = ReadonlyMap<string, BusinessDate>;

function withStop(tranche: Tranche, stops: Stops): Tranche {
  const { left } = tranche;
  return left ? { ...tranche, left: { ...left, on: stops.get(left.for) ?? left.on } } : tranche;
}

/**
 * Lets spent cash earn for longer than its ledger entry says. An entry cannot change, so it is read
 * into the accrual first, and the day is moved there. The investors must be locked.
 */
export async function prolongEarning(
  tx: Transaction,
  userIds: readonly string[],
  stops: Stops,
): Promise<void> {
  const unread = await findUnreadEntries(tx, userIds);
  const accruals = (await listAccrualsBehind(tx, userIds, 'infinity')).map((accrual) => {
    const { earning, tranches } = (unread.get(accrual.userId) ?? []).reduce<Pool>(
      applyEntry,
      accrual,
    );
    return { ...accrual, earning, tranches: tranches.map((tranche) => withStop(tranche, stops)) };
  });
  await saveAccruals(tx, accruals);
}
