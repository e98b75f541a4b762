import type Big from 'big.js';
import { larger, smaller, toMoney } from '../number/decimal';
import { cheapestMix } from './cheapest-mix';
import { DUST, Mix, type Goal, type Tranche } from './mix';
import { offerOf, salesOf, type Offer, type PlannedSale } from './offer.rules';
import type { Stock } from './stock.rules';
import { planWithdrawals, totalOf, type Inflow, type Timing } from './withdrawal.rules';

/** Proceeds this far below an amount still round up to it. */
const ROUNDS_UP = 0.0049;
/** Yuan. Even thousands of rounded fees stay this close to their unrounded sum. */
const ROUNDING_MARGIN = 5;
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

/** What is left for sales once the money that needs none, which is free, has been used. */
interface Task {
  /** What reaches the bank in time with these proceeds. */
  inTime: (proceeds: readonly Inflow[]) => Big;
  room: Big;
  offers: Offer[];
  tranches: Tranche[];
  goal: Goal;
}

function taskOf(timing: Timing, { inflows, stocks }: Sources, wanted: Big): Task {
  const inTime: Task['inTime'] = (proceeds) =>
    totalOf(planWithdrawals(timing, [...inflows, ...proceeds], wanted));
  const free = inTime([]);
  const lastConfirmDate = timing.calendar.onOrBefore(timing.deadline);
  const room = inTime([{ date: lastConfirmDate, amount: toMoney(wanted) }]).minus(free);
  const offers = free.eq(wanted) ? [] : stocks.map((stock) => offerOf(timing, stock));
  const goal = { wanted: wanted.minus(free).toNumber() - ROUNDS_UP, room: room.toNumber() };
  return { inTime, room, offers, tranches: offers.flatMap((offer) => offer.tranches), goal };
}

/** The sales that bring the most of `wanted` in time, for the lowest fee. */
export function raise(timing: Timing, sources: Sources, wanted: Big): Raised {
  const { inTime, room, offers, tranches, goal } = taskOf(timing, sources, wanted);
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

/** Bounds settle all but the close cases, which spares the search and the pricing. */
export function canRaise(timing: Timing, sources: Sources, wanted: Big): boolean {
  const { tranches, goal } = taskOf(timing, sources, wanted);
  const reaches = (extra: number, room: number): boolean =>
    new Mix(tranches, { wanted: goal.wanted + extra, room }).short <= DUST;
  if (reaches(ROUNDING_MARGIN, 0)) return true;
  return reaches(-ROUNDING_MARGIN, goal.room) && raise(timing, sources, wanted).amount.eq(wanted);
}
