import { z } from 'zod';
import { riskLevelSchema } from '../account/account.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { decimalSchema } from '../number/decimal.schema';

export const FUND_TYPES = [
  'equity',
  'hybrid',
  'index',
  'bond',
  'money',
  'qdii',
  'private',
] as const;
export type FundType = (typeof FUND_TYPES)[number];

export const FUND_STATUSES = ['open', 'suspended', 'closed'] as const;

export const fundCodeSchema = z.string('请提供基金代码').regex(/^\d{6}$/, '基金代码为 6 位数字');

/** A rate applies from `fromDays` held until the next step. The first step is from 0. */
const ladderSchema = z.array(z.object({ fromDays: z.number(), rate: decimalSchema }));
export type Ladder = z.infer<typeof ladderSchema>;

/** All that pricing and dating a trade needs to know about a fund. */
export const fundTermsSchema = z.object({
  code: z.string(),
  name: z.string(),
  type: z.enum(FUND_TYPES),
  riskLevel: riskLevelSchema,
  status: z.enum(FUND_STATUSES),
  currency: z.enum(['CNY', 'USD']),
  standardFeeRate: decimalSchema.nullable(),
  discountExcluded: z.boolean(),
  /** Trading days from the trade date to confirmation. */
  confirmLag: z.number(),
  minAmount: decimalSchema,
  dailyCap: decimalSchema.nullable(),
  holdingDays: z.number().nullable(),
  redemptionLadder: ladderSchema,
  /** 1.0000 for a money fund, whose `navDate` is that of its latest income. */
  nav: decimalSchema.nullable(),
  navDate: dateSchema.nullable(),
});
export type FundTerms = z.infer<typeof fundTermsSchema>;
