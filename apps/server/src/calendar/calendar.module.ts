import { Module } from '@nestjs/common';
import { Calendar } from './calendar';
import { CalendarController } from './calendar.controller';
import { SaveClosuresUseCase } from './save-closures.usecase';

@Module({
  controllers: [CalendarController],
  providers: [Calendar, SaveClosuresUseCase],
  exports: [Calendar, SaveClosuresUseCase],
})
export class CalendarModule {}
