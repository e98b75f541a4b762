import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { Benchmarks } from './benchmarks';
import { Catalogue } from './catalogue';
import { ChartFundUseCase } from './chart-fund.usecase';
import { ChartIndexUseCase } from './chart-index.usecase';
import { CompareFundsUseCase } from './compare-funds.usecase';
import { EstimateBoard } from './estimate-board';
import { FundController } from './fund.controller';
import { ListFundDaysUseCase } from './list-fund-days.usecase';
import { ListFundsUseCase } from './list-funds.usecase';
import { MarketIndexController } from './market-index.controller';
import { ReadFundUseCase } from './read-fund.usecase';

@Module({
  imports: [CalendarModule],
  controllers: [FundController, MarketIndexController],
  providers: [
    Catalogue,
    EstimateBoard,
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
