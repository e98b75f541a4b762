import {
  pageQuerySchema,
  pageSchema,
  type Page,
  type PageQuery,
} from '@hecang/domain/api/page.schema';
import { periodQuerySchema, type PeriodQuery } from '@hecang/domain/fund/fund-query.schema';
import {
  institutionSchema,
  portfolioChartSchema,
  portfolioDetailSchema,
  portfolioSchema,
  portfoliosQuerySchema,
  portfolioVersionSchema,
  type Institution,
  type Portfolio,
  type PortfolioChart,
  type PortfolioDetail,
  type PortfoliosQuery,
  type PortfolioVersion,
} from '@hecang/domain/portfolio/portfolio.schema';
import { Controller, Get, Query } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { pageById, wholePage } from '../platform/database/page';
import { Public } from '../platform/http/access';
import { IdParam, Replies } from '../platform/http/route.decorators';
import { ChartPortfolioUseCase } from './chart-portfolio.usecase';
import { listInstitutions } from './institution.queries';
import { ListVersionsUseCase } from './list-versions.usecase';
import { listPortfoliosOnSale } from './portfolio.queries';
import { ReadPortfolioUseCase } from './read-portfolio.usecase';
import { TrackRecords } from './track-records';

@Controller('portfolios')
@Public()
export class PortfolioController {
  constructor(
    private readonly db: Database,
    private readonly trackRecords: TrackRecords,
    private readonly read: ReadPortfolioUseCase,
    private readonly chart: ChartPortfolioUseCase,
    private readonly listVersions: ListVersionsUseCase,
  ) {}

  @Get()
  @Replies(pageSchema(portfolioSchema))
  async listPortfolios(
    @Query({ schema: portfoliosQuerySchema }) query: PortfoliosQuery,
  ): Promise<Page<Portfolio>> {
    const portfolios = await listPortfoliosOnSale(this.db, query);
    return pageById(await this.trackRecords.withFigures(portfolios));
  }

  @Get('institutions')
  @Replies(pageSchema(institutionSchema))
  async listInstitutions(): Promise<Page<Institution>> {
    return wholePage(await listInstitutions(this.db, 'selling'));
  }

  @Get(':id')
  @Replies(portfolioDetailSchema)
  getPortfolio(@IdParam() id: string): Promise<PortfolioDetail> {
    return this.read.execute(id);
  }

  @Get(':id/chart')
  @Replies(portfolioChartSchema)
  getPortfolioChart(
    @IdParam() id: string,
    @Query({ schema: periodQuerySchema }) { period }: PeriodQuery,
  ): Promise<PortfolioChart> {
    return this.chart.execute(id, period);
  }

  @Get(':id/versions')
  @Replies(pageSchema(portfolioVersionSchema))
  listPortfolioVersions(
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) { cursor }: PageQuery,
  ): Promise<Page<PortfolioVersion>> {
    return this.listVersions.execute(id, cursor);
  }
}
