import { exceedsRisk, type RiskLevel } from '@hecang/domain/account/risk.rules';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { dayText } from '@hecang/domain/calendar/date-text';
import { sellableFrom, takeFromLots, unitsIn } from '@hecang/domain/holding/lot.rules';
import type { Move, MovesPlan } from '@hecang/domain/portfolio/moves.rules';
import type { RebalancePreview } from '@hecang/domain/portfolio/portfolio-trade.schema';
import type { PortfolioTerms, Stake } from '@hecang/domain/portfolio/portfolio.schema';
import { planRebalance, type Target } from '@hecang/domain/portfolio/rebalance.rules';
import { isEmptyStake } from '@hecang/domain/portfolio/stake.rules';
import { highestRisk } from '@hecang/domain/portfolio/weights.rules';
import type { StakeKey } from './follow.queries';
import { redemptionOf, type LegOrder, type TradeDraft } from './trade.rules';

/** An investor, and the version that they may be behind. */
export interface Follower
  extends StakeKey, Pick<PortfolioTerms, 'name' | 'version' | 'components'> {
  followedVersion: number;
}

export type Standing = MovesPlan & Pick<RebalancePreview, 'state' | 'waitsFor' | 'openTradeId'>;

/** The first day on which every unit that these moves take can be sold. */
function sellableOn(moves: readonly Move[]): BusinessDate | undefined {
  const days = moves.flatMap(({ leg }) => {
    const { taken } = takeFromLots(leg.lots, unitsIn(moves.filter((move) => move.leg === leg)));
    return taken.map((lot) => sellableFrom(lot, leg.terms.holdingDays));
  });
  return days.sort().at(-1);
}

export function standingOf(
  follower: Follower,
  { stake, targets, tradeDate }: { stake: Stake; targets: Target[]; tradeDate: BusinessDate },
): Standing {
  const idle = { moves: [], note: null, waitsFor: null, openTradeId: stake.openTradeId };
  if (isEmptyStake(stake)) return { ...idle, state: 'notHeld' };
  if (follower.followedVersion === follower.version) return { ...idle, state: 'followed' };
  if (stake.openTradeId !== null) {
    return { ...idle, state: 'waiting', waitsFor: '组合中还有交易待确认，确认后才能调仓' };
  }
  const plan = { ...idle, ...planRebalance(stake.legs, targets) };
  const firstDay = sellableOn(plan.moves) ?? tradeDate;
  if (firstDay <= tradeDate) return { ...plan, state: 'due' };
  return { ...plan, state: 'waiting', waitsFor: `部分份额${dayText(firstDay)}起才能转出` };
}

export const riskBought = ({ moves }: MovesPlan): RiskLevel | undefined =>
  highestRisk(moves.flatMap((move) => move.target ?? []));

function orderFor(move: Move, confirmedRisk: RiskLevel | undefined): LegOrder {
  const { leg, units, target } = move;
  if (!target) return redemptionOf(move, { destination: 'cash' });
  return {
    kind: 'convert',
    fundCode: leg.fundCode,
    fundName: target.name,
    units,
    targetFundCode: target.code,
    riskConfirmed: confirmedRisk && !exceedsRisk(target.riskLevel, confirmedRisk),
  };
}

export const rebalanceDraft = <Due extends Follower & Standing>(
  due: Due,
  confirmedRisk: RiskLevel | undefined,
): Due & TradeDraft => ({
  ...due,
  kind: 'rebalance',
  fromVersion: due.followedVersion,
  orders: due.moves.map((move) => orderFor(move, confirmedRisk)),
});
