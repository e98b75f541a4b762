import { assessmentValidThrough, reminderCutOff } from '@hecang/domain/account/risk.rules';
import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import { Injectable } from '@nestjs/common';
import type { NewNotice } from '../notification/notice.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Database } from '../platform/database/database';
import { claimReminders, type DueReminder } from './assessment.queries';

const CHUNK_SIZE = 2_000;

const reminderOf = ({ userId, riskAssessedAt }: DueReminder): NewNotice => ({
  userId,
  topic: 'account',
  title: '请更新风险测评',
  body: `您的风险测评有效期至 ${monthDay(assessmentValidThrough(riskAssessedAt))}。过期后不能买入、转换和定投，卖出和取现不受影响。`,
  link: '/profile/assessment',
});

@Injectable()
export class RemindOfAssessmentsUseCase {
  constructor(
    private readonly db: Database,
    private readonly notify: NotifyUseCase,
  ) {}

  async execute(today: BusinessDate): Promise<void> {
    let reminded: number;
    do {
      reminded = await this.db.transaction(async (tx) => {
        const due = await claimReminders(tx, reminderCutOff(today), CHUNK_SIZE);
        await this.notify.execute(tx, due.map(reminderOf));
        return due.length;
      });
    } while (reminded === CHUNK_SIZE);
  }
}
