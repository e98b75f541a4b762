import { sum, toMoney } from '@hecang/domain/number/decimal';
import type { OrderRequest, RedeemRequest } from '@hecang/domain/order/order-request.schema';
import type { Move } from '@hecang/domain/portfolio/moves.rules';
import type { PortfolioTrade } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { groupBy } from '../platform/group-by';
import type { LegFigures, NewTrade, StoredTrade } from './trade.queries';

/** `fundName` is that of the fund which a refusal of the order would be about. */
export type LegOrder = OrderRequest & { fundName: string };

/** A trade that is not stored yet, with the orders that it is made of. */
export interface TradeDraft extends NewTrade {
  orders: LegOrder[];
}

export type SummedTrade<Leg = LegFigures> = StoredTrade &
  Pick<PortfolioTrade, 'status' | 'amount' | 'fee'> & { legs: Leg[] };

export const redemptionOf = (
  { leg: { fundCode, fundName }, units }: Move,
  { destination, cardId }: Pick<RedeemRequest, 'destination' | 'cardId'>,
): LegOrder => ({ kind: 'redeem', fundCode, fundName, units, destination, cardId });

function statusOf(legs: readonly LegFigures[]): PortfolioTrade['status'] {
  const statuses = new Set(legs.map((leg) => leg.status));
  if (statuses.has('submitted')) return 'submitted';
  if (statuses.has('confirmed')) return 'confirmed';
  return statuses.size > 1 ? 'partial' : (legs[0]?.status ?? 'settled');
}

function summed<Leg extends LegFigures>(trade: StoredTrade, legs: Leg[]): SummedTrade<Leg> {
  const status = statusOf(legs);
  const counted = legs
    .filter((leg) => leg.side === (trade.kind === 'buy' ? 'buy' : 'sell'))
    .filter((leg) => leg.status !== 'failed' || status === 'failed');
  const amount = toMoney(sum(counted.map((leg) => leg.amount ?? leg.estimatedAmount ?? 0)));
  return { ...trade, legs, status, amount, fee: toMoney(sum(legs.map((leg) => leg.fee))) };
}

/** Gives each trade its legs, and the status and totals that follow from them. */
export function withLegs<Leg extends LegFigures>(
  trades: readonly StoredTrade[],
  legs: readonly Leg[],
): SummedTrade<Leg>[] {
  const byTrade = groupBy(legs, (leg) => leg.parentId);
  return trades.map((trade) => summed(trade, byTrade.get(trade.id) ?? []));
}
