import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';
import { columnsOf, type Sql, type Transaction } from '../../platform/database/sql';
import { groupBy } from '../../platform/group-by';

export interface Position {
  fundCode: string;
  securityCode: string;
  securityName: string;
  weight: Decimal;
  reportDate: BusinessDate | null;
}

export async function findPositions(sql: Sql, codes: string[]): Promise<Map<string, Position[]>> {
  const positions = await sql.rows<Position>(
    `SELECT fund_code, security_code, security_name, weight, report_date
     FROM top_holdings WHERE fund_code = ANY($1)`,
    [codes],
  );
  return groupBy(positions, (position) => position.fundCode);
}

/** Replaces the whole list of each fund that has a position here. */
export async function replacePositions(tx: Transaction, positions: Position[]): Promise<void> {
  await tx.run(
    'DELETE FROM top_holdings WHERE fund_code = ANY($1)',
    columnsOf(positions, ['fundCode']),
  );
  await tx.run(
    `INSERT INTO top_holdings (fund_code, security_code, security_name, weight, report_date)
     SELECT * FROM unnest($1::text[], $2::text[], $3::text[], $4::numeric[], $5::date[])`,
    columnsOf(positions, ['fundCode', 'securityCode', 'securityName', 'weight', 'reportDate']),
  );
}
