import { quoteMoves } from '@hecang/domain/portfolio/moves.rules';
import type { RebalancePreview } from '@hecang/domain/portfolio/portfolio-trade.schema';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { StakeKey } from './follow.queries';
import { riskBought } from './rebalance-standing.rules';
import { Rebalances } from './rebalances';

@Injectable()
export class PreviewRebalanceUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly calendar: Calendar,
    private readonly rebalances: Rebalances,
  ) {}

  async execute(key: StakeKey): Promise<RebalancePreview> {
    const plan = await this.db.snapshot((tx) => this.rebalances.planOne(tx, key));
    const calendar = this.calendar.trading;
    const timing = { calendar, tradeDate: calendar.tradeDateAt(this.clock.now()) };
    const quote = plan.moves.length > 0 ? quoteMoves(plan.moves, timing) : null;
    return { ...plan, riskLevel: riskBought(plan) ?? null, quote };
  }
}
