import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { DayRunModule } from '../day-run/day-run.module';
import { LiveModule } from '../live/live.module';
import { PaymentModule } from '../payment/payment.module';
import { ReconciliationModule } from '../reconciliation/reconciliation.module';
import { OverviewController } from './overview.controller';
import { ReadOverviewUseCase } from './read-overview.usecase';
import { WorkQueueController } from './work-queue.controller';

@Module({
  imports: [CalendarModule, LiveModule, PaymentModule, ReconciliationModule, DayRunModule],
  controllers: [OverviewController, WorkQueueController],
  providers: [ReadOverviewUseCase],
})
export class OverviewModule {}
