import Big from 'big.js';
import { z } from 'zod';
import { riskLevelSchema } from '../account/account.schema';
import { optionalParam, searchSchema } from '../api/page.schema';
import {
  FUND_STATUSES,
  FUND_TYPES,
  fundCodeSchema,
  fundTermsSchema,
} from '../fund/fund-terms.schema';
import { amountSchema } from '../number/decimal.schema';
import {
  isLadder,
  LADDER_RULE,
  MAX_CONFIRM_LAG,
  MAX_FEE_PERCENT,
  MAX_HOLDING_DAYS,
} from './fund-settings.rules';

export const MAX_LADDER_STEPS = 10;

const FEE_RULE = `费率须在 0 到 ${MAX_FEE_PERCENT}% 之间`;
const feeRateSchema = z
  .string('请输入费率')
  .regex(/^0(\.\d{1,10})?$/, { error: FEE_RULE, abort: true })
  .refine((rate) => Big(rate).times(100).lte(MAX_FEE_PERCENT), FEE_RULE)
  .transform((rate) => Big(rate).toFixed());

function daysSchema(least: number, most: number): z.ZodInt {
  const rule = `须是 ${least} 到 ${most} 的整数`;
  return z.int(rule).min(least, rule).max(most, rule);
}

/** What staff may change about a fund. */
export const fundSettingsSchema = z
  .object({
    status: z.enum(FUND_STATUSES),
    riskLevel: riskLevelSchema,
    standardFeeRate: feeRateSchema.nullable(),
    discountExcluded: z.boolean(),
    minAmount: amountSchema,
    dailyCap: amountSchema.nullable(),
    confirmLag: daysSchema(1, MAX_CONFIRM_LAG),
    holdingDays: daysSchema(0, MAX_HOLDING_DAYS).nullable(),
    /** Null takes the default ladder of the fund's type. */
    redemptionLadder: z
      .array(z.object({ fromDays: daysSchema(0, MAX_HOLDING_DAYS), rate: feeRateSchema }))
      .max(MAX_LADDER_STEPS, `最多 ${MAX_LADDER_STEPS} 档`)
      .refine(isLadder, LADDER_RULE)
      .nullable(),
  })
  .refine(({ minAmount, dailyCap }) => dailyCap === null || Big(dailyCap).gte(minAmount), {
    path: ['dailyCap'],
    error: '单日限额不能低于起购金额',
    when: ({ issues }) => issues.length === 0,
  });
export type FundSettings = z.infer<typeof fundSettingsSchema>;

export const managedFundSchema = fundTermsSchema
  .extend({ hasOwnLadder: z.boolean(), reasonNotBuyable: z.string().nullable() })
  .meta({ id: 'ManagedFund' });
export type ManagedFund = z.infer<typeof managedFundSchema>;

export const managedFundQuerySchema = z.object({
  q: optionalParam(searchSchema),
  type: optionalParam(z.enum(FUND_TYPES)),
  status: optionalParam(z.enum(FUND_STATUSES)),
  cursor: optionalParam(fundCodeSchema),
});
export type ManagedFundQuery = z.infer<typeof managedFundQuerySchema>;
