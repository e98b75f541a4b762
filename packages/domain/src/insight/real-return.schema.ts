import { z } from 'zod';
import { dateSchema } from '../calendar/calendar.schema';
import { decimalSchema } from '../number/decimal.schema';

/** Fractions over the days from `from` to `to`: per year if `annualised`, or else in all. */
const returnComparisonSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    annualised: z.boolean(),
    /** Money-weighted and after fees. It is `funds` + `timing` + `fees`. */
    investor: decimalSchema,
    /** Time-weighted: what the funds did while they were held, whatever was paid in or out. */
    funds: decimalSchema,
    timing: decimalSchema,
    fees: decimalSchema,
    index: decimalSchema.nullable(),
  })
  .meta({ id: 'ReturnComparison' });
export type ReturnComparison = z.infer<typeof returnComparisonSchema>;

export const realReturnSchema = z.object({
  /** Null when no fund was held overnight in the period. */
  comparison: returnComparisonSchema.nullable(),
});
export type RealReturn = z.infer<typeof realReturnSchema>;
