import {
  createPlanSchema,
  editPlanSchema,
  pausePlanSchema,
  skipRunSchema,
  type CreatePlanRequest,
  type EditPlanRequest,
  type PausePlanRequest,
  type SkipRunRequest,
} from '@hecang/domain/plan/plan-request.schema';
import { planDetailSchema, type PlanDetail } from '@hecang/domain/plan/plan.schema';
import { Body, Controller, Post, Put } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { UserId } from '../auth/session.decorators';
import { IdempotencyKey, IdParam, Replies } from '../platform/http/route.decorators';
import { CreatePlanUseCase } from './create-plan.usecase';
import { EditPlanUseCase } from './edit-plan.usecase';
import { PlanControls } from './plan-controls';
import { ReadPlanUseCase } from './read-plan.usecase';

@ActiveInvestor()
@Controller('plans')
export class PlanChangeController {
  constructor(
    private readonly create: CreatePlanUseCase,
    private readonly edit: EditPlanUseCase,
    private readonly controls: PlanControls,
    private readonly read: ReadPlanUseCase,
  ) {}

  @Post()
  @Replies(planDetailSchema)
  async createPlan(
    @UserId() userId: string,
    @IdempotencyKey() key: string,
    @Body({ schema: createPlanSchema }) body: CreatePlanRequest,
  ): Promise<PlanDetail> {
    return this.read.execute(userId, await this.create.execute({ userId, key, body }));
  }

  @Put(':id')
  @Replies(planDetailSchema)
  async editPlan(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: editPlanSchema }) body: EditPlanRequest,
  ): Promise<PlanDetail> {
    await this.edit.execute(userId, id, body);
    return this.read.execute(userId, id);
  }

  @Post(':id/skip')
  @Replies(planDetailSchema)
  async skipPlanRun(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: skipRunSchema }) body: SkipRunRequest,
  ): Promise<PlanDetail> {
    await this.controls.skip(userId, id, body.date);
    return this.read.execute(userId, id);
  }

  @Post(':id/pause')
  @Replies(planDetailSchema)
  async pausePlan(
    @UserId() userId: string,
    @IdParam() id: string,
    @Body({ schema: pausePlanSchema }) body: PausePlanRequest,
  ): Promise<PlanDetail> {
    await this.controls.pause(userId, id, body.resumeRule);
    return this.read.execute(userId, id);
  }

  @Post(':id/resume')
  @Replies(planDetailSchema)
  async resumePlan(@UserId() userId: string, @IdParam() id: string): Promise<PlanDetail> {
    await this.controls.resume(userId, id);
    return this.read.execute(userId, id);
  }

  @Post(':id/end')
  @Replies(planDetailSchema)
  async endPlan(@UserId() userId: string, @IdParam() id: string): Promise<PlanDetail> {
    await this.controls.end(userId, id);
    return this.read.execute(userId, id);
  }
}
