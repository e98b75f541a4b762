import { z } from 'zod';
import { dateSchema } from '../calendar/calendar.schema';
import { amountSchema, decimalSchema } from '../number/decimal.schema';

/** This much in the bank by the end of this day. */
export const cashNeedSchema = z.object({ amount: amountSchema, date: dateSchema });
export type CashNeed = z.infer<typeof cashNeedSchema>;

const actionSchema = z.object({
  date: dateSchema,
  /** `HH:mm` on that date, as is `before`. Null when any hour will do. */
  after: z.string().nullable(),
  before: z.string().nullable(),
  /** Taken now, it goes as planned. */
  isDue: z.boolean(),
  amount: decimalSchema,
  arrivalDate: dateSchema,
});

/** Its `amount` and `fee` are estimates at `nav`. */
const saleStepSchema = actionSchema.extend({
  kind: z.literal('redeem'),
  fundCode: z.string(),
  fundName: z.string(),
  units: decimalSchema,
  nav: decimalSchema,
  fee: decimalSchema,
  destination: z.enum(['cash', 'bank']),
});
export type SaleStep = z.infer<typeof saleStepSchema>;

const withdrawalStepSchema = actionSchema.extend({
  kind: z.literal('withdraw'),
  speed: z.enum(['instant', 'normal']),
});
export type WithdrawalStep = z.infer<typeof withdrawalStepSchema>;

/** Money that reaches the cash account by itself: a deposit, or a sale that is already placed. */
const incomingSchema = z.object({
  kind: z.enum(['maturity', 'proceeds']),
  date: dateSchema,
  name: z.string(),
  amount: decimalSchema,
});
export type Incoming = z.infer<typeof incomingSchema>;

export type PlanStep = SaleStep | WithdrawalStep | Incoming;

export const cashPlanSchema = z
  .object({
    amount: decimalSchema,
    date: dateSchema,
    /** Sent to the bank, in time, since the investor began to follow the plan. */
    sent: decimalSchema,
    /** The most of `amount` that can be in the bank by `date`, with `sent`. */
    reachable: decimalSchema,
    fee: decimalSchema,
    /** When the last step reaches the bank. Null when there are no steps. */
    arrivalDate: dateSchema.nullable(),
    steps: z.array(z.union([saleStepSchema, withdrawalStepSchema, incomingSchema])),
    /** What can only arrive late, and the first day by which all of that can. */
    late: z.object({ amount: decimalSchema, date: dateSchema }).nullable(),
    /** What is still missing when everything has been taken out. */
    lacking: decimalSchema,
    /** False when the search stopped at its limit, with the best mix found by then. */
    isProvenCheapest: z.boolean(),
  })
  .meta({ id: 'CashPlan' });
export type CashPlan = z.infer<typeof cashPlanSchema>;

export const followedPlanSchema = z.object({ plan: cashPlanSchema.nullable() });
export type FollowedPlan = z.infer<typeof followedPlanSchema>;
