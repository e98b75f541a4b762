import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { CatalogueModule } from '../catalogue/catalogue.module';
import { AssetsController } from './assets.controller';
import { ChartAssetsUseCase } from './chart-assets.usecase';
import { FeeController } from './fee.controller';
import { ListProfitSourcesUseCase } from './list-profit-sources.usecase';
import { ListProfitsUseCase } from './list-profits.usecase';
import { NavCache } from './nav-cache';
import { ProfitController } from './profit.controller';
import { ReadAssetsUseCase } from './read-assets.usecase';
import { ReadRealReturnUseCase } from './read-real-return.usecase';
import { SpanReader } from './span-reader';

@Module({
  imports: [CalendarModule, CatalogueModule],
  controllers: [AssetsController, ProfitController, FeeController],
  providers: [
    NavCache,
    SpanReader,
    ReadAssetsUseCase,
    ChartAssetsUseCase,
    ListProfitsUseCase,
    ListProfitSourcesUseCase,
    ReadRealReturnUseCase,
  ],
})
export class InsightModule {}
