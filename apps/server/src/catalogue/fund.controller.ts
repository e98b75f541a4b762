import { pageSchema, type Page } from '@hecang/domain/api/page.schema';
import {
  fundChartSchema,
  fundComparisonSchema,
  fundDaySchema,
  type FundChart,
  type FundComparison,
  type FundDay,
} from '@hecang/domain/fund/fund-history.schema';
import {
  chartQuerySchema,
  comparisonQuerySchema,
  estimateQuerySchema,
  fundQuerySchema,
  historyQuerySchema,
  type ChartQuery,
  type ComparisonQuery,
  type EstimateQuery,
  type FundQuery,
  type HistoryQuery,
} from '@hecang/domain/fund/fund-query.schema';
import { fundDetailSchema, fundPageSchema, type FundDetail } from '@hecang/domain/fund/fund.schema';
import { estimateSchema, type Estimate } from '@hecang/domain/fund/quote.schema';
import { Controller, Get, Header, Query } from '@nestjs/common';
import { GuestOrSignedIn, UserId } from '../auth/session.decorators';
import { wholePage } from '../platform/database/page';
import { FundCode, Replies } from '../platform/http/route.decorators';
import { ChartFundUseCase } from './chart-fund.usecase';
import { CompareFundsUseCase } from './compare-funds.usecase';
import { ListEstimatesUseCase } from './list-estimates.usecase';
import { ListFundDaysUseCase } from './list-fund-days.usecase';
import { ListFundsUseCase } from './list-funds.usecase';
import { ReadFundUseCase } from './read-fund.usecase';
import { writeFundPage } from './write-fund-page';

@GuestOrSignedIn()
@Controller()
export class FundController {
  constructor(
    private readonly list: ListFundsUseCase,
    private readonly estimates: ListEstimatesUseCase,
    private readonly read: ReadFundUseCase,
    private readonly listDays: ListFundDaysUseCase,
    private readonly chart: ChartFundUseCase,
    private readonly compare: CompareFundsUseCase,
  ) {}

  @Get('funds')
  @Header('content-type', 'application/json; charset=utf-8')
  @Replies(fundPageSchema)
  async listFunds(
    @Query({ schema: fundQuerySchema }) query: FundQuery,
    @UserId() userId?: string,
  ): Promise<Buffer> {
    return writeFundPage(await this.list.execute(userId, query));
  }

  /** Outside `/funds`, so that an estimate's live event makes no list load again. */
  @Get('estimates')
  @Replies(pageSchema(estimateSchema))
  async listEstimates(
    @Query({ schema: estimateQuerySchema }) { codes }: EstimateQuery,
    @UserId() userId?: string,
  ): Promise<Page<Estimate>> {
    return wholePage(await this.estimates.execute(userId, codes));
  }

  @Get('funds/comparison')
  @Replies(fundComparisonSchema)
  compareFunds(
    @Query({ schema: comparisonQuerySchema }) query: ComparisonQuery,
    @UserId() userId?: string,
  ): Promise<FundComparison> {
    return this.compare.execute(userId, query);
  }

  @Get('funds/:code')
  @Replies(fundDetailSchema)
  getFund(@FundCode() code: string, @UserId() userId?: string): Promise<FundDetail> {
    return this.read.execute(userId, code);
  }

  @Get('funds/:code/navs')
  @Replies(pageSchema(fundDaySchema))
  listFundDays(
    @FundCode() code: string,
    @Query({ schema: historyQuerySchema }) query: HistoryQuery,
    @UserId() userId?: string,
  ): Promise<Page<FundDay>> {
    return this.listDays.execute(userId, code, query.cursor);
  }

  @Get('funds/:code/chart')
  @Replies(fundChartSchema)
  getFundChart(
    @FundCode() code: string,
    @Query({ schema: chartQuerySchema }) query: ChartQuery,
    @UserId() userId?: string,
  ): Promise<FundChart> {
    return this.chart.execute(userId, code, query);
  }
}
