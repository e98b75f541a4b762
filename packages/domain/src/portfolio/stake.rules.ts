import Big from 'big.js';
import type { Holding } from '../holding/holding.schema';
import { unitsIn } from '../holding/lot.rules';
import { sum, toMoney, type Decimal } from '../number/decimal';
import type { OwnPortfolio, Stake } from './portfolio.schema';

type Summed = 'cost' | 'marketValue' | 'holdingProfit' | 'totalProfit';
export type StakeTotals = Record<Summed, Decimal> & Pick<Holding, 'holdingReturn'>;

/** A portfolio's legs as one position. */
export function stakeTotals(legs: readonly Holding[]): StakeTotals {
  const total = (figure: Summed): Decimal => toMoney(sum(legs.map((leg) => leg[figure] ?? 0)));
  const [cost, holdingProfit] = [total('cost'), total('holdingProfit')];
  return {
    cost,
    holdingProfit,
    holdingReturn: Big(cost).gt(0) ? Big(holdingProfit).div(cost).toFixed() : null,
    marketValue: total('marketValue'),
    totalProfit: total('totalProfit'),
  };
}

/** It has no units, and none on the way. */
export const isEmptyStake = ({ legs, openTradeId }: Stake): boolean =>
  openTradeId === null && unitsIn(legs).eq(0);

export const awaitsRebalance = ({ held, followedVersion, version }: OwnPortfolio): boolean =>
  held && followedVersion < version;
