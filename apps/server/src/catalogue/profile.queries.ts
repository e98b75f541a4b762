import type { FundDetail, TopHolding } from '@hecang/domain/fund/fund.schema';
import type { Sql } from '../platform/database/sql';

type Profile = Pick<
  FundDetail,
  | 'managementFeeRate'
  | 'custodyFeeRate'
  | 'salesServiceFeeRate'
  | 'size'
  | 'inceptionDate'
  | 'maxDrawdown'
  | 'volatility'
  | 'trackedIndex'
>;

export function readProfile(sql: Sql, code: string): Promise<Profile> {
  return sql.one(
    `SELECT management_fee_rate, custody_fee_rate, sales_service_fee_rate, size, inception_date,
       max_drawdown, volatility,
       (SELECT json_build_object('code', indices.code, 'name', indices.name) FROM indices
        WHERE indices.code = tracked_index_code) AS tracked_index
     FROM funds LEFT JOIN fund_figures ON fund_code = code WHERE code = $1`,
    [code],
  );
}

export function listTopHoldings(sql: Sql, code: string): Promise<TopHolding[]> {
  return sql.rows(
    `SELECT security_code, security_name, weight, report_date FROM top_holdings
     WHERE fund_code = $1 ORDER BY weight DESC, security_code LIMIT 10`,
    [code],
  );
}
