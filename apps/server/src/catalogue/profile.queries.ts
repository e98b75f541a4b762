import type { FundDetail } from '@hecang/domain/fund/fund.schema';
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
  | 'topHoldings'
>;

export function readProfile(sql: Sql, code: string): Promise<Profile> {
  return sql.one(
    `SELECT management_fee_rate, custody_fee_rate, sales_service_fee_rate, size, inception_date,
       max_drawdown, volatility,
       (SELECT json_build_object('code', indices.code, 'name', indices.name) FROM indices
        WHERE indices.code = tracked_index_code) AS tracked_index,
       to_json(ARRAY(
         SELECT json_build_object('securityCode', security_code, 'securityName', security_name,
           'weight', weight::text, 'reportDate', report_date)
         FROM top_holdings WHERE top_holdings.fund_code = $1
         ORDER BY weight DESC, security_code LIMIT 10
       )) AS top_holdings
     FROM funds LEFT JOIN fund_figures ON fund_code = code WHERE code = $1`,
    [code],
  );
}
