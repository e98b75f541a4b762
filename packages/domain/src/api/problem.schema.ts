import { z } from 'zod';

/** RFC 9457. `code` is stable, and `detail` is the reason that the apps show. */
export const problemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.number(),
    code: z.string(),
    detail: z.string(),
    traceId: z.string(),
    retryAfterSeconds: z.number().optional(),
    fields: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;
