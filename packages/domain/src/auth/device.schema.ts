import { z } from 'zod';
import { instantSchema } from '../calendar/calendar.schema';

export const deviceSchema = z
  .object({
    id: z.string(),
    name: z.string().nullable(),
    signedInAt: instantSchema,
    lastSeenAt: instantSchema,
    /** The device that is asking. */
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Device' });
export type Device = z.infer<typeof deviceSchema>;
