import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  periodQuerySchema,
  profitSourceSchema,
  profitsQuerySchema,
  profitsSchema,
  spanQuerySchema,
  spanUnitSchema,
  type PeriodQuery,
  type Profits,
  type ProfitSource,
  type ProfitsQuery,
  type SpanQuery,
} from '@hecang/domain/insight/profit.schema';
import { realReturnSchema, type RealReturn } from '@hecang/domain/insight/real-return.schema';
import type { SpanUnit } from '@hecang/domain/insight/span.rules';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { wholePage } from '../platform/database/page';
import { Replies } from '../platform/http/route.decorators';
import { ListProfitSourcesUseCase } from './list-profit-sources.usecase';
import { ListProfitsUseCase } from './list-profits.usecase';
import { ReadRealReturnUseCase } from './read-real-return.usecase';

@Controller('profits')
export class ProfitController {
  constructor(
    private readonly profits: ListProfitsUseCase,
    private readonly sources: ListProfitSourcesUseCase,
    private readonly realReturn: ReadRealReturnUseCase,
  ) {}

  @Get('real-return')
  @SignedIn()
  @Replies(realReturnSchema)
  getRealReturn(
    @UserId() userId: string,
    @Query({ schema: periodQuerySchema }) { period = 'year' }: PeriodQuery,
  ): Promise<RealReturn> {
    return this.realReturn.execute(userId, period);
  }

  @Get('sources')
  @SignedIn()
  @Replies(pageSchema(profitSourceSchema))
  async listProfitSources(
    @UserId() userId: string,
    @Query({ schema: spanQuerySchema }) query: SpanQuery,
  ): Promise<Page<ProfitSource>> {
    return wholePage(await this.sources.execute(userId, query));
  }

  @Get(':unit')
  @SignedIn()
  @Replies(profitsSchema)
  listProfits(
    @UserId() userId: string,
    @Param('unit', { schema: spanUnitSchema }) unit: SpanUnit,
    @Query({ schema: profitsQuerySchema }) query: ProfitsQuery,
  ): Promise<Profits> {
    return this.profits.execute(userId, unit, query);
  }
}
