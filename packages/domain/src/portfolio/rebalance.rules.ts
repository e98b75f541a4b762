import Big from 'big.js';
import type { FundTerms } from '../fund/fund-terms.schema';
import type { HoldingDetail } from '../holding/holding.schema';
import { larger, quotient, smaller, sum, toUnits, yuan, type Decimal } from '../number/decimal';
import { isStuck, stuckNote, type Move, type MovesPlan } from './moves.rules';
import { namingFund, splitByWeight } from './weights.rules';

/** In yuan. It is also kept clear of a daily cap, which the rounding of units could overstep. */
const SMALLEST_MOVE = 1;

/** A fund of the version to be followed. */
export interface Target {
  fund: FundTerms;
  weight: Decimal;
  reasonNotBuyable: string | null;
  /** What the investor's other orders of this trade date have taken of its daily cap. */
  bought: Big.BigSource;
}

interface Surplus {
  leg: HoldingDetail;
  amount: Big;
  isDropped: boolean;
}

/** Where money goes: into a fund, or to cash, with a note of why. */
interface Outlet {
  amount: Big;
  target?: FundTerms;
  note?: string;
}

type Spanned<Item> = Item & { from: Big; to: Big };

const valueOf = (leg: HoldingDetail | undefined): Big => Big(leg?.marketValue ?? 0);

function outletsOf({ fund, reasonNotBuyable, bought }: Target, amount: Big): Outlet[] {
  if (reasonNotBuyable) {
    const note = `${namingFund(reasonNotBuyable, fund.name)}，本应买入的部分转入活钱仓。`;
    return [{ amount, note }];
  }
  if (fund.dailyCap === null) return [{ amount, target: fund }];
  const allowed = smaller(amount, larger(Big(fund.dailyCap).minus(bought).minus(SMALLEST_MOVE), 0));
  const note = `成分基金「${fund.name}」每日限购 ${yuan(fund.dailyCap)}，超出的部分转入活钱仓。`;
  return [
    { amount: allowed, target: fund },
    { amount: amount.minus(allowed), note },
  ];
}

/** Surpluses and outlets are laid along the same line, and each overlap is one order. */
function endToEnd<Item extends { amount: Big }>(items: readonly Item[]): Spanned<Item>[] {
  let to = Big(0);
  return [...items]
    .sort((a, b) => b.amount.cmp(a.amount))
    .map((item) => ({ ...item, from: to, to: (to = to.plus(item.amount)) }));
}

function movesOf(surplus: Spanned<Surplus>, outlets: readonly Spanned<Outlet>[]): Move[] {
  const { leg, isDropped } = surplus;
  const parts = outlets
    .map(({ target, from, to }) => ({
      target,
      weight: smaller(to, surplus.to).minus(larger(from, surplus.from)),
    }))
    .filter(({ weight }) => weight.gte(SMALLEST_MOVE));
  if (parts.length === 0) return isDropped ? [{ leg, units: leg.units }] : [];
  const moved = sum(parts.map(({ weight }) => weight));
  const units = isDropped ? leg.units : toUnits(quotient(moved.times(leg.units), valueOf(leg), 2));
  return splitByWeight(units, parts)
    .filter(({ share }) => Big(share).gt(0))
    .map(({ target, share }) => ({ leg, target, units: share }));
}

/** The conversions that take these legs to the targets' weights, for the differences only. */
export function planRebalance(
  legs: readonly HoldingDetail[],
  targets: readonly Target[],
): MovesPlan {
  const wanted = splitByWeight(sum(legs.map(valueOf)), targets);
  const surpluses = legs.flatMap((leg) => {
    const share = wanted.find(({ fund }) => fund.code === leg.fundCode)?.share;
    const surplus = { leg, amount: valueOf(leg).minus(share ?? 0), isDropped: !share };
    return (share ? surplus.amount : Big(leg.units)).gt(0) ? [surplus] : [];
  });
  const shortfalls = wanted.flatMap((target) => {
    const leg = legs.find(({ fundCode }) => fundCode === target.fund.code);
    const weight = Big(target.share).minus(valueOf(leg));
    return weight.gt(0) ? [{ target, weight }] : [];
  });

  // What a stuck leg cannot raise, every shortfall goes without in proportion.
  const sellable = surpluses.filter(({ leg }) => !isStuck(leg));
  const outlets = splitByWeight(sum(sellable.map(({ amount }) => amount)), shortfalls)
    .flatMap(({ target, share }) => outletsOf(target, Big(share)))
    .filter(({ amount }) => amount.gte(SMALLEST_MOVE));
  const line = endToEnd(outlets);
  const stuck = surpluses.map(({ leg }) => leg).filter(isStuck);
  return {
    moves: endToEnd(sellable).flatMap((surplus) => movesOf(surplus, line)),
    note: [...stuck.map(stuckNote), ...outlets.flatMap(({ note }) => note ?? [])].join('') || null,
  };
}
