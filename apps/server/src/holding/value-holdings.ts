import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { Holding } from '@hecang/domain/holding/holding.schema';
import { findFundTerms } from '../market/fund-terms.queries';
import type { Sql } from '../platform/database/sql';
import { orNotFound } from '../platform/http/refusal';
import { findDueDistributions } from './due-distribution.queries';
import type { StoredHolding } from './holding.rules';
import { valueHolding } from './valuation.rules';

/** Each holding at its fund's latest NAV. */
export async function valueHoldings(
  sql: Sql,
  holdings: readonly StoredHolding[],
  today: BusinessDate,
): Promise<(Holding & { terms: FundTerms })[]> {
  const codes = holdings.map((holding) => holding.fundCode);
  const [funds, dueTo] = await Promise.all([
    findFundTerms(sql, codes, today),
    findDueDistributions(sql, holdings, addDays(today, 1)),
  ]);
  return holdings.map((holding) => {
    const terms = orNotFound(funds.get(holding.fundCode), '基金');
    return { terms, ...valueHolding(holding, terms, dueTo(holding)) };
  });
}
