import { RISK_LEVELS } from '@hecang/domain/account/risk.rules';
import { FUND_TYPES } from '@hecang/domain/fund/fund-terms.schema';
import { RETURN_PERIODS } from '@hecang/domain/fund/period.rules';
import { z } from 'zod';

// A URL can hold anything, and a value that means nothing filters nothing.
const filtersSchema = z.object({
  type: z.enum(FUND_TYPES).optional().catch(undefined),
  risk: z.enum(RISK_LEVELS).optional().catch(undefined),
  discounted: z.literal('true').optional().catch(undefined),
  period: z.enum(RETURN_PERIODS).optional().catch(undefined),
});

export type FundFilters = z.infer<typeof filtersSchema>;
export type FilterParams = Partial<Record<keyof FundFilters, string>>;

export const NO_FILTERS = { type: undefined, risk: undefined, discounted: undefined };

export const filtersIn = (params: FilterParams): FundFilters => filtersSchema.parse(params);
