import { dateOf, instantAt } from '@hecang/domain/calendar/business-date';
import { showsEstimates } from '@hecang/domain/fund/estimate.rules';
import type { NewEstimate, NewIndexQuote } from '@hecang/domain/fund/quote.schema';
import { INDICES } from './indices';
import type { InventedMarket } from './invented-market';
import { levelAt, walk, type Motion } from './motion';

/** The session's own ups and downs are a walk of this many steps, one every few seconds. */
const STEPS_A_SESSION = 4_000;
const WOBBLE = 0.02;

export interface LiveQuotes {
  estimates: NewEstimate[];
  indexQuotes: NewIndexQuote[];
}

/** Prices wander from the last close to the one that today will have. Undefined out of hours. */
export function liveQuotes(market: InventedMarket, now: Date): LiveQuotes | undefined {
  const { trading } = market.calendar;
  if (!showsEstimates(trading, now)) return undefined;
  const today = dateOf(now);
  const [opens, closes] = [
    instantAt(today, '09:30').getTime(),
    instantAt(today, '15:00').getTime(),
  ];
  const progress = (now.getTime() - opens) / (closes - opens);

  const lastClose = trading.addTradingDays(today, -1);
  const [from, to] = [market.stepOn(lastClose), market.stepOn(today)];
  const moment = (to + progress) * STEPS_A_SESSION;
  function growthOf(motion: Motion): number {
    let wobble = 0;
    for (const { seed, volatility } of motion.factors) wobble += volatility * walk(-seed, moment);
    const trend = (levelAt(motion, to) / levelAt(motion, from)) ** Math.sqrt(progress);
    return trend * (1 + WOBBLE * wobble * Math.sqrt(1 - progress));
  }

  const at = now.toISOString();
  return {
    estimates: market.funds
      .filter(({ type }) => type !== 'money' && type !== 'private')
      .map((fund) => {
        const estimate = market.historyOf(fund, lastClose).navOn(lastClose) * growthOf(fund.motion);
        return { fundCode: fund.code, estimate: estimate.toFixed(4), estimateAt: at };
      }),
    indexQuotes: Object.values(INDICES).map((index) => {
      const quote = market.indexLevel(index, lastClose) * growthOf(index.motion);
      return { indexCode: index.code, quote: quote.toFixed(2), quoteAt: at };
    }),
  };
}
