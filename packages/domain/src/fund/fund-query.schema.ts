import { z } from 'zod';
import { RISK_LEVELS } from '../account/risk.rules';
import { idSchema } from '../api/id.schema';
import { MAX_CODES } from '../api/limits';
import { optionalParam, searchSchema } from '../api/page.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { FUND_TYPES, fundCodeSchema } from './fund-terms.schema';
import { BEFORE_ANY_FUND, CHART_PERIODS, RETURN_PERIODS } from './period.rules';
import { indexCodeSchema } from './quote.schema';

export const MAX_COMPARED = 4;

/** A query parameter such as `R1,R2`. */
function commaList<Item extends string>(
  item: z.ZodType<Item, string>,
  max: number,
): z.ZodType<Item[], string> {
  const tooMany = `一次最多 ${max} 项`;
  return z
    .string()
    .max(MAX_CODES * 7, tooMany)
    .transform((text) => [...new Set(text.split(','))])
    .pipe(z.array(item).max(max, tooMany));
}

const flagSchema = z.enum(['true', 'false']).transform((flag) => flag === 'true');

export const fundQuerySchema = z.object({
  q: optionalParam(searchSchema),
  type: optionalParam(z.enum(FUND_TYPES)),
  risk: optionalParam(commaList(z.enum(RISK_LEVELS), RISK_LEVELS.length)),
  discounted: optionalParam(flagSchema),
  buyable: optionalParam(flagSchema),
  /** These funds, all on one page. */
  codes: optionalParam(commaList(fundCodeSchema, MAX_CODES)),
  manager: optionalParam(searchSchema),
  companyId: optionalParam(idSchema),
  trackedIndex: optionalParam(indexCodeSchema),
  period: optionalParam(z.enum(RETURN_PERIODS)),
  cursor: optionalParam(z.string().regex(/^\d{1,7}$/, '翻页参数不正确')),
});
export type FundQuery = z.infer<typeof fundQuerySchema>;

export const estimateQuerySchema = z.object({ codes: commaList(fundCodeSchema, MAX_CODES) });
export type EstimateQuery = z.infer<typeof estimateQuerySchema>;

export const historyQuerySchema = z.object({
  cursor: optionalParam(dateSchema.refine((date) => date >= BEFORE_ANY_FUND, '翻页参数不正确')),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const periodQuerySchema = z.object({ period: z.enum(CHART_PERIODS).default('year') });
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

export const chartQuerySchema = periodQuerySchema.extend({ index: optionalParam(indexCodeSchema) });
export type ChartQuery = z.infer<typeof chartQuerySchema>;

export const comparisonQuerySchema = periodQuerySchema.extend({
  codes: commaList(fundCodeSchema, MAX_COMPARED),
});
export type ComparisonQuery = z.infer<typeof comparisonQuerySchema>;
