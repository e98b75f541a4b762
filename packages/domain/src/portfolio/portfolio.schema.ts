import { z } from 'zod';
import { riskLevelSchema } from '../account/account.schema';
import { passwordProofSchema } from '../account/trade-proof.schema';
import { idSchema } from '../api/id.schema';
import { optionalParam, pageQuerySchema } from '../api/page.schema';
import { dateSchema } from '../calendar/calendar.schema';
import { fundTermsSchema } from '../fund/fund-terms.schema';
import { indexNameSchema } from '../fund/quote.schema';
import { holdingDetailSchema } from '../holding/holding.schema';
import { decimalSchema, figureSchema } from '../number/decimal.schema';

export const institutionSchema = z
  .object({ id: z.string(), name: z.string(), introduction: z.string() })
  .meta({ id: 'Institution' });
export type Institution = z.infer<typeof institutionSchema>;

const componentSchema = z.object({ fundCode: z.string(), weight: decimalSchema });
export type Component = z.infer<typeof componentSchema>;

/** A portfolio as its latest version has it. */
export const portfolioTermsSchema = z.object({
  id: z.string(),
  name: z.string(),
  description: z.string(),
  institutionId: z.string(),
  institution: z.string(),
  riskLevel: riskLevelSchema,
  minAmount: decimalSchema,
  onSale: z.boolean(),
  version: z.number(),
  publishedOn: dateSchema,
  /** Heaviest first. */
  components: z.array(componentSchema),
});
export type PortfolioTerms = z.infer<typeof portfolioTermsSchema>;

export const portfolioSchema = portfolioTermsSchema
  .extend({ yearReturn: figureSchema, totalReturn: figureSchema, maxDrawdown: figureSchema })
  .meta({ id: 'Portfolio' });
export type Portfolio = z.infer<typeof portfolioSchema>;

export const portfolioDetailSchema = portfolioSchema
  .extend({
    introduction: z.string(),
    funds: z.array(fundTermsSchema.extend({ weight: decimalSchema })),
    reasonNotBuyable: z.string().nullable(),
  })
  .meta({ id: 'PortfolioDetail' });
export type PortfolioDetail = z.infer<typeof portfolioDetailSchema>;

export const portfolioVersionSchema = z
  .object({
    version: z.number(),
    publishedOn: dateSchema,
    reason: z.string(),
    /** Each fund of this version or the one before it, with its weight in both. */
    changes: z.array(
      z.object({ code: z.string(), name: z.string(), from: decimalSchema, to: decimalSchema }),
    ),
  })
  .meta({ id: 'PortfolioVersion' });
export type PortfolioVersion = z.infer<typeof portfolioVersionSchema>;

export const portfolioChartSchema = z
  .object({
    index: indexNameSchema.nullable(),
    /** Oldest first. Both returns count from the first point. */
    points: z.array(
      z.object({ date: dateSchema, totalReturn: figureSchema, indexReturn: figureSchema }),
    ),
    rebalanceDates: z.array(dateSchema),
  })
  .meta({ id: 'PortfolioChart' });
export type PortfolioChart = z.infer<typeof portfolioChartSchema>;

export const portfoliosQuerySchema = pageQuerySchema.extend({
  risk: optionalParam(riskLevelSchema),
  institutionId: optionalParam(idSchema),
});
export type PortfoliosQuery = z.infer<typeof portfoliosQuerySchema>;

export const portfolioFollowSchema = z
  .object({
    userId: z.string(),
    portfolioId: z.string(),
    following: z.boolean(),
    autoFollow: z.boolean(),
    /** The version that the investor's units were last brought to. */
    followedVersion: z.number(),
    /** When the investor wants to be reminded to follow the latest version. */
    remindOn: dateSchema.nullable(),
  })
  .meta({ id: 'PortfolioFollow' });
export type PortfolioFollow = z.infer<typeof portfolioFollowSchema>;

/** One that the investor follows, holds or once held. */
export const ownPortfolioSchema = portfolioSchema
  .extend({ ...portfolioFollowSchema.shape, held: z.boolean() })
  .meta({ id: 'OwnPortfolio' });
export type OwnPortfolio = z.infer<typeof ownPortfolioSchema>;

export const followRequestSchema = passwordProofSchema.extend({
  autoFollow: z.boolean('请选择是否自动跟随调仓'),
});
export type FollowRequest = z.infer<typeof followRequestSchema>;

export const rebalanceReminderSchema = portfolioFollowSchema.pick({ remindOn: true });
export type RebalanceReminder = z.infer<typeof rebalanceReminderSchema>;

/** What one investor has in one portfolio. */
export const stakeSchema = z
  .object({
    /** Those that were sold out are included, since their profit still counts. */
    legs: z.array(holdingDetailSchema),
    /** The newest trade that has a leg still unconfirmed. */
    openTradeId: z.string().nullable(),
  })
  .meta({ id: 'Stake' });
export type Stake = z.infer<typeof stakeSchema>;
