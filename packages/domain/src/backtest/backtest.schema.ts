import { z } from 'zod';
import { dateSchema } from '../calendar/calendar.schema';
import { amountSchema, decimalSchema } from '../number/decimal.schema';
import { DAY_ISSUE, daySchema, frequencySchema } from '../plan/plan-request.schema';
import { hasValidDay } from '../plan/schedule.rules';

const MONTHS_FAULT = '回测时长须为 1 至 120 个月';

export const backtestQuerySchema = z
  .object({
    amount: amountSchema,
    frequency: frequencySchema,
    day: z.preprocess(Number, daySchema).default(0),
    months: z.preprocess(Number, z.int(MONTHS_FAULT).min(1, MONTHS_FAULT).max(120, MONTHS_FAULT)),
    dividendMode: z.enum(['cash', 'reinvest'], '请选择分红方式').default('cash'),
  })
  .refine(hasValidDay, DAY_ISSUE);
export type BacktestQuery = z.infer<typeof backtestQuerySchema>;

const backtestOutcomeSchema = z
  .object({
    units: decimalSchema,
    marketValue: decimalSchema,
    /** Paid in cash or reinvested. */
    dividends: decimalSchema,
    subscriptionFees: decimalSchema,
    /** What selling everything on the last day would cost. It is not taken out of the profit. */
    redemptionFee: decimalSchema,
    profit: decimalSchema,
    totalReturn: decimalSchema,
    /** Money-weighted. Null over less than 90 days. */
    yearlyReturn: decimalSchema.nullable(),
  })
  .meta({ id: 'BacktestOutcome' });
export type BacktestOutcome = z.infer<typeof backtestOutcomeSchema>;

const backtestResultSchema = z.object({
  /** The first run, and the latest NAV. */
  from: dateSchema,
  to: dateSchema,
  /** The fund is younger than the span that was asked for. */
  shortened: z.boolean(),
  runCount: z.number(),
  invested: decimalSchema,
  plan: backtestOutcomeSchema,
  /** The same total, all bought on the day of the first run. */
  lumpSum: backtestOutcomeSchema,
  /** Profit over the money put in by then, on evenly spaced days and the last. */
  points: z.array(z.object({ date: dateSchema, plan: decimalSchema, lumpSum: decimalSchema })),
});
export type BacktestResult = z.infer<typeof backtestResultSchema>;

/** There is no result when no run falls within the fund's history. */
export const backtestSchema = z
  .object({ result: backtestResultSchema.nullable() })
  .meta({ id: 'Backtest' });
export type Backtest = z.infer<typeof backtestSchema>;

export const holdingOddsSchema = z
  .object({
    months: z.number(),
    /** How many past days began a holding of this length. With too few, the rest is null. */
    periods: z.number(),
    profitShare: decimalSchema.nullable(),
    averageReturn: decimalSchema.nullable(),
    worstReturn: decimalSchema.nullable(),
  })
  .meta({ id: 'HoldingOdds' });
export type HoldingOdds = z.infer<typeof holdingOddsSchema>;
