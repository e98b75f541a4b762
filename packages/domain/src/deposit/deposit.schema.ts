import { z } from 'zod';
import { tradeProofSchema } from '../account/trade-proof.schema';
import { optionalParam, pageQuerySchema } from '../api/page.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { amountSchema, decimalSchema } from '../number/decimal.schema';
import { annualRateSchema, termDaysSchema } from './term-rate.schema';

const statusSchema = z.enum(['active', 'matured']);

/** A purchase of the term product, or of the fixed-income product that `productId` names. */
export const depositSchema = z
  .object({
    /** Also the id of its order. */
    id: z.string(),
    userId: z.string(),
    productId: z.string().nullable(),
    productName: z.string(),
    termDays: z.int(),
    rate: decimalSchema,
    principal: decimalSchema,
    interest: decimalSchema,
    startDate: dateSchema,
    maturityDate: dateSchema,
    status: statusSchema,
  })
  .meta({ id: 'TermDeposit' });
export type Deposit = z.infer<typeof depositSchema>;

export const depositQuerySchema = pageQuerySchema.extend({ status: optionalParam(statusSchema) });
export type DepositQuery = z.infer<typeof depositQuerySchema>;

export const depositTotalsSchema = z
  .object({ principal: decimalSchema, interestDue: decimalSchema, interestPaid: decimalSchema })
  .meta({ id: 'DepositTotals' });
export type DepositTotals = z.infer<typeof depositTotalsSchema>;

export const buyTermSchema = tradeProofSchema.extend({
  amount: amountSchema,
  termDays: termDaysSchema,
  /** The rate that the investor saw. The purchase is refused if it has changed since. */
  quotedRate: annualRateSchema.optional(),
});
export type BuyTermRequest = z.infer<typeof buyTermSchema>;
