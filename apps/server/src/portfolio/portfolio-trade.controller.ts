import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  buyPortfolioSchema,
  portfolioTradeSchema,
  rebalanceRequestSchema,
  sellPortfolioSchema,
  type BuyPortfolioRequest,
  type PortfolioTrade,
  type RebalanceRequest,
  type SellPortfolioRequest,
} from '@hecang/domain/portfolio/portfolio-trade.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { IdempotencyKey, IdParam, Replies } from '../platform/http/route.decorators';
import { BuyPortfolioUseCase } from './buy-portfolio.usecase';
import { CancelTradeUseCase } from './cancel-trade.usecase';
import { FollowRebalanceUseCase } from './follow-rebalance.usecase';
import { readLegsOf, readTrade } from './read-trades';
import { SellPortfolioUseCase } from './sell-portfolio.usecase';
import { listTrades } from './trade.queries';

@Controller()
export class PortfolioTradeController {
  constructor(
    private readonly db: Database,
    private readonly buy: BuyPortfolioUseCase,
    private readonly sell: SellPortfolioUseCase,
    private readonly rebalance: FollowRebalanceUseCase,
    private readonly cancel: CancelTradeUseCase,
  ) {}

  @Post('portfolios/:id/buy')
  @ActiveInvestor()
  @Replies(portfolioTradeSchema)
  async buyPortfolio(
    @UserId() userId: string,
    @IdParam() id: string,
    @IdempotencyKey() key: string,
    @Body({ schema: buyPortfolioSchema }) body: BuyPortfolioRequest,
  ): Promise<PortfolioTrade> {
    return readTrade(this.db, userId, await this.buy.execute(id, { userId, key, body }));
  }

  @Post('portfolios/:id/sell')
  @ActiveInvestor()
  @Replies(portfolioTradeSchema)
  async sellPortfolio(
    @UserId() userId: string,
    @IdParam() id: string,
    @IdempotencyKey() key: string,
    @Body({ schema: sellPortfolioSchema }) body: SellPortfolioRequest,
  ): Promise<PortfolioTrade> {
    return readTrade(this.db, userId, await this.sell.execute(id, { userId, key, body }));
  }

  @Post('portfolios/:id/rebalance')
  @ActiveInvestor()
  @Replies(portfolioTradeSchema)
  async followRebalance(
    @UserId() userId: string,
    @IdParam() id: string,
    @IdempotencyKey() key: string,
    @Body({ schema: rebalanceRequestSchema }) body: RebalanceRequest,
  ): Promise<PortfolioTrade> {
    return readTrade(this.db, userId, await this.rebalance.execute(id, { userId, key, body }));
  }

  @Get('portfolios/:id/trades')
  @SignedIn()
  @Replies(pageSchema(portfolioTradeSchema))
  async listPortfolioTrades(
    @UserId() userId: string,
    @IdParam() portfolioId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<PortfolioTrade>> {
    const trades = await listTrades(this.db, { userId, portfolioId }, cursor);
    return pageById(await readLegsOf(this.db, userId, trades));
  }

  @Get('portfolio-trades/:id')
  @SignedIn()
  @Replies(portfolioTradeSchema)
  getPortfolioTrade(@UserId() userId: string, @IdParam() id: string): Promise<PortfolioTrade> {
    return readTrade(this.db, userId, id);
  }

  @Post('portfolio-trades/:id/cancel')
  @ActiveInvestor()
  @Replies(portfolioTradeSchema)
  async cancelPortfolioTrade(
    @UserId() userId: string,
    @IdParam() id: string,
  ): Promise<PortfolioTrade> {
    await this.cancel.execute(userId, id);
    return readTrade(this.db, userId, id);
  }
}
