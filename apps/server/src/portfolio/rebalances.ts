import { oldestFreshNavDate, reasonNotBuyable } from '@hecang/domain/fund/fund-terms.rules';
import { sum } from '@hecang/domain/number/decimal';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { NotifyUseCase } from '../notification/notify.usecase';
import { findDayPurchases } from '../order/order.queries';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import { findFollow, setFollowedVersions, type StakeKey } from './follow.queries';
import { PlaceTradesUseCase, type TradePlacement } from './place-trades.usecase';
import { rebalancePlacedNotice } from './portfolio-notice.rules';
import { standingOf, type Follower, type Standing } from './rebalance-standing.rules';
import { requirePortfolio } from './require-portfolio';
import { Stakes } from './stakes';
import type { TradeDraft } from './trade.rules';
import { loadWeightedFunds } from './weighted-funds';

/** What the preview, the investor's own tap and auto-follow all plan and place a rebalance with. */
@Injectable()
export class Rebalances {
  constructor(
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly stakes: Stakes,
    private readonly placeTrades: PlaceTradesUseCase,
    private readonly notify: NotifyUseCase,
  ) {}

  async planOne(
    tx: Transaction,
    key: StakeKey,
    seenVersion?: number,
  ): Promise<Follower & Standing> {
    const [{ name, version, components }, follow] = await Promise.all([
      requirePortfolio(tx, key.portfolioId, seenVersion),
      findFollow(tx, key),
    ]);
    const followedVersion = follow?.followedVersion ?? version;
    const follower = { ...key, name, version, components, followedVersion };
    return { ...follower, ...(await this.plan(tx, [follower]))(follower) };
  }

  async plan(
    tx: Transaction,
    followers: readonly Follower[],
  ): Promise<(follower: Follower) => Standing> {
    const [calendar, today] = [this.calendar.trading, this.calendar.today()];
    const tradeDate = calendar.tradeDateAt(this.clock.now());
    const freshSince = oldestFreshNavDate(calendar, today);
    const stakeOf = await this.stakes.load(tx, followers);
    const fundsOf = await loadWeightedFunds(tx, followers, today);
    const capped = followers.flatMap(fundsOf).flatMap((fund) => (fund.dailyCap ? fund.code : []));
    const userIds = followers.map((follower) => follower.userId);
    const purchases = await findDayPurchases(tx, userIds, [...new Set(capped)], tradeDate);
    const bought = groupBy(purchases, ({ userId, fundCode }) => `${userId}:${fundCode}`);

    return (follower) => {
      const targets = fundsOf(follower).map((fund) => ({
        fund,
        weight: fund.weight,
        reasonNotBuyable: reasonNotBuyable(fund, freshSince),
        bought: sum(bought.get(`${follower.userId}:${fund.code}`)?.map((buy) => buy.amount) ?? []),
      }));
      return standingOf(follower, { stake: stakeOf(follower), targets, tradeDate });
    };
  }

  async place<Draft extends Follower & TradeDraft>(
    tx: Transaction,
    drafts: readonly Draft[],
  ): Promise<TradePlacement<Draft>> {
    const placement = await this.placeTrades.execute(tx, drafts);
    const notices = [...placement.placed]
      .filter(([draft]) => draft.automatic || draft.note)
      .map(([draft, id]) => rebalancePlacedNotice(draft, id));
    await setFollowedVersions(tx, [...placement.placed.keys()]);
    await this.notify.execute(tx, notices);
    return placement;
  }
}
