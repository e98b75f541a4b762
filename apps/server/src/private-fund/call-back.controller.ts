import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  callBackQuerySchema,
  callSchema,
  recordCallSchema,
  subscriptionSchema,
  type Call,
  type CallBackQuery,
  type CallRecord,
  type Subscription,
} from '@hecang/domain/private-fund/subscription.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { orNotFound } from '../platform/http/refusal';
import { IdParam, Replies } from '../platform/http/route.decorators';
import type { StaffActor } from '../staff/staff-actor';
import { CurrentStaff, Staff } from '../staff/staff.decorators';
import { listCalls } from './call.queries';
import { RecordCallUseCase } from './record-call.usecase';
import { findSubscription, listSubscriptionsByStatus } from './subscription.queries';

@Controller('staff/hnw/subscriptions')
@Staff('compliance')
export class CallBackController {
  constructor(
    private readonly db: Database,
    private readonly record: RecordCallUseCase,
  ) {}

  @Get()
  @Replies(pageSchema(subscriptionSchema))
  async listAllSubscriptions(
    @Query({ schema: callBackQuerySchema }) query: CallBackQuery,
  ): Promise<Page<Subscription>> {
    return pageById(await listSubscriptionsByStatus(this.db, query));
  }

  @Get(':id/calls')
  @Replies(pageSchema(callSchema))
  async listCallBacks(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Call>> {
    const { userId } = orNotFound(await findSubscription(this.db, id), '认购申请');
    const note = { action: '查看回访记录', subject: `认购申请 ${id}`, investorId: userId };
    return pageById(await staff.audited(note, (tx) => listCalls(tx, id, cursor)));
  }

  @Post(':id/calls')
  @Replies(subscriptionSchema)
  recordCallBack(
    @CurrentStaff() staff: StaffActor,
    @IdParam() id: string,
    @Body({ schema: recordCallSchema }) call: CallRecord,
  ): Promise<Subscription> {
    return this.record.execute(staff, id, call);
  }
}
