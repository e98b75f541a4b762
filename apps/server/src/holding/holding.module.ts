import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { HoldingController } from './holding.controller';
import { ReadHoldingUseCase } from './read-holding.usecase';

@Module({
  imports: [CalendarModule],
  controllers: [HoldingController],
  providers: [ReadHoldingUseCase],
})
export class HoldingModule {}
