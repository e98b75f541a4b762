import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { NotificationModule } from '../notification/notification.module';
import { CashNeedController } from './cash-need.controller';
import { PlanCashUseCase } from './plan-cash.usecase';
import { RemindOfStepsUseCase } from './remind-of-steps.usecase';

@Module({
  imports: [CalendarModule, NotificationModule],
  controllers: [CashNeedController],
  providers: [PlanCashUseCase, RemindOfStepsUseCase],
  exports: [RemindOfStepsUseCase],
})
export class CashNeedModule {}
