import type { Identity } from '@hecang/domain/account/identity.schema';
import { maskMobile } from '@hecang/domain/auth/auth.schema';
import type { Rebinding } from '@hecang/domain/staff/investor.schema';
import { Injectable } from '@nestjs/common';
import {
  findHolderName,
  holdWithdrawals,
  WITHDRAWAL_HOLD_HOURS,
} from '../account/account-safety.queries';
import { SecurityChanges } from '../account/security-changes';
import { signOutEverywhere } from '../auth/mobile.queries';
import { lockInvestor } from '../ledger/ledger.queries';
import { VerifyCardUseCase } from '../payment/verify-card.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';
import { DAY_SECONDS, RateLimiter, type RateLimit } from '../platform/rate-limiter';
import { Vault } from '../platform/vault';
import type { StaffActor } from '../staff/staff-actor';
import { Registrations } from './registrations';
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
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly vault: Vault,
    private readonly limiter: RateLimiter,
    private readonly verifyCard: VerifyCardUseCase,
    private readonly securityChanges: SecurityChanges,
    private readonly registrations: Registrations,
  ) {}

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
    const { mobile: formerMobile } = await readUser(tx, userId);
    await this.registrations.move(tx, userId, newMobile);
    await signOutEverywhere(tx, userId);
    await holdWithdrawals(tx, userId, now);
    const what = `您的登录手机号已换绑为 ${maskMobile(newMobile)}，${WITHDRAWAL_HOLD_HOURS} 小时内不能转出到银行卡`;
    await this.securityChanges.tell(tx, userId, { title: '手机号已换绑', what, formerMobile });
  }
}
