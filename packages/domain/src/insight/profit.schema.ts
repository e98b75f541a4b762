import { z } from 'zod';
import { optionalParam, pageSchema } from '../api/page.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';
import { CHART_PERIODS } from '../fund/period.rules';
import { decimalSchema } from '../number/decimal.schema';
import { SPAN_UNITS, type Span } from './span.rules';

export const inOrder = z.refine<Partial<Span>>(({ from, to }) => !from || !to || from <= to, {
  error: '结束日期不能早于开始日期',
  path: ['to'],
});

/** Both ends are included. Without them it runs from the investor's first day to today. */
export const spanQuerySchema = z
  .object({ from: optionalParam(dateSchema), to: optionalParam(dateSchema) })
  .check(inOrder);
export type SpanQuery = z.infer<typeof spanQuerySchema>;

export const spanUnitSchema = z.enum(SPAN_UNITS);

export const profitsQuerySchema = spanQuerySchema.safeExtend({
  fundCode: optionalParam(fundCodeSchema),
});
export type ProfitsQuery = z.infer<typeof profitsQuerySchema>;

/** A month or a year is dated by its first day. */
const datedProfitSchema = z
  .object({ date: dateSchema, profit: decimalSchema })
  .meta({ id: 'DatedProfit' });

export const profitsSchema = pageSchema(datedProfitSchema).extend({
  total: decimalSchema,
  /** The day on which the investor first put money in, before which there is nothing to list. */
  firstDate: dateSchema,
});
export type Profits = z.infer<typeof profitsSchema>;

export const profitSourceSchema = z
  .object({
    kind: z.enum(['fund', 'cash', 'deposits']),
    fundCode: z.string().nullable(),
    fundName: z.string().nullable(),
    portfolioId: z.string().nullable(),
    profit: decimalSchema,
  })
  .meta({ id: 'ProfitSource' });
export type ProfitSource = z.infer<typeof profitSourceSchema>;

export const periodQuerySchema = z.object({ period: optionalParam(z.enum(CHART_PERIODS)) });
export type PeriodQuery = z.infer<typeof periodQuerySchema>;

export const assetPointSchema = z
  .object({
    date: dateSchema,
    assets: decimalSchema,
    /** All that came from bank cards, less all that went back to them. */
    invested: decimalSchema,
  })
  .meta({ id: 'AssetPoint' });
export type AssetPoint = z.infer<typeof assetPointSchema>;
