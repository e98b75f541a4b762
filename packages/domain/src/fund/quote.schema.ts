import { z } from 'zod';
import { dateSchema, instantSchema } from '../calendar/calendar.schema';
import { decimalSchema, typedDecimal } from '../number/decimal.schema';
import { fundCodeSchema } from './fund-terms.schema';

export const INDEX_REGIONS = ['domestic', 'overseas'] as const;

export const indexCodeSchema = z.string().regex(/^[\w.^-]{1,16}$/, '指数代码格式不正确');

const quotedAtSchema = z.iso.datetime({ offset: true, error: '时间须为带时区的 ISO 8601 格式' });

export const newEstimateSchema = z.object({
  fundCode: fundCodeSchema,
  estimate: typedDecimal('估值', 4).refine((value) => Number(value) < 1e8, '估值须小于 1 亿'),
  estimateAt: quotedAtSchema,
});
export type NewEstimate = z.infer<typeof newEstimateSchema>;

export const newIndexQuoteSchema = z.object({
  indexCode: indexCodeSchema,
  quote: typedDecimal('点位', 2),
  quoteAt: quotedAtSchema,
});
export type NewIndexQuote = z.infer<typeof newIndexQuoteSchema>;

/** All three are null outside trading hours. */
export const estimateFieldsSchema = z.object({
  estimate: decimalSchema.nullable(),
  estimateAt: instantSchema.nullable(),
  /** Against the previous trading day's NAV, and unknown without it. */
  estimateChange: decimalSchema.nullable(),
});
export type EstimateFields = z.infer<typeof estimateFieldsSchema>;

export const estimateSchema = estimateFieldsSchema
  .extend({ code: z.string() })
  .meta({ id: 'Estimate' });
export type Estimate = z.infer<typeof estimateSchema>;

export const indexNameSchema = z.object({ code: z.string(), name: z.string() });
export type IndexName = z.infer<typeof indexNameSchema>;

export const indexQuoteSchema = indexNameSchema
  .extend({
    region: z.enum(INDEX_REGIONS),
    level: decimalSchema.nullable(),
    pointChange: decimalSchema.nullable(),
    change: decimalSchema.nullable(),
    date: dateSchema.nullable(),
    /** Null when the level is a close. */
    quoteAt: instantSchema.nullable(),
  })
  .meta({ id: 'IndexQuote' });
export type IndexQuote = z.infer<typeof indexQuoteSchema>;
