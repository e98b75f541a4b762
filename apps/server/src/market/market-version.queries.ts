import type { Sql, Transaction } from '../platform/database/sql';

export async function readMarketVersion(sql: Sql): Promise<number> {
  return (await sql.one<{ version: number }>('SELECT version FROM market_version')).version;
}

/** Every transaction that changes funds, NAVs, distributions or yields ends with this. */
export async function raiseMarketVersion(tx: Transaction): Promise<void> {
  await tx.run('UPDATE market_version SET version = version + 1');
}
