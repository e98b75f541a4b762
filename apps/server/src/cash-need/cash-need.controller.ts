import {
  cashNeedSchema,
  cashPlanSchema,
  followedPlanSchema,
  type CashNeed,
  type CashPlan,
  type FollowedPlan,
} from '@hecang/domain/cash-need/cash-need.schema';
import { needDateFault } from '@hecang/domain/cash-need/need-date.rules';
import { Body, Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { refuseFault } from '../platform/http/refusal';
import { Replies } from '../platform/http/route.decorators';
import { deleteNeed, findNeed, upsertNeed } from './cash-need.queries';
import { PlanCashUseCase } from './plan-cash.usecase';

/** It sits under `/cash`, so that every move of money refreshes an open plan. */
@Controller('cash/need')
export class CashNeedController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly planCash: PlanCashUseCase,
  ) {}

  @Get('preview')
  @SignedIn()
  @Replies(cashPlanSchema)
  previewCashPlan(
    @UserId() userId: string,
    @Query({ schema: cashNeedSchema }) need: CashNeed,
  ): Promise<CashPlan> {
    refuseFault('INVALID_NEED_DATE', needDateFault(need.date, this.calendar.today()));
    return this.db.snapshot((tx) => this.planCash.execute(tx, { ...need, userId, sent: '0.00' }));
  }

  @Get()
  @SignedIn()
  @Replies(followedPlanSchema)
  getFollowedCashPlan(@UserId() userId: string): Promise<FollowedPlan> {
    return this.db.snapshot(async (tx) => {
      const need = await findNeed(tx, userId, this.calendar.today());
      return { plan: need ? await this.planCash.execute(tx, need) : null };
    });
  }

  @Put()
  @ActiveInvestor()
  @Replies(followedPlanSchema)
  async followCashPlan(
    @UserId() userId: string,
    @Body({ schema: cashNeedSchema }) need: CashNeed,
  ): Promise<FollowedPlan> {
    // Only a need that can be planned is stored.
    await this.previewCashPlan(userId, need);
    await upsertNeed(this.db, userId, need, this.calendar.today());
    return this.getFollowedCashPlan(userId);
  }

  @Delete()
  @SignedIn()
  @Replies(followedPlanSchema)
  async endCashPlan(@UserId() userId: string): Promise<FollowedPlan> {
    await deleteNeed(this.db, userId);
    return { plan: null };
  }
}
