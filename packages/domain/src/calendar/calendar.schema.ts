import { z } from 'zod';

export const dateSchema = z.iso.date('日期须写作 YYYY-MM-DD');

/** An ISO 8601 instant in a reply. */
export const instantSchema = z.string();

export const closureSchema = z.object({ date: dateSchema, name: z.string() });
export type Closure = z.infer<typeof closureSchema>;

export const calendarSchema = z.object({ closures: z.array(dateSchema) });
export type CalendarReply = z.infer<typeof calendarSchema>;
