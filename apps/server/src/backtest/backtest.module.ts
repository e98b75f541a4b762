import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { CatalogueModule } from '../catalogue/catalogue.module';
import { BacktestPlanUseCase } from './backtest-plan.usecase';
import { BacktestController } from './backtest.controller';

@Module({
  imports: [CalendarModule, CatalogueModule],
  controllers: [BacktestController],
  providers: [BacktestPlanUseCase],
})
export class BacktestModule {}
