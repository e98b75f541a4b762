import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { PortfolioDetail, PortfolioTerms } from '@hecang/domain/portfolio/portfolio.schema';
import { findFundTerms } from '../market/fund-terms.queries';
import type { Sql } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';

type Composed = Pick<PortfolioTerms, 'components'>;
export type WeightedFund = PortfolioDetail['funds'][number];

/** Reads the funds of any number of portfolios at once. */
export async function loadWeightedFunds(
  sql: Sql,
  portfolios: readonly Composed[],
  today: BusinessDate,
): Promise<(portfolio: Composed) => WeightedFund[]> {
  const codes = portfolios.flatMap(({ components }) => components.map((each) => each.fundCode));
  const funds = await findFundTerms(sql, [...new Set(codes)], today);
  return ({ components }) =>
    components.map(({ fundCode, weight }) => {
      const fund = funds.get(fundCode);
      if (!fund) throw new Refusal('UNKNOWN_FUND', `没有代码为 ${fundCode} 的基金`);
      return { ...fund, weight };
    });
}
