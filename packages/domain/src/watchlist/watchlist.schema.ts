import { z } from 'zod';
import { MAX_POSITION, MAX_WATCHED } from '../api/limits';
import { pageSchema } from '../api/page.schema';
import { instantSchema } from '../calendar/calendar.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';

const MAX_EDITS = 4 * MAX_WATCHED;

const watchEditSchema = z.object({
  fundCode: fundCodeSchema,
  position: z.int('位置须为整数').min(-MAX_POSITION).max(MAX_POSITION),
  updatedAt: z.iso.datetime({ offset: true, error: '时间须为带时区的 ISO 8601 格式' }).max(40),
  deleted: z.boolean().optional(),
});
/** The latest word on one fund. A removal stays as a tombstone. */
export type WatchEdit = z.infer<typeof watchEditSchema>;

export const watchEditsSchema = z.object({
  items: z.array(watchEditSchema).max(MAX_EDITS, `一次最多同步 ${MAX_EDITS} 项修改`),
});
export type WatchEdits = z.infer<typeof watchEditsSchema>;

const watchItemSchema = z
  .object({
    userId: z.string(),
    fundCode: z.string(),
    position: z.number(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'WatchItem' });

export const watchlistSchema = pageSchema(watchItemSchema)
  /** The newest stamp, removals included. A device stamps its next edit later than this. */
  .extend({ updatedAt: instantSchema.nullable() })
  .meta({ id: 'Watchlist' });
export type Watchlist = z.infer<typeof watchlistSchema>;
