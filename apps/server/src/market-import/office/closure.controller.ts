import {
  addDays,
  daysBetween,
  weekdayOf,
  type BusinessDate,
} from '@hecang/domain/calendar/business-date';
import { dateSchema, type Closure } from '@hecang/domain/calendar/calendar.schema';
import {
  closureTableSchema,
  holidaySchema,
  type ClosureTable,
  type Holiday,
} from '@hecang/domain/market-import/holiday.schema';
import { Body, Controller, Delete, Get, Param, Post } from '@nestjs/common';
import { Calendar } from '../../calendar/calendar';
import { listClosures } from '../../calendar/calendar.queries';
import { SaveClosuresUseCase } from '../../calendar/save-closures.usecase';
import { Database } from '../../platform/database/database';
import type { Transaction } from '../../platform/database/sql';
import { Refusal } from '../../platform/http/refusal';
import { Replies, RepliesNothing } from '../../platform/http/route.decorators';
import type { StaffActor } from '../../staff/staff-actor';
import { CurrentStaff, Staff } from '../../staff/staff.decorators';
import { AnnounceMarketChangeUseCase } from '../announce-market-change.usecase';
import { lockMarket } from '../market-change.queries';

@Controller('staff/closures')
@Staff('operations')
export class ClosureController {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly saveClosures: SaveClosuresUseCase,
    private readonly announceChange: AnnounceMarketChangeUseCase,
  ) {}

  @Get()
  @Replies(closureTableSchema)
  async getClosureTable(): Promise<ClosureTable> {
    const closures = await listClosures(this.db);
    const { lastKnownDate } = this.calendar.trading;
    return { today: this.calendar.today(), lastKnownDate, closures };
  }

  @Post()
  @RepliesNothing()
  async addHoliday(
    @CurrentStaff() staff: StaffActor,
    @Body({ schema: holidaySchema }) { name, days: { first, last } }: Holiday,
  ): Promise<void> {
    this.requireAhead(first);
    const dates = Array.from({ length: daysBetween(first, last) + 1 }, (_, n) => addDays(first, n));
    const closures = dates.filter((date) => weekdayOf(date) <= 5).map((date) => ({ date, name }));
    if (closures.length === 0) throw new Refusal('WEEKEND_ONLY', '周末本来就不交易，无需添加');
    await staff.audited(
      { action: '添加休市', subject: `${first} 至 ${last}`, detail: name },
      (tx) => this.save(tx, closures),
    );
  }

  @Delete(':date')
  @RepliesNothing()
  async removeClosure(
    @CurrentStaff() staff: StaffActor,
    @Param('date', { schema: dateSchema }) date: string,
  ): Promise<void> {
    this.requireAhead(date);
    await staff.audited({ action: '取消休市', subject: date }, (tx) => this.save(tx, [], [date]));
  }

  private async save(
    tx: Transaction,
    closures: Closure[],
    reopened?: BusinessDate[],
  ): Promise<void> {
    await lockMarket(tx);
    const changed = await this.saveClosures.execute(tx, closures, reopened);
    if (changed > 0) await this.announceChange.execute(tx);
  }

  private requireAhead(date: BusinessDate): void {
    if (date <= this.calendar.today())
      throw new Refusal('DAY_HAS_BEGUN', '只能更改明天及以后的日期');
  }
}
