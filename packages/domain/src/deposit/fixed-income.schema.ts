import { z } from 'zod';
import { riskLevelSchema } from '../account/account.schema';
import { requiredText } from '../api/text.schema';
import { amountSchema, decimalSchema } from '../number/decimal.schema';
import { buyTermSchema } from './deposit.schema';
import { annualRateSchema, areDistinct } from './term-rate.schema';

const FIXED_INCOME_DAYS = { min: 7, max: 1825 };
const OUT_OF_RANGE = `期限须为 ${FIXED_INCOME_DAYS.min} 至 ${FIXED_INCOME_DAYS.max} 天的整数`;

const termDaysSchema = z
  .int(OUT_OF_RANGE)
  .min(FIXED_INCOME_DAYS.min, OUT_OF_RANGE)
  .max(FIXED_INCOME_DAYS.max, OUT_OF_RANGE);

export const fixedIncomeProductSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    issuer: z.string(),
    description: z.string(),
    riskLevel: riskLevelSchema,
    minAmount: decimalSchema,
    quota: decimalSchema,
    remaining: decimalSchema,
    /** Shortest first. */
    terms: z.array(z.object({ termDays: z.int(), rate: decimalSchema })),
    onSale: z.boolean(),
  })
  .meta({ id: 'FixedIncomeProduct' });
export type FixedIncomeProduct = z.infer<typeof fixedIncomeProductSchema>;

export const saveFixedIncomeSchema = z.object({
  name: requiredText('产品名称', 30),
  issuer: requiredText('发行机构', 30),
  description: requiredText('产品说明', 500),
  riskLevel: riskLevelSchema,
  minAmount: amountSchema,
  quota: amountSchema,
  terms: z
    .array(z.object({ termDays: termDaysSchema, rate: annualRateSchema }))
    .min(1, '请至少设置一个期限')
    .max(6, '最多设置 6 个期限')
    .refine((terms) => areDistinct(terms.map((term) => term.termDays)), '期限不能重复'),
  onSale: z.boolean(),
});
export type SaveFixedIncomeRequest = z.infer<typeof saveFixedIncomeSchema>;

export const buyFixedIncomeSchema = buyTermSchema.extend({
  termDays: termDaysSchema,
  riskConfirmed: z.boolean().optional(),
});
export type BuyFixedIncomeRequest = z.infer<typeof buyFixedIncomeSchema>;
