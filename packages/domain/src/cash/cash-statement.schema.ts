import { z } from 'zod';
import { optionalParam, pageQuerySchema } from '../api/page.schema';
import { dateSchema, instantSchema } from '../calendar/calendar.schema';
import { decimalSchema } from '../number/decimal.schema';

/** The kinds of ledger entry that move spendable cash, by the statement's filters. */
export const STATEMENT_KINDS = {
  in: [
    'topUp',
    'payoutReturned',
    'orderReleased',
    'redeemToCash',
    'dividend',
    'depositMatured',
    'depositInterest',
    'subscriptionReleased',
  ],
  out: [
    'instantWithdrawal',
    'normalWithdrawal',
    'orderFrozen',
    'depositOpened',
    'subscriptionFrozen',
  ],
  income: ['cashIncome'],
} as const;

export const statementQuerySchema = pageQuerySchema.extend({
  flow: optionalParam(z.enum(['in', 'out', 'income'])),
});
export type StatementQuery = z.infer<typeof statementQuerySchema>;

export const statementLineSchema = z
  .object({
    id: z.string(),
    kind: z.enum([...STATEMENT_KINDS.in, ...STATEMENT_KINDS.out, ...STATEMENT_KINDS.income]),
    /** The order, deposit, top-up or withdrawal behind the line. */
    reference: z.string(),
    /** Negative when money left. */
    amount: decimalSchema,
    balanceAfter: decimalSchema,
    memo: z.string().nullable(),
    valueDate: dateSchema.nullable(),
    postedAt: instantSchema,
  })
  .meta({ id: 'CashStatementLine' });
export type StatementLine = z.infer<typeof statementLineSchema>;
