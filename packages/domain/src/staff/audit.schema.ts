import { z } from 'zod';
import { maskLongNumbers } from '../account/identity.rules';
import { idSchema } from '../api/id.schema';
import { optionalParam, pageQuerySchema } from '../api/page.schema';
import { requiredText } from '../api/text.schema';

export const MAX_REASON_LENGTH = 200;

/** The body of a staff action that must be justified. */
export const reasonSchema = z.object({
  reason: requiredText('原因', MAX_REASON_LENGTH).overwrite(maskLongNumbers),
});
export type Reason = z.infer<typeof reasonSchema>;

export const auditEntrySchema = z
  .object({
    id: z.string(),
    staffName: z.string(),
    action: z.string(),
    subject: z.string().nullable(),
    detail: z.string().nullable(),
    investorId: z.string().nullable(),
    address: z.string().nullable(),
    recordedAt: z.string(),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditQuerySchema = pageQuerySchema.extend({
  staffId: optionalParam(idSchema),
  investorId: optionalParam(idSchema),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;
