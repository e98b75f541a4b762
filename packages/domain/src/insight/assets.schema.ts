import { z } from 'zod';
import { riskLevelSchema } from '../account/account.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { holdingSchema } from '../holding/holding.schema';
import { decimalSchema } from '../number/decimal.schema';

export const ASSET_PARTS = ['funds', 'cash', 'deposits', 'transit'] as const;

/** Everything of one kind that is expected on one day. */
const underWaySchema = z
  .object({
    /** A `sale` or `conversion` is an estimate, and its units still count among the funds. */
    kind: z.enum(['buy', 'sale', 'conversion', 'payout', 'refund', 'withdrawal', 'subscription']),
    count: z.number(),
    amount: decimalSchema.nullable(),
    /** Null while it depends on the bank's answer, a late NAV or a call-back. */
    arrivalDate: dateSchema.nullable(),
    /** The newest of its orders, withdrawals or private-fund requests. */
    latestId: z.string(),
  })
  .meta({ id: 'UnderWay' });
export type UnderWay = z.infer<typeof underWaySchema>;

const assetHoldingSchema = holdingSchema
  .extend({ riskLevel: riskLevelSchema })
  .meta({ id: 'AssetHolding' });
export type AssetHolding = z.infer<typeof assetHoldingSchema>;

export const assetsSchema = z
  .object({
    total: decimalSchema,
    parts: z.object({
      funds: decimalSchema,
      cash: decimalSchema,
      deposits: decimalSchema,
      transit: decimalSchema,
    }),
    /** The profit of `profitDate`, which is the last trading day before today. */
    yesterdayProfit: decimalSchema,
    profitDate: dateSchema,
    holdingProfit: decimalSchema,
    /** With funds that were sold, cash income and the interest of matured deposits. */
    totalProfit: decimalSchema,
    underWay: z.array(underWaySchema),
    /** Those inside portfolios and those sold out are included. */
    holdings: z.array(assetHoldingSchema),
  })
  .meta({ id: 'Assets' });
export type Assets = z.infer<typeof assetsSchema>;
