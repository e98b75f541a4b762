import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Distribution } from '@hecang/domain/fund/fund-history.schema';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import Big from 'big.js';
import { listDistributions } from '../catalogue/history.queries';
import { findFundTerms } from '../market/fund-terms.queries';
import type { Sql } from '../platform/database/sql';
import { orNotFound } from '../platform/http/refusal';
import type { StoredPlan } from './stored-plan';

export interface PlanFund extends FundTerms {
  /** Those that its NAV already reflects, oldest first. */
  splits: Distribution[];
}

/** Gives each plan's fund as it stood on a date. */
export async function findPlanFunds(
  sql: Sql,
  plans: readonly StoredPlan[],
  date: BusinessDate,
): Promise<(plan: StoredPlan) => PlanFund> {
  const codes = [...new Set(plans.map((plan) => plan.fundCode))];
  const funds = await findFundTerms(sql, codes, date);
  const distributions = await listDistributions(sql, codes);
  const splits = distributions.filter(({ splitRatio }) => !Big(splitRatio).eq(1));
  return ({ fundCode }) => {
    const fund = orNotFound(funds.get(fundCode), '基金');
    const own = splits.filter((split) => split.fundCode === fundCode);
    return { ...fund, splits: own.filter((split) => fund.navDate && split.date <= fund.navDate) };
  };
}
