import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  planDetailSchema,
  planRunSchema,
  planSchema,
  type Plan,
  type PlanDetail,
  type PlanRun,
} from '@hecang/domain/plan/plan.schema';
import { Controller, Get, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies } from '../platform/http/route.decorators';
import { listRuns } from './plan-run.queries';
import { findPlan, listPlans } from './plan.queries';
import { ReadPlanUseCase } from './read-plan.usecase';
import { withNextRun } from './stored-plan';

@SignedIn()
@Controller('plans')
export class PlanController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly read: ReadPlanUseCase,
  ) {}

  @Get()
  @Replies(pageSchema(planSchema))
  async listPlans(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Plan>> {
    const plans = await listPlans(this.db, userId, query.cursor);
    return pageById(plans.map((plan) => withNextRun(this.calendar.trading, plan)));
  }

  @Get(':id')
  @Replies(planDetailSchema)
  getPlan(@UserId() userId: string, @IdParam() id: string): Promise<PlanDetail> {
    return this.read.execute(userId, id);
  }

  @Get(':id/runs')
  @Replies(pageSchema(planRunSchema))
  async listPlanRuns(
    @UserId() userId: string,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PlanRun>> {
    const plan = orNotFound(await findPlan(this.db, userId, id), '定投计划');
    return pageById(await listRuns(this.db, plan.id, query.cursor));
  }
}
