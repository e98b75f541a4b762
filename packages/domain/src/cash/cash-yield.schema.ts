import { z } from 'zod';
import { dateSchema } from '../calendar/calendar.schema';
import { decimalSchema } from '../number/decimal.schema';

export const cashYieldQuerySchema = z.object({
  period: z.enum(['month', 'year']).default('month'),
});
export type CashYieldQuery = z.infer<typeof cashYieldQuerySchema>;

export const cashYieldSchema = z
  .object({
    date: dateSchema,
    incomePer10k: decimalSchema,
    sevenDayYield: decimalSchema.nullable(),
  })
  .meta({ id: 'CashYield' });
export type CashYield = z.infer<typeof cashYieldSchema>;
