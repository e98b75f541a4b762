import Big from 'big.js';
import { z } from 'zod';
import { decimalSchema, typedDecimal } from '../number/decimal.schema';
import { TERM_PRODUCT } from './deposit.rules';

const { minDays, maxDays } = TERM_PRODUCT;
const OUT_OF_RANGE = `期限须为 ${minDays} 至 ${maxDays} 天的整数`;

export const termDaysSchema = z
  .int(OUT_OF_RANGE)
  .min(minDays, OUT_OF_RANGE)
  .max(maxDays, OUT_OF_RANGE);

/** A fraction. The ceiling catches 3 typed for 0.03. */
export const annualRateSchema = typedDecimal('年化利率', 4)
  .pipe(z.string().refine((rate) => Big(rate).lte('0.2'), '年化利率不能高于 20%'))
  .transform((rate) => Big(rate).toFixed());

export const termRateSchema = z
  .object({ fromDays: z.int(), toDays: z.int(), rate: decimalSchema })
  .meta({ id: 'TermRate' });
export type TermRate = z.infer<typeof termRateSchema>;

export const areDistinct = (days: readonly number[]): boolean => new Set(days).size === days.length;

export const saveTermRatesSchema = z.object({
  bands: z
    .array(z.object({ fromDays: termDaysSchema, rate: annualRateSchema }))
    .max(12, '最多设置 12 档')
    .refine((bands) => bands.some((band) => band.fromDays === minDays), `首档须从 ${minDays} 天起`)
    .refine((bands) => areDistinct(bands.map((band) => band.fromDays)), '各档的起始天数不能相同'),
});
export type SaveTermRatesRequest = z.infer<typeof saveTermRatesSchema>;
