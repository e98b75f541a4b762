import { z } from 'zod';
import { userSchema } from '../account/account.schema';
import { identitySchema } from '../account/identity.schema';
import { pageQuerySchema } from '../api/page.schema';
import { instantSchema } from '../calendar/calendar.schema';
import { decimalSchema } from '../number/decimal.schema';
import { bankCardSchema } from '../payment/bank-card.schema';
import { reasonSchema } from './audit.schema';

export const investorSearchSchema = pageQuerySchema.extend({
  /** A customer number, mobile number, name or ID number, in full. Empty lists the newest users. */
  text: z.string().trim().max(60, '搜索内容过长'),
});
export type InvestorSearch = z.infer<typeof investorSearchSchema>;

/** An investor as staff see them, with the name, mobile number and ID number masked. */
export const investorSummarySchema = userSchema
  .omit({ authId: true })
  .extend({ accountStatus: z.enum(['none', 'open', 'frozen', 'closed']) })
  .meta({ id: 'InvestorSummary' });
export type InvestorSummary = z.infer<typeof investorSummarySchema>;

export const investorDetailSchema = investorSummarySchema
  .extend({
    frozenReason: z.string().nullable(),
    /** Only while the hold lasts. */
    withdrawalsHeldUntil: instantSchema.nullable(),
    cards: z.array(bankCardSchema),
    balances: z.object({
      cash: decimalSchema,
      frozen: decimalSchema,
      transit: decimalSchema,
      deposit: decimalSchema,
    }),
  })
  .meta({ id: 'InvestorDetail' });
export type InvestorDetail = z.infer<typeof investorDetailSchema>;

/** The kind and both accounts are named in words for staff. */
export const ledgerLineSchema = z
  .object({
    id: z.string(),
    kind: z.string(),
    fromAccount: z.string(),
    toAccount: z.string(),
    amount: decimalSchema,
    memo: z.string().nullable(),
    reference: z.string(),
    postedAt: instantSchema,
  })
  .meta({ id: 'LedgerLine' });
export type LedgerLine = z.infer<typeof ledgerLineSchema>;

/** `bankMobile` becomes the number that the investor signs in with. */
export const rebindingSchema = identitySchema.extend(reasonSchema.shape);
export type Rebinding = z.infer<typeof rebindingSchema>;
