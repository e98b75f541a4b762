import { z } from 'zod';
import { maskLongNumbers } from '../account/identity.rules';
import { tradeProofSchema } from '../account/trade-proof.schema';
import { pageQuerySchema } from '../api/page.schema';
import { instantSchema } from '../calendar/calendar.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';
import { amountSchema, decimalSchema } from '../number/decimal.schema';

const SUBSCRIPTION_STATUSES = [
  'cooling',
  'awaitingCall',
  'ordered',
  'withdrawn',
  'declined',
  'lapsed',
  'failed',
] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export const requestSubscriptionSchema = tradeProofSchema.extend({
  fundCode: fundCodeSchema,
  amount: amountSchema,
  disclosureAccepted: z.boolean('请先确认风险揭示').refine(Boolean, '请先确认风险揭示'),
  riskConfirmed: z.boolean().optional(),
});
export type SubscriptionRequest = z.infer<typeof requestSubscriptionSchema>;

export const subscriptionSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    fundCode: z.string(),
    fundName: z.string(),
    holdingDays: z.number().nullable(),
    amount: decimalSchema,
    riskConfirmed: z.boolean(),
    status: z.enum(SUBSCRIPTION_STATUSES),
    orderId: z.string().nullable(),
    /** Why its order was refused. */
    reason: z.string().nullable(),
    createdAt: instantSchema,
    coolingEndsAt: instantSchema,
    lapsesAt: instantSchema,
    finishedAt: instantSchema.nullable(),
  })
  .meta({ id: 'PrivateSubscription' });
export type Subscription = z.infer<typeof subscriptionSchema>;

export const callBackQuerySchema = pageQuerySchema.extend({
  status: z.enum(SUBSCRIPTION_STATUSES).default('awaitingCall'),
});
export type CallBackQuery = z.infer<typeof callBackQuerySchema>;

export const CALL_OUTCOMES = ['confirmed', 'declined', 'unreachable'] as const;
export const CALL_OUTCOME_NAMES: Record<(typeof CALL_OUTCOMES)[number], string> = {
  confirmed: '确认认购',
  declined: '放弃认购',
  unreachable: '未接通',
};
export const MAX_CALL_NOTE_LENGTH = 500;

export const recordCallSchema = z.object({
  outcome: z.enum(CALL_OUTCOMES, '请选择回访结果'),
  note: z
    .string('请填写通话记录')
    .trim()
    .min(1, '请填写通话记录')
    .max(MAX_CALL_NOTE_LENGTH, `通话记录最多 ${MAX_CALL_NOTE_LENGTH} 个字`)
    .overwrite(maskLongNumbers),
});
export type CallRecord = z.infer<typeof recordCallSchema>;

export const callSchema = recordCallSchema
  .extend({ id: z.string(), staffName: z.string(), calledAt: instantSchema })
  .meta({ id: 'SubscriptionCall' });
export type Call = z.infer<typeof callSchema>;
