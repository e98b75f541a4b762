import type { Page } from '@hecang/domain/api/page.schema';
import type { AuditEntry, AuditQuery } from '@hecang/domain/staff/audit.schema';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageById } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';

/** What the audit log says of one act, in the words that its readers see. No personal data. */
export interface AuditNote {
  /** 冻结账户 */
  action: string;
  /** 基金 110022 */
  subject?: string;
  /** The reason given, or what changed. */
  detail?: string;
  investorId?: string;
}

export async function insertAuditEntry(
  sql: Sql,
  by: { id: string; address?: string },
  { action, subject, detail, investorId }: AuditNote,
): Promise<void> {
  await sql.run(
    `INSERT INTO audit_entries (staff_id, address, action, subject, detail, investor_id)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [by.id, by.address, action, subject, detail, investorId],
  );
}

export async function listAuditEntries(
  sql: Sql,
  { cursor = ABOVE_ALL_IDS, staffId, investorId }: AuditQuery,
): Promise<Page<AuditEntry>> {
  // Each combination of filters is its own statement, planned on its own index.
  const rows = await sql.rows<AuditEntry>(
    `SELECT entry.id, staff.name AS staff_name, action, subject, detail, investor_id, address,
       recorded_at
     FROM audit_entries entry JOIN staff ON staff.id = staff_id
     WHERE entry.id < $1
       AND ${staffId ? 'staff_id = $2' : '$2::bigint IS NULL'}
       AND ${investorId ? 'investor_id = $3' : '$3::bigint IS NULL'}
     ORDER BY entry.id DESC LIMIT $4`,
    [cursor, staffId, investorId, PAGE_LIMIT],
  );
  return pageById(rows);
}
