import { sellableUnits } from '@hecang/domain/holding/lot.rules';
import type { Stake } from '@hecang/domain/portfolio/portfolio.schema';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { keyText, type HoldingKey } from '../holding/holding.rules';
import { findLots } from '../holding/lot.queries';
import { valueHoldings } from '../holding/value-holdings';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import type { StakeKey } from './follow.queries';
import { findLegs, findOpenTrades } from './stake.queries';

const stakeText = ({ userId, portfolioId }: Omit<HoldingKey, 'fundCode'>): string =>
  `${userId}:${portfolioId}`;

/** What investors have in portfolios, valued at the latest NAVs and ready to be sold now. */
@Injectable()
export class Stakes {
  constructor(
    private readonly clock: Clock,
    private readonly calendar: Calendar,
  ) {}

  async read(tx: Transaction, key: StakeKey): Promise<Stake> {
    return (await this.load(tx, [key]))(key);
  }

  async load(tx: Transaction, keys: readonly StakeKey[]): Promise<(key: StakeKey) => Stake> {
    const tradeDate = this.calendar.trading.tradeDateAt(this.clock.now());
    const [stored, trades] = await Promise.all([findLegs(tx, keys), findOpenTrades(tx, keys)]);
    const [valued, allLots] = await Promise.all([
      valueHoldings(tx, stored, this.calendar.today()),
      findLots(tx, stored),
    ]);
    const lots = groupBy(allLots, keyText);
    const details = valued.map((holding) => {
      const leg = { lots: lots.get(keyText(holding)) ?? [], ...holding };
      return { sellableUnits: sellableUnits(leg, leg.terms.holdingDays, tradeDate), ...leg };
    });
    const legs = groupBy(details, stakeText);
    const openTrades = groupBy(trades, stakeText);
    return (key) => ({
      legs: legs.get(stakeText(key)) ?? [],
      openTradeId: openTrades.get(stakeText(key))?.[0]?.id ?? null,
    });
  }
}
