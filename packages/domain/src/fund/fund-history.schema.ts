import { z } from 'zod';
import { dateSchema } from '../calendar/calendar.schema';
import { decimalSchema, figureSchema } from '../number/decimal.schema';
import { fundDetailSchema } from './fund.schema';
import { indexNameSchema } from './quote.schema';

const distributionSchema = z.object({
  date: dateSchema,
  cashPerUnit: decimalSchema,
  splitRatio: decimalSchema,
});
export type Distribution = z.infer<typeof distributionSchema>;

/** A money fund's day has an income and a yield. Any other's has a change. */
export const fundDaySchema = z
  .object({
    date: dateSchema,
    nav: decimalSchema,
    accumulatedNav: figureSchema,
    dayChange: figureSchema,
    incomePer10k: figureSchema,
    sevenDayYield: figureSchema,
    distribution: distributionSchema.nullable(),
  })
  .meta({ id: 'FundDay' });
export type FundDay = z.infer<typeof fundDaySchema>;

export const fundChartSchema = z
  .object({
    index: indexNameSchema.nullable(),
    /** Oldest first. Both returns count from the first point. */
    points: z.array(
      fundDaySchema
        .pick({ date: true, nav: true, sevenDayYield: true, distribution: true })
        .extend({ totalReturn: decimalSchema, indexReturn: figureSchema }),
    ),
  })
  .meta({ id: 'FundChart' });
export type FundChart = z.infer<typeof fundChartSchema>;

export const fundComparisonSchema = z
  .object({
    funds: z.array(fundDetailSchema),
    /** Each fund's return since the first day that all of them have, in the order of `funds`. */
    points: z.array(z.object({ date: dateSchema, returns: z.array(figureSchema) })),
  })
  .meta({ id: 'FundComparison' });
export type FundComparison = z.infer<typeof fundComparisonSchema>;

const indexCloseSchema = z.object({ date: dateSchema, close: decimalSchema });
export type IndexClose = z.infer<typeof indexCloseSchema>;

export const indexChartSchema = z
  .object({ points: z.array(indexCloseSchema.extend({ totalReturn: figureSchema })) })
  .meta({ id: 'IndexChart' });
export type IndexChart = z.infer<typeof indexChartSchema>;
