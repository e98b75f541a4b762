import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import { Broadcast } from '../platform/database/broadcast';
import { Database } from '../platform/database/database';
import { listClosures } from './calendar.queries';

export const CALENDAR_TOPIC = 'calendar';

/** The trading calendar, kept in memory and read again whenever any server changes it. */
@Injectable()
export class Calendar implements OnModuleInit {
  closureDates: BusinessDate[] = [];
  trading = new TradingCalendar([]);

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    broadcast: Broadcast,
  ) {
    broadcast.listen(CALENDAR_TOPIC, () => this.load());
  }

  today(): BusinessDate {
    return dateOf(this.clock.now());
  }

  onModuleInit(): Promise<void> {
    return this.load();
  }

  private async load(): Promise<void> {
    this.closureDates = (await listClosures(this.db)).map((closure) => closure.date);
    this.trading = new TradingCalendar(this.closureDates);
  }
}
