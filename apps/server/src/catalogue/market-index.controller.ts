import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import { indexChartSchema, type IndexChart } from '@hecang/domain/fund/fund-history.schema';
import { periodQuerySchema, type PeriodQuery } from '@hecang/domain/fund/fund-query.schema';
import {
  indexCodeSchema,
  indexQuoteSchema,
  type IndexQuote,
} from '@hecang/domain/fund/quote.schema';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { wholePage } from '../platform/database/page';
import { Public } from '../platform/http/access';
import { Replies } from '../platform/http/route.decorators';
import { ChartIndexUseCase } from './chart-index.usecase';
import { listIndices } from './index.queries';
import { latestQuote } from './index.rules';

@Public()
@Controller('indices')
export class MarketIndexController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly chartIndex: ChartIndexUseCase,
  ) {}

  @Get('quotes')
  @Replies(pageSchema(indexQuoteSchema))
  async listIndexQuotes(): Promise<Page<IndexQuote>> {
    return wholePage((await listIndices(this.db, this.calendar.today())).map(latestQuote));
  }

  @Get(':code/chart')
  @Replies(indexChartSchema)
  getIndexChart(
    @Param('code', { schema: indexCodeSchema }) code: string,
    @Query({ schema: periodQuerySchema }) query: PeriodQuery,
  ): Promise<IndexChart> {
    return this.chartIndex.execute(code, query.period);
  }
}
