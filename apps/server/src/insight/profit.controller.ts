import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  profitSourceSchema,
  profitsQuerySchema,
  profitsSchema,
  spanQuerySchema,
  spanUnitSchema,
  type Profits,
  type ProfitSource,
  type ProfitsQuery,
  type SpanQuery,
} from '@hecang/domain/insight/profit.schema';
import type { SpanUnit } from '@hecang/domain/insight/span.rules';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { SignedIn, UserId } from '../auth/session.decorators';
import { wholePage } from '../platform/database/page';
import { Replies } from '../platform/http/route.decorators';
import { ListProfitSourcesUseCase } from './list-profit-sources.usecase';
import { ListProfitsUseCase } from './list-profits.usecase';

@Controller('profits')
export class ProfitController {
  constructor(
    private readonly profits: ListProfitsUseCase,
    private readonly sources: ListProfitSourcesUseCase,
  ) {}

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
