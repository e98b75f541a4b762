import { z } from 'zod';
import { tradeProofSchema } from '../account/trade-proof.schema';
import { idSchema } from '../api/id.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';
import { amountSchema, unitsSchema } from '../number/decimal.schema';

export const buySchema = z.object({
  kind: z.literal('buy'),
  fundCode: fundCodeSchema,
  amount: amountSchema,
  source: z.enum(['cash', 'bank'], '请选择付款方式'),
  cardId: idSchema.optional(),
  riskConfirmed: z.boolean().optional(),
});
export type BuyRequest = z.infer<typeof buySchema>;

export const redeemSchema = z.object({
  kind: z.literal('redeem'),
  fundCode: fundCodeSchema,
  units: unitsSchema,
  destination: z.enum(['cash', 'bank'], '请选择到账方式'),
  cardId: idSchema.optional(),
});
export type RedeemRequest = z.infer<typeof redeemSchema>;

const convertSchema = z.object({
  kind: z.literal('convert'),
  fundCode: fundCodeSchema,
  units: unitsSchema,
  targetFundCode: fundCodeSchema,
  riskConfirmed: z.boolean().optional(),
});
export type ConvertRequest = z.infer<typeof convertSchema>;

export type OrderRequest = BuyRequest | RedeemRequest | ConvertRequest;

export const placeOrderSchema = z.discriminatedUnion(
  'kind',
  [
    buySchema.extend(tradeProofSchema.shape),
    redeemSchema.extend(tradeProofSchema.shape),
    convertSchema.extend(tradeProofSchema.shape),
  ],
  '交易类型须为买入、卖出或转换',
);
export type PlaceOrderRequest = z.infer<typeof placeOrderSchema>;
