import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { FundTerms, Ladder } from '@hecang/domain/fund/fund-terms.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Sql, Transaction } from '../../platform/database/sql';

type Unknowable = 'standardFeeRate' | 'dailyCap' | 'holdingDays';

/** A fund as it is stored. */
export interface FundRecord
  extends
    Omit<FundTerms, Unknowable | 'redemptionLadder' | 'nav' | 'navDate'>,
    Partial<Pick<FundTerms, Unknowable>> {
  managers: string[];
  category?: string | null;
  company?: string | null;
  redemptionLadder?: Ladder | null;
  managementFeeRate?: Decimal | null;
  custodyFeeRate?: Decimal | null;
  salesServiceFeeRate?: Decimal | null;
  size?: Decimal | null;
  inceptionDate?: BusinessDate | null;
  trackedIndexCode?: string | null;
  /** It has NAVs, or income if it is a money fund, so investors may hold it. */
  isPriced?: boolean;
}

export async function findFundRecords(
  sql: Sql,
  codes: readonly string[],
): Promise<Map<string, FundRecord>> {
  const funds = await sql.rows<FundRecord>(
    `SELECT code, funds.name, type, category, companies.name AS company, managers, risk_level,
       standard_fee_rate, discount_excluded, currency, status, confirm_lag, min_amount, daily_cap,
       holding_days, redemption_ladder, management_fee_rate, custody_fee_rate,
       sales_service_fee_rate, size, inception_date, tracked_index_code,
       CASE type WHEN 'money' THEN (SELECT max(date) FROM money_yields WHERE fund_code = code)
         ELSE (SELECT max(date) FROM navs WHERE fund_code = code) END IS NOT NULL AS is_priced
     FROM funds LEFT JOIN companies ON companies.id = company_id
     WHERE code = ANY($1)`,
    [codes],
  );
  return new Map(funds.map((fund) => [fund.code, fund]));
}

export async function saveFundRecords(tx: Transaction, funds: FundRecord[]): Promise<void> {
  await tx.run(
    `INSERT INTO companies (name)
     SELECT name FROM unnest($1::text[]) AS name WHERE name IS NOT NULL
     EXCEPT SELECT name FROM companies ORDER BY name`,
    [funds.map((fund) => fund.company)],
  );
  await tx.run(
    `INSERT INTO funds (code, name, type, category, company_id, managers, risk_level,
       standard_fee_rate, discount_excluded, currency, status, confirm_lag, min_amount, daily_cap,
       holding_days, redemption_ladder, management_fee_rate, custody_fee_rate,
       sales_service_fee_rate, size, inception_date, tracked_index_code)
     SELECT code, given.name, type, category, companies.id, managers, "riskLevel",
       "standardFeeRate", "discountExcluded", currency, status, "confirmLag", "minAmount",
       "dailyCap", "holdingDays", "redemptionLadder", "managementFeeRate", "custodyFeeRate",
       "salesServiceFeeRate", size, "inceptionDate", "trackedIndexCode"
     FROM json_to_recordset($1) AS given (code text, name text, type text, category text,
       company text, managers text[], "riskLevel" text, "standardFeeRate" numeric,
       "discountExcluded" boolean, currency text, status text, "confirmLag" smallint,
       "minAmount" numeric, "dailyCap" numeric, "holdingDays" integer, "redemptionLadder" jsonb,
       "managementFeeRate" numeric, "custodyFeeRate" numeric, "salesServiceFeeRate" numeric,
       size numeric, "inceptionDate" date, "trackedIndexCode" text)
     LEFT JOIN companies ON companies.name = given.company
     ON CONFLICT (code) DO UPDATE SET name = excluded.name, type = excluded.type,
       category = excluded.category, company_id = excluded.company_id,
       managers = excluded.managers, risk_level = excluded.risk_level,
       standard_fee_rate = excluded.standard_fee_rate,
       discount_excluded = excluded.discount_excluded, currency = excluded.currency,
       status = excluded.status, confirm_lag = excluded.confirm_lag,
       min_amount = excluded.min_amount, daily_cap = excluded.daily_cap,
       holding_days = excluded.holding_days, redemption_ladder = excluded.redemption_ladder,
       management_fee_rate = excluded.management_fee_rate,
       custody_fee_rate = excluded.custody_fee_rate,
       sales_service_fee_rate = excluded.sales_service_fee_rate, size = excluded.size,
       inception_date = excluded.inception_date, tracked_index_code = excluded.tracked_index_code`,
    [JSON.stringify(funds)],
  );
}
