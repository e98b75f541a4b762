import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  placeOrderSchema,
  type PlaceOrderRequest,
} from '@hecang/domain/order/order-request.schema';
import {
  orderSchema,
  ordersQuerySchema,
  type Order,
  type OrdersQuery,
} from '@hecang/domain/order/order.schema';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ActiveInvestor } from '../account/active-investor.guard';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Database } from '../platform/database/database';
import { pageById } from '../platform/database/page';
import { orNotFound } from '../platform/http/refusal';
import { IdempotencyKey, IdParam, Replies } from '../platform/http/route.decorators';
import { together } from '../platform/together';
import { CancelOrderUseCase } from './cancel-order.usecase';
import { findOrder, listOrders, readPlacedOrders } from './order-history.queries';
import { SubmitOrderUseCase } from './submit-order.usecase';

@Controller('orders')
export class OrderController {
  private readonly readPlaced = together((ids: readonly string[]) =>
    readPlacedOrders(this.db, ids),
  );

  constructor(
    private readonly db: Database,
    private readonly submission: SubmitOrderUseCase,
    private readonly cancellation: CancelOrderUseCase,
  ) {}

  @Post()
  @ActiveInvestor()
  @Replies(orderSchema)
  async placeOrder(
    @UserId() userId: string,
    @IdempotencyKey() key: string,
    @Body({ schema: placeOrderSchema }) body: PlaceOrderRequest,
  ): Promise<Order> {
    return this.readPlaced(await this.submission.execute({ userId, key, body }));
  }

  @Get()
  @SignedIn()
  @Replies(pageSchema(orderSchema))
  async listOrders(
    @UserId() userId: string,
    @Query({ schema: ordersQuerySchema }) query: OrdersQuery,
  ): Promise<Page<Order>> {
    return pageById(await listOrders(this.db, userId, query));
  }

  @Get(':id')
  @SignedIn()
  @Replies(orderSchema)
  async getOrder(@UserId() userId: string, @IdParam() id: string): Promise<Order> {
    return orNotFound(await findOrder(this.db, userId, id), '订单');
  }

  @Post(':id/cancel')
  @ActiveInvestor()
  @Replies(orderSchema)
  async cancelOrder(@UserId() userId: string, @IdParam() id: string): Promise<Order> {
    await this.cancellation.execute(userId, id);
    return this.getOrder(userId, id);
  }
}
