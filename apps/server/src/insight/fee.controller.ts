import { feeBillSchema, type FeeBill } from '@hecang/domain/insight/fee-bill.schema';
import { spanQuerySchema, type SpanQuery } from '@hecang/domain/insight/profit.schema';
import { isEmptySpan } from '@hecang/domain/insight/span.rules';
import { Controller, Get, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { Replies } from '../platform/http/route.decorators';
import { billFees } from './fee-bill.rules';
import { listChargedOrders } from './fee.queries';
import { SpanReader } from './span-reader';

@Controller('fees')
export class FeeController {
  constructor(private readonly reader: SpanReader) {}

  @Get()
  @SignedIn()
  @Replies(feeBillSchema)
  getFeeBill(
    @UserId() userId: string,
    @Query({ schema: spanQuerySchema }) wanted: SpanQuery,
  ): Promise<FeeBill> {
    return this.reader.over(userId, wanted, async (tx, span, lifetime) => ({
      ...billFees(isEmptySpan(span) ? [] : await listChargedOrders(tx, userId, span)),
      firstDate: lifetime.from,
    }));
  }
}
