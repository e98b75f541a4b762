import Big from 'big.js';
import { z } from 'zod';
import { riskLevelSchema } from '../account/account.schema';
import { tradeProofSchema } from '../account/trade-proof.schema';
import { dateSchema, instantSchema } from '../calendar/calendar.schema';
import { decimalSchema, typedDecimal } from '../number/decimal.schema';
import { buySchema, redeemSchema } from '../order/order-request.schema';
import { ORDER_STATUSES, orderSchema } from '../order/order.schema';

/** The version that the investor was shown. The trade is refused if a newer one has come out. */
const seenVersionSchema = z.int('版本号须为整数').optional();

export const saleRatioSchema = typedDecimal('卖出比例', 4).refine(
  (ratio) => Big(ratio).lte(1),
  '卖出比例不能超过 100%',
);

export const buyPortfolioSchema = buySchema
  .omit({ kind: true, fundCode: true })
  .extend({ ...tradeProofSchema.shape, version: seenVersionSchema });
export type BuyPortfolioRequest = z.infer<typeof buyPortfolioSchema>;

export const sellPortfolioSchema = redeemSchema
  .pick({ destination: true, cardId: true })
  .extend({ ...tradeProofSchema.shape, ratio: saleRatioSchema });
export type SellPortfolioRequest = z.infer<typeof sellPortfolioSchema>;

export const rebalanceRequestSchema = tradeProofSchema.extend({
  version: seenVersionSchema,
  riskConfirmed: z.boolean().optional(),
});
export type RebalanceRequest = z.infer<typeof rebalanceRequestSchema>;

export const portfolioTradeSchema = z
  .object({
    id: z.string(),
    portfolioId: z.string(),
    name: z.string(),
    kind: z.enum(['buy', 'sell', 'rebalance']),
    /** `partial` when it has ended with only some of its legs through. */
    status: z.enum([...ORDER_STATUSES, 'partial']),
    version: z.number(),
    ratio: decimalSchema.nullable(),
    automatic: z.boolean(),
    note: z.string().nullable(),
    /** What was paid in, or what the sold units bring, which is an estimate until they confirm. */
    amount: decimalSchema,
    fee: decimalSchema,
    createdAt: instantSchema,
    legs: z.array(orderSchema),
  })
  .meta({ id: 'PortfolioTrade' });
export type PortfolioTrade = z.infer<typeof portfolioTradeSchema>;

const pricedMoveSchema = z.object({
  fundName: z.string(),
  /** Null when the money leaves the portfolio. */
  targetName: z.string().nullable(),
  units: decimalSchema,
  /** After the redemption fee, and before the subscription fee. */
  proceeds: decimalSchema,
  redemptionFee: decimalSchema,
  subscriptionFee: decimalSchema,
});
export type PricedMove = z.infer<typeof pricedMoveSchema>;

/** A sale or a rebalance at the latest NAVs. Its dates are those of its slowest leg. */
const movesQuoteSchema = z
  .object({
    moves: z.array(pricedMoveSchema),
    proceeds: decimalSchema,
    redemptionFee: decimalSchema,
    subscriptionFee: decimalSchema,
    tradeDate: dateSchema,
    settleDate: dateSchema,
    cheaperDay: z.object({ tradeDate: dateSchema, saving: decimalSchema }).nullable(),
  })
  .meta({ id: 'MovesQuote' });
export type MovesQuote = z.infer<typeof movesQuoteSchema>;

export const rebalancePreviewSchema = z
  .object({
    state: z.enum(['due', 'waiting', 'followed', 'notHeld']),
    version: z.number(),
    waitsFor: z.string().nullable(),
    openTradeId: z.string().nullable(),
    note: z.string().nullable(),
    /** That of the riskiest fund to be bought. */
    riskLevel: riskLevelSchema.nullable(),
    /** Null when there is nothing to trade, or it cannot be known yet. */
    quote: movesQuoteSchema.nullable(),
  })
  .meta({ id: 'RebalancePreview' });
export type RebalancePreview = z.infer<typeof rebalancePreviewSchema>;
