import type { CashAccount } from '@hecang/domain/cash/cash.schema';
import { Inject, Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { SETTINGS, type Settings } from '../platform/settings';
import { findCashFigures } from './cash-account.queries';
import { findInstantRemaining } from './cash-move.queries';
import { findLatestYield } from './cash-yield.queries';

@Injectable()
export class ReadCashAccountUseCase {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async execute(userId: string): Promise<CashAccount> {
    const today = this.calendar.today();
    const [figures, instantRemaining, latest] = await Promise.all([
      findCashFigures(this.db, userId, today),
      findInstantRemaining(this.db, userId, today),
      findLatestYield(this.db, this.settings.CASH_FUND_CODE, today),
    ]);
    return {
      userId,
      ...figures,
      instantRemaining,
      sevenDayYield: latest?.sevenDayYield ?? null,
      incomePer10k: latest?.incomePer10k ?? null,
    };
  }
}
