import type { Identity } from '@hecang/domain/account/identity.schema';
import { maskMobile } from '@hecang/domain/auth/auth.schema';
import type { Rebinding } from '@hecang/domain/staff/investor.schema';
import { Inject, Injectable } from '@nestjs/common';
import {
  findHolderName,
  holdWithdrawals,
  WITHDRAWAL_HOLD_HOURS,
} from '../account/account-safety.queries';
import { signOutEverywhere } from '../auth/mobile.queries';
import { SmsGateway } from '../auth/sms-gateway.port';
import { lockInvestor } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { VerifyCardUseCase } from '../payment/verify-card.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';
import { Outbox, type Enqueue } from '../platform/outbox';
import { DAY_SECONDS, RateLimiter, type RateLimit } from '../platform/rate-limiter';
import { SETTINGS, type Settings } from '../platform/settings';
import { Vault } from '../platform/vault';
import type { StaffActor } from '../staff/staff-actor';
import { moveMobile } from './move-mobile';
import { readUser } from './user.queries';

const FAILURES: RateLimit = {
  name: 'rebinding-failures',
  times: 5,
  seconds: DAY_SECONDS,
  reason: '该投资者身份核验失败的次数已达今日上限',
};

/** For an investor who has lost their number. The bank must already know them by the new one. */
@Injectable()
export class RebindMobileUseCase {
  private readonly sendTexts: Enqueue<{ mobile: string; text: string }>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly vault: Vault,
    private readonly limiter: RateLimiter,
    private readonly verifyCard: VerifyCardUseCase,
    private readonly notify: NotifyUseCase,
    outbox: Outbox,
    sms: SmsGateway,
  ) {
    this.sendTexts = outbox.define('rebinding-sms', ({ mobile, text }) => sms.send(mobile, text));
  }

  async execute(
    staff: StaffActor,
    userId: string,
    { reason, ...identity }: Rebinding,
  ): Promise<void> {
    await this.limiter.limitFailures(FAILURES, userId, () => this.check(staff, userId, identity));
    const subject = `新手机号 ${maskMobile(identity.bankMobile)}`;
    const note = { action: '换绑手机号', investorId: userId, subject, detail: reason };
    await staff.audited(note, (tx) => this.rebind(tx, userId, identity.bankMobile));
  }

  private async check(staff: StaffActor, userId: string, identity: Identity): Promise<void> {
    await staff.record(this.db, { action: '核验身份', investorId: userId });
    const holderName = await findHolderName(this.db, userId, {
      idNumber: this.vault.keyedHash(identity.idNumber),
      cardNumber: this.vault.keyedHash(identity.cardNumber),
    });
    if (holderName !== identity.realName) {
      throw new Refusal('IDENTITY_MISMATCH', '姓名、身份证号或银行卡号与账户不符');
    }
    await this.verifyCard.execute(identity);
  }

  private async rebind(tx: Transaction, userId: string, newMobile: string): Promise<void> {
    const now = this.clock.now();
    await lockInvestor(tx, userId);
    const { mobile: oldMobile } = await readUser(tx, userId);
    await moveMobile(tx, userId, newMobile, now);
    await signOutEverywhere(tx, userId);
    await holdWithdrawals(tx, userId, now);

    const body = `您的登录手机号已换绑为 ${maskMobile(newMobile)}，${WITHDRAWAL_HOLD_HOURS} 小时内不能转出到银行卡。如非本人申请，请立即致电 ${this.settings.HOTLINE}。`;
    const link = '/profile/security';
    await this.notify.execute(tx, [
      { userId, topic: 'account', title: '手机号已换绑', body, link },
    ]);
    await this.sendTexts(tx, [{ mobile: oldMobile, text: `【禾仓基金】${body}` }]);
  }
}
