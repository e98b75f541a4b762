import { calendarSchema, type CalendarReply } from '@hecang/domain/calendar/calendar.schema';
import { Controller, Get } from '@nestjs/common';
import { Public } from '../platform/http/access';
import { Replies } from '../platform/http/route.decorators';
import { Calendar } from './calendar';

@Public()
@Controller('calendar')
export class CalendarController {
  constructor(private readonly calendar: Calendar) {}

  @Get()
  @Replies(calendarSchema)
  getCalendar(): CalendarReply {
    return { closures: this.calendar.closureDates };
  }
}
