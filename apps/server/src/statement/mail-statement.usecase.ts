import type { StatementRequest } from '@hecang/domain/statement/statement.schema';
import { Injectable } from '@nestjs/common';
import { Calendar } from '../calendar/calendar';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { Outbox, type Enqueue } from '../platform/outbox';
import { DAY_SECONDS, RateLimiter, type RateLimit } from '../platform/rate-limiter';
import { findAddress } from './address.queries';
import { Mailer } from './mailer';
import { statedSpan } from './statement.rules';
import { Statements } from './statements';

const DAILY: RateLimit = {
  name: 'mailed-statements',
  times: 10,
  seconds: DAY_SECONDS,
  reason: '今天发送对账单的次数已达上限，请明天再试，或直接保存文件',
};

type Job = StatementRequest & { userId: string };

@Injectable()
export class MailStatementUseCase {
  private readonly enqueue: Enqueue<Job>;

  constructor(
    private readonly db: Database,
    private readonly calendar: Calendar,
    private readonly limiter: RateLimiter,
    private readonly statements: Statements,
    private readonly mailer: Mailer,
    outbox: Outbox,
  ) {
    this.enqueue = outbox.define('mail-statement', (job: Job) => this.deliver(job));
  }

  async execute(userId: string, { format, ...wanted }: StatementRequest): Promise<void> {
    this.mailer.requireSetUp();
    const span = statedSpan(wanted, this.calendar.today());
    if ((await findAddress(this.db, userId)) === null) {
      throw new Refusal('ADDRESS_NOT_VERIFIED', '请先验证接收对账单的邮箱');
    }
    await this.limiter.consume(DAILY, userId);
    await this.enqueue(this.db, [{ userId, format, ...span }]);
  }

  /** The address is read now, so that a retry never goes to one that was since removed. */
  private async deliver({ userId, ...request }: Job): Promise<void> {
    const email = await findAddress(this.db, userId);
    if (email === null) return;
    const period = `${request.from} 至 ${request.to}`;
    await this.mailer.send({
      to: email,
      subject: `禾仓基金对账单（${period}）`,
      text: `您好，附件是您申请的 ${period} 对账单，含有您的资产信息，请妥善保管。`,
      attachments: [await this.statements.file(userId, request)],
    });
  }
}
