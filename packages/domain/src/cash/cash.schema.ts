import { z } from 'zod';
import { tradeProofSchema } from '../account/trade-proof.schema';
import { idSchema } from '../api/id.schema';
import { dateSchema, instantSchema } from '../calendar/calendar.schema';
import { amountSchema, decimalSchema } from '../number/decimal.schema';

export const cashAccountSchema = z
  .object({
    userId: z.string(),
    /** What can be spent. `frozen` is counted apart from it. */
    balance: decimalSchema,
    frozen: decimalSchema,
    sevenDayYield: decimalSchema.nullable(),
    incomePer10k: decimalSchema.nullable(),
    /** Unknown until yesterday's income has been published and credited. */
    yesterdayIncome: decimalSchema.nullable(),
    totalIncome: decimalSchema,
    /** What is left of today's cap on instant withdrawals. */
    instantRemaining: decimalSchema,
  })
  .meta({ id: 'CashAccount' });
export type CashAccount = z.infer<typeof cashAccountSchema>;

export const topUpSchema = tradeProofSchema.extend({
  amount: amountSchema,
  cardId: idSchema.optional(),
});
export type TopUpRequest = z.infer<typeof topUpSchema>;

export const withdrawSchema = topUpSchema.extend({
  speed: z.enum(['instant', 'normal'], '请选择快速取现或普通取现'),
});
export type WithdrawRequest = z.infer<typeof withdrawSchema>;

/** A top-up or a withdrawal. */
export const cashMoveSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    kind: z.enum(['topUp', 'instantWithdrawal', 'normalWithdrawal']),
    amount: decimalSchema,
    /** `scheduled` waits for its date, and `pending` for the bank's answer. */
    status: z.enum(['scheduled', 'pending', 'succeeded', 'failed']),
    /** The bank's, when it declined. */
    reason: z.string().nullable(),
    bankName: z.string(),
    last4: z.string(),
    arrivalDate: dateSchema,
    createdAt: instantSchema,
    finishedAt: instantSchema.nullable(),
  })
  .meta({ id: 'CashMove' });
export type CashMove = z.infer<typeof cashMoveSchema>;
