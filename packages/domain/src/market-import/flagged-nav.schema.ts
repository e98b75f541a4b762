import { z } from 'zod';
import { optionalParam } from '../api/page.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { decimalSchema, typedDecimal } from '../number/decimal.schema';
import { reasonSchema } from '../staff/audit.schema';
import { navMoveSchema } from './import-report.schema';

export const flaggedNavSchema = navMoveSchema
  .extend({
    fundName: z.string(),
    accumulatedNav: decimalSchema.nullable(),
    previousDate: dateSchema.nullable(),
  })
  .meta({ id: 'FlaggedNav' });
export type FlaggedNav = z.infer<typeof flaggedNavSchema>;

export const flaggedNavQuerySchema = z.object({
  cursor: optionalParam(z.string().regex(/^\d{6}_\d{4}-\d\d-\d\d$/, '翻页位置无效')),
});
export type FlaggedNavQuery = z.infer<typeof flaggedNavQuerySchema>;

const navSchema = typedDecimal('净值', 4).refine((nav) => /^\d{1,6}\./.test(nav), '净值过大');

/** The NAV that a person vouches for: the stored one to accept it, or another to correct it. */
export const navReviewSchema = reasonSchema.extend({
  nav: navSchema,
  accumulatedNav: navSchema.nullish(),
});
export type NavReview = z.infer<typeof navReviewSchema>;
