import { dateSchema } from '@hecang/domain/calendar/calendar.schema';
import { fundCodeSchema } from '@hecang/domain/fund/fund-terms.schema';
import { newEstimateSchema, newIndexQuoteSchema } from '@hecang/domain/fund/quote.schema';
import { feedNewsSchema } from '@hecang/domain/news/news.schema';
import { typedDecimal } from '@hecang/domain/number/decimal.schema';
import { z } from 'zod';

const upTo = <Item>(max: number, item: z.ZodType<Item>): z.ZodType<Item[]> =>
  z.array(item).max(max, `每次最多推送 ${max} 条`).default([]);

const feedNavSchema = z.object({
  fundCode: fundCodeSchema,
  date: dateSchema,
  nav: typedDecimal('净值', 4),
  accumulatedNav: typedDecimal('累计净值', 4).optional(),
});

export const feedBatchSchema = z.strictObject({
  estimates: upTo(10_000, newEstimateSchema),
  navs: upTo(10_000, feedNavSchema),
  indexQuotes: upTo(1_000, newIndexQuoteSchema),
  news: upTo(500, feedNewsSchema),
});
export type FeedBatch = z.infer<typeof feedBatchSchema>;

/** How many of each kind were new or different. */
export const feedReceiptSchema = z.object({
  estimates: z.number(),
  navs: z.number(),
  indexQuotes: z.number(),
  news: z.number(),
});
export type FeedReceipt = z.infer<typeof feedReceiptSchema>;
