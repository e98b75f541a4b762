import { ALERT_KINDS, type Alert, type AlertSetting } from '@hecang/domain/alert/alert.schema';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { PublishedDay } from '../catalogue/history.queries';
import { columnsOf, type Sql, type Transaction } from '../platform/database/sql';
import type { StoredAlert } from './alert.rules';

export interface OwnFund {
  userId: string;
  fundCode: string;
}

export function listOwnAlerts(sql: Sql, userId: string): Promise<(Alert & { fundCode: string })[]> {
  return sql.rows(
    `SELECT fund_code, kind, threshold, fired_on FROM alerts
     WHERE user_id = $1 ORDER BY fund_code, array_position($2::text[], kind)`,
    [userId, ALERT_KINDS],
  );
}

/** Leaves a fund with only these alerts. Those that are `kept` remember their last crossing. */
export async function replaceAlerts(
  tx: Transaction,
  { userId, fundCode }: OwnFund,
  alerts: Record<'kept' | 'added', readonly AlertSetting[]>,
  navDate: BusinessDate,
): Promise<void> {
  await tx.run('DELETE FROM alerts WHERE user_id = $1 AND fund_code = $2 AND kind <> ALL($3)', [
    userId,
    fundCode,
    alerts.kept.map((alert) => alert.kind),
  ]);
  await tx.run(
    `INSERT INTO alerts (user_id, fund_code, checked_through, kind, threshold)
     SELECT $1, $2, $3, * FROM unnest($4::text[], $5::numeric[])`,
    [userId, fundCode, navDate, ...columnsOf(alerts.added, ['kind', 'threshold'])],
  );
}

export async function deleteOwnAlerts(tx: Transaction, userId: string): Promise<void> {
  await tx.run('DELETE FROM alerts WHERE user_id = $1', [userId]);
}

/** Alerts whose fund has a NAV, dated up to $1, that they have not seen. */
const UNCHECKED = `alerts CROSS JOIN LATERAL (
    SELECT FROM navs WHERE navs.fund_code = alerts.fund_code AND NOT flagged
      AND date > checked_through AND date <= $1 LIMIT 1
  ) AS unseen`;

export async function listOwnersOfUncheckedAlerts(sql: Sql, date: BusinessDate): Promise<string[]> {
  const rows = await sql.rows<{ userId: string }>(`SELECT DISTINCT user_id FROM ${UNCHECKED}`, [
    date,
  ]);
  return rows.map((row) => row.userId);
}

export function lockUncheckedAlerts(
  tx: Transaction,
  date: BusinessDate,
  userIds: readonly string[],
): Promise<StoredAlert[]> {
  return tx.rows(
    `SELECT alerts.*, name AS fund_name, type AS fund_type
     FROM ${UNCHECKED} JOIN funds ON code = fund_code
     WHERE user_id = ANY($2) ORDER BY id FOR UPDATE OF alerts`,
    [date, userIds],
  );
}

/** Each fund's NAVs, oldest first, from the earliest that one of these alerts saw last. */
export function listNavsSinceChecked(
  sql: Sql,
  alerts: readonly StoredAlert[],
  through: BusinessDate,
): Promise<(PublishedDay & { fundCode: string })[]> {
  return sql.rows(
    `SELECT fund_code, date, nav AS value, accumulated_nav, NULL AS stated_yield FROM navs JOIN (
       SELECT fund_code, min(checked) AS checked
       FROM unnest($1::text[], $2::date[]) AS alert (fund_code, checked) GROUP BY fund_code
     ) AS earliest USING (fund_code)
     WHERE date BETWEEN checked AND $3 AND NOT flagged ORDER BY date`,
    [...columnsOf(alerts, ['fundCode', 'checkedThrough']), through],
  );
}

export async function updateAlerts(tx: Transaction, alerts: readonly StoredAlert[]): Promise<void> {
  await tx.run(
    `UPDATE alerts SET threshold = new.threshold, checked_through = new.checked_through,
       was_met = new.was_met, fired_on = new.fired_on
     FROM unnest($1::bigint[], $2::numeric[], $3::date[], $4::boolean[], $5::date[])
       AS new (id, threshold, checked_through, was_met, fired_on)
     WHERE alerts.id = new.id`,
    columnsOf(alerts, ['id', 'threshold', 'checkedThrough', 'wasMet', 'firedOn']),
  );
}
