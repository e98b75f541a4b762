import { z } from 'zod';
import { pageSchema } from '../api/page.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { decimalSchema, figureSchema } from '../number/decimal.schema';
import { fundTermsSchema } from './fund-terms.schema';
import { byPeriod } from './period.rules';
import { estimateFieldsSchema, indexNameSchema } from './quote.schema';

const returnsSchema = z.object(byPeriod(() => figureSchema)).meta({ id: 'PeriodReturns' });

export const fundSchema = fundTermsSchema
  .extend({
    ...estimateFieldsSchema.shape,
    /** Null when the fund can be bought. */
    reasonNotBuyable: z.string().nullable(),
    category: z.string().nullable(),
    companyId: z.string().nullable(),
    companyName: z.string().nullable(),
    managers: z.array(z.string()),
    /** The latest day's return, distributions included. A money fund has the next two instead. */
    dayChange: figureSchema,
    incomePer10k: figureSchema,
    sevenDayYield: figureSchema,
    returns: returnsSchema,
    /** Within the type, for the period that was asked for, or else the last year. */
    rank: z.number().nullable(),
    rankedCount: z.number(),
    /** 1 to 5 stars, or 0 for none. */
    rating: z.number(),
  })
  .meta({ id: 'Fund' });
export type Fund = z.infer<typeof fundSchema>;

export const fundPageSchema = pageSchema(fundSchema)
  .extend({ total: z.number() })
  .meta({ id: 'FundPage' });
export type FundPage = z.infer<typeof fundPageSchema>;

const topHoldingSchema = z.object({
  securityCode: z.string(),
  securityName: z.string(),
  weight: decimalSchema,
  reportDate: dateSchema.nullable(),
});
export type TopHolding = z.infer<typeof topHoldingSchema>;

export const fundDetailSchema = fundSchema
  .extend({
    ranks: z.object(byPeriod(() => z.number().nullable())),
    rankedCounts: z.object(byPeriod(() => z.number())),
    typeAverages: returnsSchema,
    /** Over the last year, as is `volatility`. */
    maxDrawdown: figureSchema,
    volatility: figureSchema,
    managementFeeRate: figureSchema,
    custodyFeeRate: figureSchema,
    salesServiceFeeRate: figureSchema,
    size: figureSchema,
    inceptionDate: dateSchema.nullable(),
    trackedIndex: indexNameSchema.nullable(),
    /** The C class of an A class, and the reverse. */
    otherClassCode: z.string().nullable(),
    topHoldings: z.array(topHoldingSchema),
  })
  .meta({ id: 'FundDetail' });
export type FundDetail = z.infer<typeof fundDetailSchema>;
