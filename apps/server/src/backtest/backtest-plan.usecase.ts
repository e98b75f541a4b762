import { reasonNoBacktest } from '@hecang/domain/backtest/backtest.rules';
import type { Backtest, BacktestQuery } from '@hecang/domain/backtest/backtest.schema';
import { addMonths } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import type { Listing } from '../catalogue/load-listings';
import { Database } from '../platform/database/database';
import { refuseFault } from '../platform/http/refusal';
import { readFundPast } from './fund-past';
import { replayPlan } from './replay-plan.rules';

@Injectable()
export class BacktestPlanUseCase {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
  ) {}

  async execute(fund: Listing, { months, ...plan }: BacktestQuery): Promise<Backtest> {
    refuseFault('NO_BACKTEST', reasonNoBacktest(fund));
    if (fund.navDate === null) return { result: null };
    const start = addMonths(fund.navDate, -months);
    const past = await readFundPast(this.db, fund, start);
    return { result: replayPlan(past, { ...plan, start, calendar: this.calendar.trading }) };
  }
}
