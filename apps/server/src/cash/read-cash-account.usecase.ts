import type { CashAccount } from '@hecang/domain/cash/cash.schema';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { findCashFigures } from './cash-account.queries';
import { findInstantRemaining } from './cash-move.queries';
import { CashYields } from './cash-yields';

@Injectable()
export class ReadCashAccountUseCase {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly yields: CashYields,
  ) {}

  async execute(userId: string): Promise<CashAccount> {
    const today = this.calendar.today();
    const [figures, instantRemaining, [latest]] = await Promise.all([
      findCashFigures(this.db, userId, today),
      findInstantRemaining(this.db, userId, today),
      this.yields.latest(1, today),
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
