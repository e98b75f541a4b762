import type { Sql, Transaction } from '../../platform/database/sql';

export interface IndexRecord {
  code: string;
  name: string;
  region: 'domestic' | 'overseas';
}

export async function findIndexRecords(sql: Sql): Promise<Map<string, IndexRecord>> {
  const indices = await sql.rows<IndexRecord>('SELECT code, name, region FROM indices');
  return new Map(indices.map((index) => [index.code, index]));
}

export async function saveIndexRecord(tx: Transaction, index: IndexRecord): Promise<void> {
  await tx.run(
    `INSERT INTO indices (code, name, region) VALUES ($1, $2, $3)
     ON CONFLICT (code) DO UPDATE SET name = excluded.name, region = excluded.region`,
    [index.code, index.name, index.region],
  );
}
