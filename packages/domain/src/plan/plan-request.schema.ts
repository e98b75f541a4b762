import { z } from 'zod';
import { passwordProofSchema, tradeProofSchema } from '../account/trade-proof.schema';
import { idSchema } from '../api/id.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';
import { amountSchema, typedDecimal } from '../number/decimal.schema';
import { FREQUENCIES, hasValidDay, LAST_DAYS } from './schedule.rules';

const DAY_FAULT = '扣款日须为周一至周五，或每月 1 至 28 日';
export const DAY_ISSUE = { error: DAY_FAULT, path: ['day'] };

export const frequencySchema = z.enum(FREQUENCIES, '定投周期须为每周、每月或每个交易日');
export const daySchema = z.int(DAY_FAULT).min(0, DAY_FAULT).max(LAST_DAYS.monthly, DAY_FAULT);

const planTermsSchema = z.object({
  amount: amountSchema,
  frequency: frequencySchema,
  day: daySchema.default(0),
  source: z.enum(['cash', 'bank'], '请选择扣款方式'),
  cardId: idSchema.optional(),
  riskConfirmed: z.boolean().optional(),
});
export type PlanTerms = z.infer<typeof planTermsSchema>;

export const createPlanSchema = planTermsSchema
  .extend({ fundCode: fundCodeSchema, ...tradeProofSchema.shape })
  .refine(hasValidDay, DAY_ISSUE);
export type CreatePlanRequest = z.infer<typeof createPlanSchema>;

export const editPlanSchema = planTermsSchema
  .extend(passwordProofSchema.shape)
  .refine(hasValidDay, DAY_ISSUE);
export type EditPlanRequest = z.infer<typeof editPlanSchema>;

export const resumeRuleRequestSchema = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.literal('manual') }),
    z.object({ type: z.literal('date'), value: dateSchema }),
    z.object({ type: z.literal('navBelow'), value: typedDecimal('净值', 4) }),
  ],
  '请选择恢复方式',
);
export type ResumeRuleRequest = z.infer<typeof resumeRuleRequestSchema>;

export const pausePlanSchema = z.object({ resumeRule: resumeRuleRequestSchema });
export type PausePlanRequest = z.infer<typeof pausePlanSchema>;

/** It names the run, so that a repeated request cannot skip a second one. */
export const skipRunSchema = z.object({ date: dateSchema });
export type SkipRunRequest = z.infer<typeof skipRunSchema>;
