import { daysBetween, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { CashYield } from '@hecang/domain/cash/cash-yield.schema';
import { sevenDayYield, YIELD_DAYS } from '@hecang/domain/fund/seven-day-yield.rules';
import { Inject, Injectable } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { SETTINGS, type Settings } from '../platform/settings';
import { listLatestYields } from './cash-yield.queries';

/** A feed may give only the daily income. `days` run newest first. */
function withSevenDayYield(day: CashYield, index: number, days: CashYield[]): CashYield {
  if (day.sevenDayYield !== null) return day;
  const incomes = days
    .slice(index, index + YIELD_DAYS)
    .flatMap((each) => (daysBetween(each.date, day.date) < YIELD_DAYS ? each.incomePer10k : []));
  return { ...day, sevenDayYield: sevenDayYield(incomes.reverse()) };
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
