import { z } from 'zod';
import { maskLongNumbers } from '../account/identity.rules';
import { idSchema } from '../api/id.schema';
import { optionalParam, pageQuerySchema } from '../api/page.schema';
import { instantSchema } from '../calendar/calendar.schema';
import { lengthOfPost, MAX_POST_LENGTH, REPORT_REASONS } from './post.rules';

const BLANK = '请输入内容';
const TOO_LONG = `内容不能超过 ${MAX_POST_LENGTH} 字`;

export const postSchema = z
  .object({
    id: z.string(),
    boardId: z.string(),
    boardName: z.string(),
    authorId: z.string(),
    authorName: z.string(),
    verifiedCompany: z.boolean(),
    companyName: z.string().nullable(),
    text: z.string(),
    likes: z.number(),
    /** By the reader. */
    liked: z.boolean(),
    replies: z.number(),
    /** The post that opened the thread, which may be this one. */
    threadId: z.string(),
    replyTo: z.string().nullable(),
    replyToName: z.string().nullable(),
    /** Only its author is shown a hidden post. */
    status: z.enum(['visible', 'hidden']),
    createdAt: instantSchema,
  })
  .meta({ id: 'Post' });
export type BoardPost = z.infer<typeof postSchema>;

export const postDraftSchema = z.object({
  text: z
    .string(BLANK)
    .trim()
    .max(2 * MAX_POST_LENGTH, { error: TOO_LONG, abort: true })
    .regex(/[^\s\u200b-\u200f\u2060\u3164]/, { error: BLANK, abort: true })
    .refine((text) => lengthOfPost(text) <= MAX_POST_LENGTH, TOO_LONG)
    .overwrite(maskLongNumbers),
  replyTo: idSchema.nullish(),
  /** Sending the same text again under the same id returns the first post. */
  clientId: z.uuid().optional(),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export const THREAD_SORTS = ['new', 'popular'] as const;
export type ThreadSort = (typeof THREAD_SORTS)[number];

export const threadQuerySchema = z.object({
  sort: optionalParam(z.enum(THREAD_SORTS)),
  /** The last thread's id, and its heat when sorted by that. */
  cursor: optionalParam(z.string().regex(/^\d{1,18}(\.\d{1,18})?$/, '翻页位置不正确')),
});
export type ThreadQuery = z.infer<typeof threadQuerySchema>;

export const REPLY_SORTS = ['old', 'new'] as const;
export type ReplySort = (typeof REPLY_SORTS)[number];

export const replyQuerySchema = pageQuerySchema.extend({
  sort: optionalParam(z.enum(REPLY_SORTS)),
});
export type ReplyQuery = z.infer<typeof replyQuerySchema>;

export const reportSchema = z.object({ reason: z.enum(REPORT_REASONS, '请选择举报原因') });
export type Report = z.infer<typeof reportSchema>;
