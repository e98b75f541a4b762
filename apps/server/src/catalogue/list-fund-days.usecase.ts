import type { Page } from '@hecang/domain/api/page.schema';
import { addDays, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { FundDay } from '@hecang/domain/fund/fund-history.schema';
import { YIELD_DAYS } from '@hecang/domain/fund/seven-day-yield.rules';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { PAGE_LIMIT, pageOf } from '../platform/database/page';
import { Catalogue } from './catalogue';
import { listPublishedDays } from './history.queries';
import { describeDays } from './history.rules';

@Injectable()
export class ListFundDaysUseCase {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly catalogue: Catalogue,
  ) {}

  /** Newest first. The cursor is the latest date that the page may hold. */
  async execute(
    userId: string | undefined,
    code: string,
    cursor?: BusinessDate,
  ): Promise<Page<FundDay>> {
    const fund = await this.catalogue.require(userId, code);
    const today = this.calendar.today();
    const upTo = cursor && cursor < today ? cursor : today;
    const days = await listPublishedDays(this.db, fund, { upTo, count: PAGE_LIMIT + YIELD_DAYS });
    const described = describeDays(fund.type, days, fund.distributions);
    return pageOf(described.reverse(), (last) => addDays(last.date, -1));
  }
}
