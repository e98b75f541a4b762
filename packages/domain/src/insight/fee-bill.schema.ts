import { z } from 'zod';
import { dateSchema } from '../calendar/calendar.schema';
import { decimalSchema } from '../number/decimal.schema';
import { ORDER_KINDS } from '../order/order.schema';

const feeSumSchema = z.object({
  orderCount: z.number(),
  paid: decimalSchema,
  /** What the same buys would have cost more at the standard rates. */
  saved: decimalSchema,
});
export type FeeSum = z.infer<typeof feeSumSchema>;

const feeKindSchema = z.enum(ORDER_KINDS).exclude(['term']);
export type FeeKind = z.infer<typeof feeKindSchema>;

/** Its lists run dearest first. */
export const feeBillSchema = feeSumSchema
  .extend({
    byKind: z.array(feeSumSchema.extend({ kind: feeKindSchema })),
    byFund: z.array(feeSumSchema.extend({ fundCode: z.string(), fundName: z.string() })),
    /** The day on which the investor first put money in. */
    firstDate: dateSchema,
  })
  .meta({ id: 'FeeBill' });
export type FeeBill = z.infer<typeof feeBillSchema>;
