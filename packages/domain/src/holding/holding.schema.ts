import { z } from 'zod';
import { idSchema } from '../api/id.schema';
import { optionalParam, pageQuerySchema } from '../api/page.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { FUND_TYPES, fundTermsSchema } from '../fund/fund-terms.schema';
import { decimalSchema } from '../number/decimal.schema';

export const DIVIDEND_MODES = ['cash', 'reinvest'] as const;
export type DividendMode = (typeof DIVIDEND_MODES)[number];

export const holdingSchema = z
  .object({
    userId: z.string(),
    fundCode: z.string(),
    /** Null for a fund that is held directly. */
    portfolioId: z.string().nullable(),
    fundName: z.string(),
    fundType: z.enum(FUND_TYPES),
    units: decimalSchema,
    frozenUnits: decimalSchema,
    cost: decimalSchema,
    dividendMode: z.enum(DIVIDEND_MODES),
    nav: decimalSchema.nullable(),
    navDate: dateSchema.nullable(),
    /** It includes a dividend that has left the NAV and is not paid yet. */
    marketValue: decimalSchema.nullable(),
    /** On the units still held, with their cash dividends. */
    holdingProfit: decimalSchema.nullable(),
    holdingReturn: decimalSchema.nullable(),
    /** Since the first purchase, with the units that were sold. */
    totalProfit: decimalSchema.nullable(),
  })
  .meta({ id: 'Holding' });
export type Holding = z.infer<typeof holdingSchema>;

const lotSchema = z.object({
  id: z.string(),
  tradeDate: dateSchema,
  confirmDate: dateSchema,
  units: decimalSchema,
  cost: decimalSchema,
});

export const holdingDetailSchema = holdingSchema
  .extend({
    terms: fundTermsSchema,
    /** What an order placed now could sell. */
    sellableUnits: decimalSchema,
    lots: z.array(lotSchema),
  })
  .meta({ id: 'HoldingDetail' });
export type HoldingDetail = z.infer<typeof holdingDetailSchema>;

/** A dividend, a split or a money fund's daily income, as one holding received it. */
export const receivedDistributionSchema = z
  .object({
    id: z.string(),
    kind: z.enum(['dividend', 'split', 'income']),
    date: dateSchema,
    confirmDate: dateSchema,
    /** The dividend per unit, the split ratio or the income per 10,000. */
    rate: decimalSchema,
    amount: decimalSchema.nullable(),
    /** The units added, which are 0 when it was paid in cash. */
    units: decimalSchema,
  })
  .meta({ id: 'ReceivedDistribution' });
export type ReceivedDistribution = z.infer<typeof receivedDistributionSchema>;

export const holdingsQuerySchema = z.object({ status: optionalParam(z.enum(['held', 'sold'])) });
export type HoldingsQuery = z.infer<typeof holdingsQuerySchema>;

export const holdingQuerySchema = z.object({ portfolioId: optionalParam(idSchema) });
export type HoldingQuery = z.infer<typeof holdingQuerySchema>;

export const distributionsQuerySchema = pageQuerySchema.extend(holdingQuerySchema.shape);
export type DistributionsQuery = z.infer<typeof distributionsQuerySchema>;

export const dividendChoiceSchema = z.object({ dividendMode: z.enum(DIVIDEND_MODES) });
export type DividendChoice = z.infer<typeof dividendChoiceSchema>;
