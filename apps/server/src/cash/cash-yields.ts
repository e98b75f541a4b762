import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { CashYield } from '@hecang/domain/cash/cash-yield.schema';
import { YIELD_DAYS, yieldOfWeek } from '@hecang/domain/fund/seven-day-yield.rules';
import { Inject, Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { SETTINGS, type Settings } from '../platform/settings';
import { listLatestYields } from './cash-yield.queries';

/** A feed may give only the daily income. `days` run newest first. */
function withSevenDayYield(day: CashYield, index: number, days: CashYield[]): CashYield {
  if (day.sevenDayYield !== null) return day;
  const week = days.slice(index, index + YIELD_DAYS).reverse();
  return { ...day, sevenDayYield: yieldOfWeek(day.date, week) };
}

/** What the money fund behind the cash account has published. */
@Injectable()
export class CashYields {
  constructor(
    private readonly db: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  /** Oldest first. */
  async latest(count: number, today: BusinessDate): Promise<CashYield[]> {
    const fundCode = this.settings.CASH_FUND_CODE;
    const days = await listLatestYields(this.db, fundCode, today, count + YIELD_DAYS - 1);
    return days
      .slice(0, count)
      .map((day, index) => withSevenDayYield(day, index, days))
      .reverse();
  }
}
