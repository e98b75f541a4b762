import { SMS_RESEND_SECONDS, type CodeSent } from '@hecang/domain/auth/auth.schema';
import type { AddressProof, StatementAddress } from '@hecang/domain/statement/statement.schema';
import { Injectable } from '@nestjs/common';
import { AccountClosingEvent } from '../account/account-closing.event';
import { SecurityChanges } from '../account/security-changes';
import { CODE_MINUTES, type CodeKey } from '../auth/one-time-code.queries';
import { OneTimeCodes } from '../auth/one-time-codes';
import { Database } from '../platform/database/database';
import { DAY_SECONDS, RateLimiter, type RateLimit } from '../platform/rate-limiter';
import { deleteAddress, findAddress, upsertAddress } from './address.queries';
import { Mailer } from './mailer';

const RESEND: RateLimit = {
  name: 'mail-code-resend',
  times: 1,
  seconds: SMS_RESEND_SECONDS,
  reason: `验证邮件已发送，每 ${SMS_RESEND_SECONDS} 秒可获取一次`,
};
/** For each investor, and for each address. */
const DAILY: RateLimit = {
  name: 'mail-codes',
  times: 10,
  seconds: DAY_SECONDS,
  reason: '获取验证邮件的次数已达今日上限，请明天再试',
};

const codeKey = (userId: string, address: string): CodeKey => ({
  address,
  purpose: `statementAddress:${userId}`,
});

/** Statements go only to an address whose owner has entered the code that was mailed to it. */
@Injectable()
export class StatementAddresses {
  constructor(
    private readonly db: Database,
    private readonly limiter: RateLimiter,
    private readonly codes: OneTimeCodes,
    private readonly mailer: Mailer,
    private readonly security: SecurityChanges,
    closing: AccountClosingEvent,
  ) {
    closing.listen((tx, { userId }) => deleteAddress(tx, userId));
  }

  async read(userId: string): Promise<StatementAddress> {
    return { email: await findAddress(this.db, userId), canMail: this.mailer.isSetUp };
  }

  async sendCode(userId: string, email: string): Promise<CodeSent> {
    await this.limiter.consume(RESEND, email);
    try {
      for (const subject of [userId, email]) await this.limiter.consume(DAILY, subject);
      const code = await this.codes.issue(codeKey(userId, email));
      await this.mailer.send({
        to: email,
        subject: '禾仓基金邮箱验证码',
        text: `验证码 ${code}，用于设置接收对账单的邮箱，${CODE_MINUTES} 分钟内有效。如非本人操作，请忽略本邮件。`,
      });
    } catch (error) {
      await this.limiter.refund(RESEND, email);
      throw error;
    }
    return { resendAfterSeconds: SMS_RESEND_SECONDS };
  }

  async verify(userId: string, { email, code }: AddressProof): Promise<StatementAddress> {
    await this.codes.spend(codeKey(userId, email), code);
    await this.security.apply(userId, async (tx, now) => {
      await upsertAddress(tx, userId, email, now);
      return { title: '对账单邮箱已设置', what: '您设置了接收对账单的邮箱', link: '/statement' };
    });
    return this.read(userId);
  }
}
