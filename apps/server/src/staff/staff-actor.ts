import type { Database } from '../platform/database/database';
import type { Sql, Transaction } from '../platform/database/sql';
import { insertAuditEntry, type AuditNote } from './audit.queries';
import type { StaffSession } from './staff-session.queries';

/** The member of staff behind one request, and their pen for the audit log. */
export class StaffActor {
  readonly id: string;
  hasRecorded = false;

  constructor(
    private readonly db: Database,
    readonly session: StaffSession,
    readonly address: string,
  ) {
    this.id = session.id;
  }

  /** Makes a change, or reads personal data, in one transaction with its audit entry. */
  audited<Result>(
    note: AuditNote | ((result: Result) => AuditNote),
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return this.db.transaction(async (tx) => {
      const result = await work(tx);
      await this.record(tx, typeof note === 'function' ? note(result) : note);
      return result;
    });
  }

  /** For a use case that opens its own transaction. */
  async record(sql: Sql, note: AuditNote): Promise<void> {
    await insertAuditEntry(sql, this, note);
    this.hasRecorded = true;
  }
}
