import { z } from 'zod';
import { idSchema } from '../api/id.schema';
import { optionalParam, pageQuerySchema, searchSchema } from '../api/page.schema';
import { requiredText } from '../api/text.schema';
import { instantSchema } from '../calendar/calendar.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';
import { fundSchema } from '../fund/fund.schema';
import { NEWS_CATEGORIES } from './news.rules';

const MAX_LINKED_FUNDS = 20;

const categorySchema = z.enum(NEWS_CATEGORIES, '请选择栏目');

const headlineFields = {
  id: z.string(),
  category: categorySchema,
  title: z.string(),
  source: z.string(),
  summary: z.string(),
  fundCodes: z.array(z.string()),
  publishedAt: instantSchema,
};

export const newsItemSchema = z.object(headlineFields).meta({ id: 'NewsItem' });
export type NewsItem = z.infer<typeof newsItemSchema>;

/** `body` is sanitised HTML. */
export const articleSchema = z
  .object({ ...headlineFields, body: z.string(), funds: z.array(fundSchema) })
  .meta({ id: 'Article' });
export type Article = z.infer<typeof articleSchema>;

export const staffNewsItemSchema = z
  .object({ ...headlineFields, body: z.string(), withdrawn: z.boolean() })
  .meta({ id: 'StaffNewsItem' });
export type StaffNewsItem = z.infer<typeof staffNewsItemSchema>;

export const newsQuerySchema = pageQuerySchema.extend({
  category: optionalParam(categorySchema),
  fundCode: optionalParam(fundCodeSchema),
  q: optionalParam(searchSchema),
});
export type NewsQuery = z.infer<typeof newsQuerySchema>;

/** `after` is the top item on the reader's screen. */
export const newItemsQuerySchema = z.object({
  category: optionalParam(categorySchema),
  after: optionalParam(idSchema),
});
export type NewItemsQuery = z.infer<typeof newItemsQuerySchema>;

export const newItemsSchema = z.object({ count: z.number() });
export type NewItems = z.infer<typeof newItemsSchema>;

/** `body` is HTML, or plain text with one paragraph a line. */
export const newsDraftSchema = z.object({
  category: categorySchema,
  title: requiredText('标题', 120),
  source: requiredText('来源', 40),
  body: requiredText('正文', 50_000),
  fundCodes: z
    .array(fundCodeSchema)
    .max(MAX_LINKED_FUNDS, `最多关联 ${MAX_LINKED_FUNDS} 只基金`)
    .default([]),
});
export type NewsDraft = z.infer<typeof newsDraftSchema>;

export const feedNewsSchema = newsDraftSchema.extend({
  externalId: requiredText('资讯编号', 100),
  publishedAt: z.iso.datetime({ offset: true, error: '发布时间须为带时区的 ISO 8601 时间' }),
});
export type FeedNews = z.infer<typeof feedNewsSchema>;
