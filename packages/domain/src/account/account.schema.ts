import { z } from 'zod';
import { tokensSchema } from '../auth/auth.schema';
import { dateSchema, instantSchema } from '../calendar/calendar.schema';
import { agreementVersionSchema } from './agreement.schema';
import { identitySchema } from './identity.schema';
import { QUESTION_COUNT, RISK_LEVELS } from './risk.rules';
import { tradePasswordSchema } from './trade-proof.schema';

export const riskLevelSchema = z.enum(RISK_LEVELS).meta({ id: 'RiskLevel' });

export const userSchema = z
  .object({
    id: z.string(),
    mobile: z.string(),
    authId: z.string(),
    nickname: z.string(),
    realName: z.string().nullable(),
    idNumberMasked: z.string().nullable(),
    riskLevel: z.enum(RISK_LEVELS).nullable(),
    riskAssessedAt: dateSchema.nullable(),
    accountStatus: z.enum(['none', 'pending', 'open', 'frozen']),
    hnwStatus: z.enum(['none', 'pending', 'approved', 'rejected']),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const signInReplySchema = tokensSchema.extend({ user: userSchema }).meta({ id: 'SignIn' });
export type SignInReply = z.infer<typeof signInReplySchema>;

const answersSchema = z
  .array(z.int().min(0).max(4))
  .length(QUESTION_COUNT, `请回答全部 ${QUESTION_COUNT} 道题`);

export const openAccountSchema = identitySchema.extend({
  answers: answersSchema,
  tradePassword: tradePasswordSchema,
  /** The versions that were shown. Opening without them accepts those in force. */
  agreements: z.array(agreementVersionSchema).max(20).optional(),
});
export type OpenAccountRequest = z.infer<typeof openAccountSchema>;

export const assessmentRequestSchema = z.object({ answers: answersSchema });
export type AssessmentRequest = z.infer<typeof assessmentRequestSchema>;
