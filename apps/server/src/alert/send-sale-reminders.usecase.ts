import { reminderLink } from '@hecang/domain/alert/alert.rules';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import { smaller, toUnits, withThousands } from '@hecang/domain/number/decimal';
import { Injectable } from '@nestjs/common';
import Big from 'big.js';
import type { NewNotice } from '../notification/notice.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Database } from '../platform/database/database';
import { InvestorBatches } from '../platform/investor-batches';
import {
  listInvestorsToRemind,
  takeDueSaleReminders,
  type DueSaleReminder,
} from './sale-reminder.queries';

function noticeOf(reminder: DueSaleReminder): NewNotice {
  const { userId, fundName, tradeDate, splitRatios, unitsLeft } = reminder;
  const split = splitRatios.reduce((units, ratio) => units.times(ratio), Big(reminder.units));
  const units = toUnits(smaller(split, unitsLeft));
  const verb = reminder.destination === 'fund' ? '转换' : '卖出';
  return {
    userId,
    topic: 'alert',
    title: '赎回费率已降低',
    body: `${fundName} 自 ${monthDay(tradeDate)}起赎回费更低。您打算${verb} ${withThousands(units)} 份，点击核对后提交。`,
    link: reminderLink({ ...reminder, units }),
  };
}

/** Somebody who has sold everything meanwhile is not reminded. */
@Injectable()
export class SendSaleRemindersUseCase {
  constructor(
    private readonly db: Database,
    private readonly batches: InvestorBatches,
    private readonly notify: NotifyUseCase,
  ) {}

  async execute(date: BusinessDate): Promise<void> {
    await this.batches.run(await listInvestorsToRemind(this.db, date), {
      name: 'saleReminders',
      apply: async (tx, userIds) => {
        const due = await takeDueSaleReminders(tx, date, userIds);
        const stillHeld = due.filter(({ unitsLeft }) => Big(unitsLeft).gt(0));
        await this.notify.execute(tx, stillHeld.map(noticeOf));
      },
    });
  }
}
