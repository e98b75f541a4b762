import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  rebalancePreviewSchema,
  type RebalancePreview,
} from '@hecang/domain/portfolio/portfolio-trade.schema';
import {
  followRequestSchema,
  ownPortfolioSchema,
  portfolioFollowSchema,
  rebalanceReminderSchema,
  stakeSchema,
  type FollowRequest,
  type OwnPortfolio,
  type PortfolioFollow,
  type RebalanceReminder,
  type Stake,
} from '@hecang/domain/portfolio/portfolio.schema';
import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { IdParam, Replies, RepliesNothing } from '../platform/http/route.decorators';
import { Follows } from './follows';
import { listOwnPortfolios } from './portfolio.queries';
import { PreviewRebalanceUseCase } from './preview-rebalance.usecase';
import { RebalanceReminders } from './rebalance-reminders';
import { Stakes } from './stakes';
import { TrackRecords } from './track-records';

@Controller('portfolios')
export class OwnPortfolioController {
  constructor(
    private readonly db: Database,
    private readonly trackRecords: TrackRecords,
    private readonly stakes: Stakes,
    private readonly follows: Follows,
    private readonly preview: PreviewRebalanceUseCase,
    private readonly reminders: RebalanceReminders,
  ) {}

  @Get('mine')
  @SignedIn()
  @Replies(pageSchema(ownPortfolioSchema))
  async listOwnPortfolios(@UserId() userId: string): Promise<Page<OwnPortfolio>> {
    return wholePage(await this.trackRecords.withFigures(await listOwnPortfolios(this.db, userId)));
  }

  @Get(':id/stake')
  @SignedIn()
  @Replies(stakeSchema)
  getStake(@UserId() userId: string, @IdParam() portfolioId: string): Promise<Stake> {
    return this.db.snapshot((tx) => this.stakes.read(tx, { userId, portfolioId }));
  }

  @Get(':id/rebalance')
  @SignedIn()
  @Replies(rebalancePreviewSchema)
  previewRebalance(
    @UserId() userId: string,
    @IdParam() portfolioId: string,
  ): Promise<RebalancePreview> {
    return this.preview.execute({ userId, portfolioId });
  }

  @Put(':id/rebalance/reminder')
  @ActiveInvestor()
  @RepliesNothing()
  setRebalanceReminder(
    @UserId() userId: string,
    @IdParam() portfolioId: string,
    @Body({ schema: rebalanceReminderSchema }) { remindOn }: RebalanceReminder,
  ): Promise<void> {
    return this.reminders.set({ userId, portfolioId }, remindOn);
  }

  @Put(':id/follow')
  @ActiveInvestor()
  @Replies(portfolioFollowSchema)
  followPortfolio(
    @UserId() userId: string,
    @IdParam() portfolioId: string,
    @Body({ schema: followRequestSchema }) body: FollowRequest,
  ): Promise<PortfolioFollow> {
    return this.follows.start({ userId, portfolioId }, body);
  }

  @Delete(':id/follow')
  @ActiveInvestor()
  @RepliesNothing()
  unfollowPortfolio(@UserId() userId: string, @IdParam() portfolioId: string): Promise<void> {
    return this.follows.stop({ userId, portfolioId });
  }
}
