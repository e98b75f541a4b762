import type { Difference } from '../ledger/ledger.rules';
import type { Sql } from '../platform/database/sql';

/** An accrual's unspent money is the cash of the entries that it has read, and so is its income. */
export function findAccrualDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `SELECT user_id, subject, stored, recomputed
     FROM cash_accruals accrual,
       LATERAL (
         SELECT coalesce(sum(amount) FILTER (WHERE kind = 'cashIncome'), 0.00) AS income,
           coalesce(sum(amount * ((to_account = 'cash')::int - (from_account = 'cash')::int))
             FILTER (WHERE id <= last_entry_id AND kind NOT LIKE 'subscription%'), 0.00) AS cash
         FROM ledger_entries WHERE user_id = accrual.user_id
       ) AS ledger,
       LATERAL (
         SELECT coalesce(sum((tranche ->> 'amount')::numeric), 0) AS waiting
         FROM jsonb_array_elements(tranches) AS tranche WHERE NOT tranche ? 'left'
       ) AS pool,
       LATERAL (
         VALUES ('cash income', total_income, income), ('earning cash', earning + waiting, cash)
       ) AS figure (subject, stored, recomputed)
     WHERE stored <> recomputed`,
  );
}

/** Every withdrawal and every paid top-up has its entry, and no such entry lacks one. */
export function findCashMoveDifferences(sql: Sql): Promise<Difference[]> {
  return sql.rows(
    `SELECT user_id, kind || ' ' || reference AS subject,
       coalesce(move.amount, 0.00) AS stored, coalesce(entry.amount, 0.00) AS recomputed
     FROM (
       SELECT user_id, kind, id::text AS reference, amount FROM cash_moves
       WHERE kind <> 'topUp' OR status = 'succeeded'
     ) AS move
     FULL JOIN (
       SELECT * FROM ledger_entries WHERE kind IN ('topUp', 'instantWithdrawal', 'normalWithdrawal')
     ) AS entry USING (user_id, kind, reference)
     WHERE move.amount IS DISTINCT FROM entry.amount`,
  );
}
