import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { AssetsController } from './assets.controller';
import { ChartAssetsUseCase } from './chart-assets.usecase';
import { ListProfitSourcesUseCase } from './list-profit-sources.usecase';
import { ListProfitsUseCase } from './list-profits.usecase';
import { ProfitController } from './profit.controller';
import { ReadAssetsUseCase } from './read-assets.usecase';
import { SpanReader } from './span-reader';

@Module({
  imports: [CalendarModule],
  controllers: [AssetsController, ProfitController],
  providers: [
    SpanReader,
    ReadAssetsUseCase,
    ChartAssetsUseCase,
    ListProfitsUseCase,
    ListProfitSourcesUseCase,
  ],
  exports: [SpanReader],
})
export class InsightModule {}
