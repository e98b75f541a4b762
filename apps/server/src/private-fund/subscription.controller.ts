import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import {
  requestSubscriptionSchema,
  subscriptionSchema,
  type Subscription,
  type SubscriptionRequest,
} from '@hecang/domain/private-fund/subscription.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { orNotFound } from '../platform/http/refusal';
import { IdempotencyKey, IdParam, Replies } from '../platform/http/route.decorators';
import { RequestSubscriptionUseCase } from './request-subscription.usecase';
import { findOwnSubscription, listOwnSubscriptions } from './subscription.queries';
import { WithdrawSubscriptionUseCase } from './withdraw-subscription.usecase';

@Controller('hnw/subscriptions')
export class SubscriptionController {
  constructor(
    private readonly db: Database,
    private readonly request: RequestSubscriptionUseCase,
    private readonly withdraw: WithdrawSubscriptionUseCase,
  ) {}

  @Post()
  @ActiveInvestor()
  @Replies(subscriptionSchema)
  async requestSubscription(
    @UserId() userId: string,
    @IdempotencyKey() key: string,
    @Body({ schema: requestSubscriptionSchema }) body: SubscriptionRequest,
  ): Promise<Subscription> {
    return this.getSubscription(userId, await this.request.execute({ userId, key, body }));
  }

  @Get()
  @SignedIn()
  @Replies(pageSchema(subscriptionSchema))
  async listSubscriptions(
    @UserId() userId: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<Subscription>> {
    return pageById(await listOwnSubscriptions(this.db, userId, cursor));
  }

  @Get(':id')
  @SignedIn()
  @Replies(subscriptionSchema)
  async getSubscription(@UserId() userId: string, @IdParam() id: string): Promise<Subscription> {
    return orNotFound(await findOwnSubscription(this.db, userId, id), '认购申请');
  }

  @Post(':id/withdraw')
  @ActiveInvestor()
  @Replies(subscriptionSchema)
  withdrawSubscription(@UserId() userId: string, @IdParam() id: string): Promise<Subscription> {
    return this.withdraw.execute(userId, id);
  }
}
