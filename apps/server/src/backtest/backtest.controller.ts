import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  backtestQuerySchema,
  backtestSchema,
  holdingOddsSchema,
  type Backtest,
  type BacktestQuery,
  type HoldingOdds,
} from '@hecang/domain/backtest/backtest.schema';
import { BEFORE_ANY_FUND } from '@hecang/domain/fund/period.rules';
import { Controller, Get, Query } from '@nestjs/common';
import { GuestOrSignedIn, UserId } from '../auth/session.decorators';
import { Catalogue } from '../catalogue/catalogue';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { Replies, FundCode } from '../platform/http/route.decorators';
import { BacktestPlanUseCase } from './backtest-plan.usecase';
import { readFundPast } from './fund-past';
import { holdingOdds } from './holding-odds.rules';

@GuestOrSignedIn()
@Controller('funds/:code')
export class BacktestController {
  constructor(
    private readonly db: Database,
    private readonly catalogue: Catalogue,
    private readonly backtest: BacktestPlanUseCase,
  ) {}

  @Get('backtest')
  @Replies(backtestSchema)
  async getBacktest(
    @FundCode() code: string,
    @Query({ schema: backtestQuerySchema }) query: BacktestQuery,
    @UserId() userId?: string,
  ): Promise<Backtest> {
    return this.backtest.execute(await this.catalogue.require(userId, code), query);
  }

  @Get('holding-odds')
  @Replies(pageSchema(holdingOddsSchema))
  async listHoldingOdds(
    @FundCode() code: string,
    @UserId() userId?: string,
  ): Promise<Page<HoldingOdds>> {
    const fund = await this.catalogue.require(userId, code);
    return wholePage(holdingOdds(await readFundPast(this.db, fund, BEFORE_ANY_FUND)));
  }
}
