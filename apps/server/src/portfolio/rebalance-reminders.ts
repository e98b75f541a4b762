import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Database } from '../platform/database/database';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { InvestorBatches } from '../platform/investor-batches';
import type { StakeKey } from './follow.queries';
import { reminderNotice } from './portfolio-notice.rules';
import { listInvestorsToRemind, setReminder, takeDueReminders } from './reminder.queries';

/** For an investor who waits for a lower fee. Following the rebalance meanwhile clears it. */
@Injectable()
export class RebalanceReminders {
  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly batches: InvestorBatches,
    private readonly notify: NotifyUseCase,
  ) {}

  async set(key: StakeKey, remindOn: BusinessDate | null): Promise<void> {
    if (remindOn !== null && remindOn <= this.calendar.today()) {
      throw new Refusal('INVALID_REMINDER_DATE', '提醒日须在今天之后');
    }
    orNotFound(await setReminder(this.db, key, remindOn), '组合持仓');
  }

  async send(day: BusinessDate): Promise<void> {
    await this.batches.run(await listInvestorsToRemind(this.db, day), {
      name: 'rebalanceReminders',
      apply: async (tx, userIds) =>
        this.notify.execute(tx, (await takeDueReminders(tx, day, userIds)).map(reminderNotice)),
    });
  }
}
