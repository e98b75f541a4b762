import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { dateSchema } from '@hecang/domain/calendar/calendar.schema';
import {
  flaggedNavQuerySchema,
  flaggedNavSchema,
  navReviewSchema,
  type FlaggedNav,
  type FlaggedNavQuery,
  type NavReview,
} from '@hecang/domain/market-import/flagged-nav.schema';
import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Calendar } from '../../calendar/calendar';
import { RefreshFiguresUseCase } from '../../market/refresh-figures.usecase';
import { Database } from '../../platform/database/database';
import { Replies, RepliesNothing, FundCode } from '../../platform/http/route.decorators';
import type { StaffActor } from '../../staff/staff-actor';
import { CurrentStaff, Staff } from '../../staff/staff.decorators';
import { pageFlaggedNavs } from './flagged-nav.queries';
import { ReviewNavUseCase } from './review-nav.usecase';

@Controller('staff/flagged-navs')
@Staff('operations')
export class FlaggedNavController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly review: ReviewNavUseCase,
    private readonly refreshFigures: RefreshFiguresUseCase,
  ) {}

  @Get()
  @Replies(pageSchema(flaggedNavSchema))
  listFlaggedNavs(
    @Query({ schema: flaggedNavQuerySchema }) { cursor }: FlaggedNavQuery,
  ): Promise<Page<FlaggedNav>> {
    return pageFlaggedNavs(this.db, cursor);
  }

  @Post(':code/:date/review')
  @RepliesNothing()
  async reviewNav(
    @CurrentStaff() staff: StaffActor,
    @FundCode() fundCode: string,
    @Param('date', { schema: dateSchema }) date: string,
    @Body({ schema: navReviewSchema }) review: NavReview,
  ): Promise<void> {
    const { nav, reason } = review;
    const subject = `基金 ${fundCode} ${date}`;
    await staff.audited(
      (imported: string) =>
        imported === nav
          ? { action: '确认净值', subject, detail: `${nav}，${reason}` }
          : { action: '更正净值', subject, detail: `${imported} → ${nav}，${reason}` },
      (tx) => this.review.execute(tx, { fundCode, date }, review),
    );
    await this.refreshFigures.execute(this.calendar.today());
  }
}
