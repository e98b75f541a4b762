import { z } from 'zod';
import { dateSchema, instantSchema } from '../calendar/calendar.schema';
import { fundTermsSchema } from '../fund/fund-terms.schema';
import { decimalSchema } from '../number/decimal.schema';
import { ORDER_STATUSES } from '../order/order.schema';
import { FREQUENCIES } from './schedule.rules';

export const planSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    fundCode: z.string(),
    fundName: z.string(),
    amount: decimalSchema,
    frequency: z.enum(FREQUENCIES),
    day: z.number(),
    source: z.enum(['cash', 'bank']),
    cardId: z.string().nullable(),
    status: z.enum(['active', 'paused', 'ended']),
    /** `manual` unless the plan is paused. */
    resumeRule: z.object({
      type: z.enum(['manual', 'date', 'navBelow']),
      value: z.string().nullable(),
    }),
    /** Runs in a row that found too little money. */
    failures: z.number(),
    /** The schedule's own next date, which may be a closed day. */
    dueOn: dateSchema,
    /** The day of the next debit. Null unless the plan is active. */
    nextRun: dateSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Plan' });
export type Plan = z.infer<typeof planSchema>;

const planTotalsSchema = z.object({
  /** Of the runs that are paid for, fees included. */
  invested: decimalSchema,
  runCount: z.number(),
  /** Of the confirmed runs, in today's units. Sales and dividends change neither. */
  units: decimalSchema,
  averageCost: decimalSchema.nullable(),
});
export type PlanTotals = z.infer<typeof planTotalsSchema>;

export const planDetailSchema = planSchema
  .extend({ ...planTotalsSchema.shape, fund: fundTermsSchema })
  .meta({ id: 'PlanDetail' });
export type PlanDetail = z.infer<typeof planDetailSchema>;

export const planRunSchema = z
  .object({
    id: z.string(),
    date: dateSchema,
    amount: decimalSchema,
    /** That of its order, when it made one. */
    status: z.enum([...ORDER_STATUSES, 'skipped']),
    orderId: z.string().nullable(),
    units: decimalSchema.nullable(),
    nav: decimalSchema.nullable(),
    reason: z.string().nullable(),
  })
  .meta({ id: 'PlanRun' });
export type PlanRun = z.infer<typeof planRunSchema>;
