import type { ReminderRequest } from '@hecang/domain/alert/alert.schema';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { findHoldings } from '../holding/holding.queries';
import { Database } from '../platform/database/database';
import { orNotFound, Refusal } from '../platform/http/refusal';
import type { OwnFund } from './alert.queries';
import { upsertSaleReminder } from './sale-reminder.queries';

/** A holding has one reminder at most, which a new one replaces. */
@Injectable()
export class SetSaleReminderUseCase {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
  ) {}

  async execute(own: OwnFund, request: ReminderRequest): Promise<void> {
    const today = this.calendar.today();
    if (request.tradeDate <= today || !this.calendar.trading.isTradingDay(request.tradeDate)) {
      throw new Refusal('INVALID_REMINDER_DATE', '提醒日须为今天之后的交易日');
    }
    const [holding] = await findHoldings(this.db, [{ ...own, portfolioId: null }]);
    await upsertSaleReminder(this.db, orNotFound(holding, '持仓'), request, today);
  }
}
