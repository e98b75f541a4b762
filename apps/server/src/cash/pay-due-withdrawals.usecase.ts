import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { takeDueWithdrawals } from './cash-move.queries';
import { insertPayouts } from './insert-payouts';

const CHUNK_SIZE = 1_000;

/** Records the payouts of the normal withdrawals that are due. The run's next step sends them. */
@Injectable()
export class PayDueWithdrawalsUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async execute(date: BusinessDate): Promise<void> {
    let transferIds: string[];
    do {
      transferIds = await this.db.transaction(async (tx) =>
        insertPayouts(tx, this.clock.now(), await takeDueWithdrawals(tx, date, CHUNK_SIZE)),
      );
    } while (transferIds.length === CHUNK_SIZE);
  }
}
