import Big from 'big.js';
import { z } from 'zod';
import { idSchema } from '../api/id.schema';
import { requiredText } from '../api/text.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';
import { sum } from '../number/decimal';
import { amountSchema, typedDecimal } from '../number/decimal.schema';
import { portfolioTermsSchema } from './portfolio.schema';

export const MAX_COMPONENTS = 20;
/** Together these keep every leg of a purchase at ¥1 or more. */
const [LEAST_WEIGHT, LEAST_MINIMUM] = ['0.01', '100'];

const weightSchema = typedDecimal('占比', 4).refine(
  (weight) => Big(weight).gte(LEAST_WEIGHT),
  '占比至少为 1%',
);

const componentsSchema = z
  .array(z.object({ fundCode: fundCodeSchema, weight: weightSchema }), '请添加成分基金')
  .min(2, '组合至少需要 2 只基金')
  .max(MAX_COMPONENTS, `组合最多包含 ${MAX_COMPONENTS} 只基金`)
  .refine((all) => new Set(all.map((each) => each.fundCode)).size === all.length, '基金不能重复')
  .refine((all) => sum(all.map((each) => each.weight)).eq(1), '各基金的占比合计须为 100%');

export const saveInstitutionSchema = z.object({
  name: requiredText('机构名称', 20),
  introduction: requiredText('机构简介', 300),
});
export type SaveInstitutionRequest = z.infer<typeof saveInstitutionSchema>;

export const portfolioSettingsSchema = z.object({
  name: requiredText('组合名称', 20),
  description: requiredText('策略说明', 300),
  minAmount: amountSchema.refine((amount) => Big(amount).gte(LEAST_MINIMUM), '起购金额至少为 ¥100'),
  onSale: z.boolean(),
});
export type PortfolioSettings = z.infer<typeof portfolioSettingsSchema>;

export const newPortfolioSchema = portfolioSettingsSchema.extend({
  institutionId: z.string('请选择机构').max(18).pipe(idSchema),
  components: componentsSchema,
});
export type NewPortfolio = z.infer<typeof newPortfolioSchema>;

export const newVersionSchema = z.object({
  /** One above the latest, so that a repeat, or a colleague's work unseen, publishes nothing. */
  version: z.int('请提供版本号'),
  reason: requiredText('调仓理由', 300),
  components: componentsSchema,
});
export type NewVersion = z.infer<typeof newVersionSchema>;

export const managedPortfolioSchema = portfolioTermsSchema
  .extend({ followers: z.number() })
  .meta({ id: 'ManagedPortfolio' });
export type ManagedPortfolio = z.infer<typeof managedPortfolioSchema>;
