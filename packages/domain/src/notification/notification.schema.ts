import { z } from 'zod';
import { instantSchema } from '../calendar/calendar.schema';

export const NOTICE_TOPICS = [
  'trade',
  'plan',
  'portfolio',
  'alert',
  'community',
  'support',
  'account',
] as const;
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
