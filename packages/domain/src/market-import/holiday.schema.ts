import { z } from 'zod';
import { daysBetween } from '../calendar/business-date';
import { closureSchema, dateSchema } from '../calendar/calendar.schema';

const MAX_HOLIDAY_DAYS = 31;
const MAX_NAME_LENGTH = 30;
const NO_DATE = '请选择日期';

export const holidaySchema = z.object({
  name: z
    .string('请填写名称')
    .trim()
    .min(1, '请填写名称')
    .max(MAX_NAME_LENGTH, `名称最多 ${MAX_NAME_LENGTH} 个字`),
  days: z
    .object({ first: z.iso.date(NO_DATE), last: z.iso.date(NO_DATE) }, NO_DATE)
    .refine(({ first, last }) => first <= last, '结束日期不能早于开始日期')
    .refine(
      ({ first, last }) => daysBetween(first, last) < MAX_HOLIDAY_DAYS,
      `一次最多 ${MAX_HOLIDAY_DAYS} 天`,
    ),
});
export type Holiday = z.infer<typeof holidaySchema>;

export const closureTableSchema = z.object({
  today: dateSchema,
  lastKnownDate: dateSchema,
  closures: z.array(closureSchema),
});
export type ClosureTable = z.infer<typeof closureTableSchema>;
