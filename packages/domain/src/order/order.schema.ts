import { z } from 'zod';
import { optionalParam, pageQuerySchema } from '../api/page.schema';
import { idSchema } from '../api/id.schema';
import { dateSchema, instantSchema } from '../calendar/calendar.schema';
import { fundCodeSchema } from '../fund/fund-terms.schema';
import { decimalSchema } from '../number/decimal.schema';

export const ORDER_KINDS = ['buy', 'redeem', 'convert', 'plan', 'term', 'portfolio'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

export const ORDER_STATUSES = ['submitted', 'confirmed', 'settled', 'failed', 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

const soldLotSchema = z.object({
  confirmDate: dateSchema,
  units: decimalSchema,
  cost: decimalSchema,
  daysHeld: z.number(),
  rate: decimalSchema,
  fee: decimalSchema,
});
export type SoldLot = z.infer<typeof soldLotSchema>;

const placeSchema = z.enum(['cash', 'bank', 'fund']).nullable();

export const orderSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    kind: z.enum(ORDER_KINDS),
    side: z.enum(['buy', 'sell']),
    status: z.enum(ORDER_STATUSES),
    /** Null for a term order. */
    fundCode: z.string().nullable(),
    /** The fund's name, or the term product's. */
    name: z.string(),
    portfolioId: z.string().nullable(),
    /** The plan of a `plan` order, or the portfolio trade of a `portfolio` order. */
    parentId: z.string().nullable(),
    targetFundCode: z.string().nullable(),
    /** The other leg of a conversion, and the name of its fund. */
    linkedOrderId: z.string().nullable(),
    linkedName: z.string().nullable(),
    source: placeSchema,
    destination: placeSchema,
    card: z.object({ bankName: z.string(), last4: z.string() }).nullable(),
    /** The latest word on the card's debit, or on its refund or payout. */
    bankStatus: z
      .enum(['debiting', 'debited', 'declined', 'crediting', 'credited', 'returned'])
      .nullable(),
    riskConfirmed: z.boolean(),
    /** What a buy pays, fee included, or what a sale brings after its fee. */
    amount: decimalSchema.nullable(),
    /** Stands in for an amount that the NAV has yet to decide. */
    estimatedAmount: decimalSchema.nullable(),
    units: decimalSchema.nullable(),
    fee: decimalSchema,
    feeRate: decimalSchema.nullable(),
    standardFeeRate: decimalSchema.nullable(),
    /** The NAV of the trade date, once confirmed. */
    nav: decimalSchema.nullable(),
    soldLots: z.array(soldLotSchema).nullable(),
    /** Why the order waits, failed or was paid elsewhere. */
    reason: z.string().nullable(),
    tradeDate: dateSchema,
    /** Expected until they happen, and null when they never will. */
    confirmDate: dateSchema.nullable(),
    settleDate: dateSchema.nullable(),
    createdAt: instantSchema,
    finishedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Order' });
export type Order = z.infer<typeof orderSchema>;

export const ordersQuerySchema = pageQuerySchema.extend({
  kind: optionalParam(z.enum(ORDER_KINDS)),
  status: optionalParam(z.enum(ORDER_STATUSES)),
  fundCode: optionalParam(fundCodeSchema),
  parentId: optionalParam(idSchema),
});
export type OrdersQuery = z.infer<typeof ordersQuerySchema>;
