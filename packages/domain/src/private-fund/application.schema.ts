import { z } from 'zod';
import { riskLevelSchema } from '../account/account.schema';
import { pageQuerySchema } from '../api/page.schema';
import { instantSchema } from '../calendar/calendar.schema';

export const BASES = ['assets', 'income'] as const;
export type Basis = (typeof BASES)[number];

export const THRESHOLDS: Record<Basis, string> = {
  assets: '金融资产不低于 300 万元',
  income: '年收入不低于 50 万元',
};

export const MAX_PROOF_MB = 10;
export const PROOF_TYPES = ['application/pdf', 'image/jpeg', 'image/png'] as const;
export type ProofType = (typeof PROOF_TYPES)[number];

/** The text fields that go with the proof file. */
export const applicationFieldsSchema = z.object({ basis: z.enum(BASES, '请选择认证方式') });

const APPLICATION_STATUSES = ['pending', 'approved', 'rejected'] as const;

export const applicationSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    basis: z.enum(BASES),
    docRef: z.string(),
    proofType: z.enum(PROOF_TYPES),
    status: z.enum(APPLICATION_STATUSES),
    /** Why it was rejected. */
    reason: z.string().nullable(),
    createdAt: instantSchema,
    reviewedAt: instantSchema.nullable(),
  })
  .meta({ id: 'HnwApplication' });
export type Application = z.infer<typeof applicationSchema>;

export const reviewedApplicationSchema = applicationSchema
  .extend({ reviewerName: z.string().nullable() })
  .meta({ id: 'ReviewedHnwApplication' });
export type ReviewedApplication = z.infer<typeof reviewedApplicationSchema>;

export const reviewQuerySchema = pageQuerySchema.extend({
  status: z.enum(APPLICATION_STATUSES).default('pending'),
});
export type ReviewQuery = z.infer<typeof reviewQuerySchema>;

export const applicantSchema = z
  .object({
    realName: z.string(),
    idNumberMasked: z.string(),
    riskLevel: riskLevelSchema,
    /** Whole only while a call-back is due. */
    mobile: z.string(),
  })
  .meta({ id: 'HnwApplicant' });
export type Applicant = z.infer<typeof applicantSchema>;
