import { z } from 'zod';
import { optionalParam, pageQuerySchema } from '../api/page.schema';
import { instantSchema } from '../calendar/calendar.schema';

/** The topics whose push and SMS an investor can turn off. */
export const OPTIONAL_TOPICS = [
  'trade',
  'plan',
  'portfolio',
  'alert',
  'community',
  'support',
] as const;
export const NOTICE_TOPICS = ['account', ...OPTIONAL_TOPICS] as const;
export type NoticeTopic = (typeof NOTICE_TOPICS)[number];

export const noticeSchema = z
  .object({
    id: z.string(),
    topic: z.enum(NOTICE_TOPICS),
    title: z.string(),
    body: z.string(),
    /** The app's own URL of the thing that the notice is about, such as `/orders/42`. */
    link: z.string(),
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notice' });
export type Notice = z.infer<typeof noticeSchema>;

export const noticeQuerySchema = pageQuerySchema.extend({
  topic: optionalParam(z.enum(NOTICE_TOPICS)),
});
export type NoticeQuery = z.infer<typeof noticeQuerySchema>;

export const unreadCountSchema = z.object({ count: z.number() }).meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof unreadCountSchema>;
