import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { Benchmarks } from './benchmarks';
import { Catalogue } from './catalogue';
import { ChartFundUseCase } from './chart-fund.usecase';
import { ChartIndexUseCase } from './chart-index.usecase';
import { CompareFundsUseCase } from './compare-funds.usecase';
import { FundController } from './fund.controller';
import { LatestEstimates } from './latest-estimates';
import { ListEstimatesUseCase } from './list-estimates.usecase';
import { ListFundDaysUseCase } from './list-fund-days.usecase';
import { ListFundsUseCase } from './list-funds.usecase';
import { MarketIndexController } from './market-index.controller';
import { QuoteBoard } from './quote-board';
import { ReadFundUseCase } from './read-fund.usecase';

@Module({
  imports: [CalendarModule],
  controllers: [FundController, MarketIndexController],
  providers: [
    Catalogue,
    LatestEstimates,
    QuoteBoard,
    ListEstimatesUseCase,
    Benchmarks,
    ListFundsUseCase,
    ReadFundUseCase,
    ListFundDaysUseCase,
    ChartFundUseCase,
    CompareFundsUseCase,
    ChartIndexUseCase,
  ],
  exports: [Catalogue, Benchmarks, ListFundsUseCase],
})
export class CatalogueModule {}
