import { z } from 'zod';
import { smsCodeSchema } from '../auth/auth.schema';
import { instantSchema } from '../calendar/calendar.schema';
import { identitySchema } from './identity.schema';
import { passwordProofSchema, tradePasswordSchema } from './trade-proof.schema';

export const securityStateSchema = z
  .object({
    /** Of the device that is asking. */
    hasDeviceSecret: z.boolean(),
    tradingLockedUntil: instantSchema.nullable(),
    withdrawalsHeldUntil: instantSchema.nullable(),
  })
  .meta({ id: 'SecurityState' });
export type SecurityState = z.infer<typeof securityStateSchema>;

export const passwordChangeSchema = passwordProofSchema.extend({
  newTradePassword: tradePasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const resetEvidenceSchema = identitySchema
  .pick({ idNumber: true, cardNumber: true })
  .extend({ code: smsCodeSchema });
export type ResetEvidence = z.infer<typeof resetEvidenceSchema>;

export const passwordResetSchema = resetEvidenceSchema.extend({
  newTradePassword: tradePasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;

export const enrolmentSchema = z.object({ deviceSecret: z.string() }).meta({ id: 'Enrolment' });
export type Enrolment = z.infer<typeof enrolmentSchema>;
