import { z } from 'zod';
import { pageQuerySchema } from '../api/page.schema';
import { postSchema, reportSchema } from './post.schema';

const MODERATION_QUEUES = ['hidden', 'reported', 'visible', 'removed'] as const;
export type ModerationQueue = (typeof MODERATION_QUEUES)[number];

export const moderationQuerySchema = pageQuerySchema.extend({
  queue: z.enum(MODERATION_QUEUES).default('hidden'),
});
export type ModerationQuery = z.infer<typeof moderationQuerySchema>;

export const moderatedPostSchema = postSchema
  .pick({
    id: true,
    boardName: true,
    authorId: true,
    authorName: true,
    companyName: true,
    text: true,
    createdAt: true,
  })
  .extend({
    status: z.enum(['visible', 'hidden', 'removed']),
    /** What a reply answers. */
    answeredText: z.string().nullable(),
    /** Those that no moderator has ruled on. */
    reports: z.array(reportSchema.extend({ count: z.number() })),
  })
  .meta({ id: 'ModeratedPost' });
export type ModeratedPost = z.infer<typeof moderatedPostSchema>;
