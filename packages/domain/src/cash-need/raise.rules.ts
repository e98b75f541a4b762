import type Big from 'big.js';
import { larger, smaller, toMoney } from '../number/decimal';
import { cheapestMix } from './cheapest-mix';
import { DUST } from './mix';
import { offerOf, salesOf, type PlannedSale } from './offer.rules';
import type { Stock } from './stock.rules';
import { planWithdrawals, totalOf, type Inflow, type Timing } from './withdrawal.rules';

/** Proceeds this far below an amount still round up to it. */
const ROUNDS_UP = 0.0049;
const MAX_ATTEMPTS = 8;

export interface Sources {
  inflows: readonly Inflow[];
  stocks: readonly Stock[];
}

export interface Raised {
  sales: PlannedSale[];
  /** What reaches the bank in time, which is never more than was wanted. */
  amount: Big;
  isProven: boolean;
}

export const proceedsOf = ({ dates, proceeds }: PlannedSale): Inflow => ({
  date: dates.settleDate,
  amount: proceeds,
});

/** Money that needs no sale is free, so it goes first. Sales raise the rest for the lowest fee. */
export function raise(timing: Timing, { inflows, stocks }: Sources, wanted: Big): Raised {
  const inTime = (more: readonly Inflow[]): Big =>
    totalOf(planWithdrawals(timing, [...inflows, ...more], wanted));
  const free = inTime([]);
  if (free.eq(wanted)) return { sales: [], amount: free, isProven: true };

  const lastConfirmDate = timing.calendar.onOrBefore(timing.deadline);
  const room = inTime([{ date: lastConfirmDate, amount: toMoney(wanted) }]).minus(free);
  const offers = stocks.map((stock) => offerOf(timing, stock));
  const tranches = offers.flatMap((offer) => offer.tranches);
  const goal = { wanted: wanted.minus(free).toNumber() - ROUNDS_UP, room: room.toNumber() };
  for (let attempt = 1; ; attempt += 1) {
    const { mix, isProven } = cheapestMix(tranches, goal);
    const sales = offers.flatMap((offer) => salesOf(mix, offer));
    const amount = inTime(sales.map(proceedsOf));
    // Each lot's fee is rounded, which can leave the goal, or a full cap, a few fen short.
    const short = wanted.minus(amount);
    const capped = totalOf(sales.filter((sale) => sale.isCapped).map(proceedsOf));
    const spareRoom =
      mix.room > DUST ? 0 : smaller(short, larger(room.minus(capped), 0)).toNumber();
    const isAllThereIs = mix.short > DUST && spareRoom === 0;
    if (short.eq(0) || isAllThereIs || attempt === MAX_ATTEMPTS) return { sales, amount, isProven };
    goal.wanted += short.toNumber() * attempt;
    goal.room += spareRoom * attempt;
  }
}
