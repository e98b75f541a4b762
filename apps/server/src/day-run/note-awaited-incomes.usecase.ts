import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Inject, Injectable, Logger } from '@nestjs/common';
import { Database } from '../platform/database/database';
import { SETTINGS, type Settings } from '../platform/settings';
import { findIncomeGaps, replaceAwaitedIncomes } from './awaited-income.queries';

/** Finding who waits reads every account, so a run does it once and keeps the answer for staff. */
@Injectable()
export class NoteAwaitedIncomesUseCase {
  constructor(
    private readonly db: Database,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async execute(runDate: BusinessDate): Promise<void> {
    const gaps = await findIncomeGaps(this.db, this.settings.CASH_FUND_CODE, runDate);
    await this.db.transaction((tx) => replaceAwaitedIncomes(tx, gaps));
    for (const { fundCode, date } of gaps) {
      Logger.warn(`Investors wait for the income of ${fundCode} on ${date}`, 'Income');
    }
  }
}
