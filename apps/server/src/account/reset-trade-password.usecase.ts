import type { PasswordReset, ResetEvidence } from '@hecang/domain/account/security.schema';
import { Injectable } from '@nestjs/common';
import { deleteOtherDevices } from '../auth/device.queries';
import { OneTimeCodes } from '../auth/one-time-codes';
import type { Session } from '../auth/token.queries';
import { readMobile } from '../auth/user.queries';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { RateLimiter } from '../platform/rate-limiter';
import { Vault } from '../platform/vault';
import { findHolderName, holdWithdrawals, WITHDRAWAL_HOLD_HOURS } from './account-safety.queries';
import { RESET_FAILURES } from './failure-limits';
import { SecurityChanges } from './security-changes';
import { saveTradePassword } from './trade-password.queries';

@Injectable()
export class ResetTradePasswordUseCase {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly limiter: RateLimiter,
    private readonly codes: OneTimeCodes,
    private readonly changes: SecurityChanges,
  ) {}

  async execute(session: Session, { newTradePassword, ...evidence }: PasswordReset): Promise<void> {
    const { userId } = session;
    await this.limiter.limitFailures(RESET_FAILURES, userId, () => this.check(userId, evidence));
    const hash = await this.vault.hashPassword(newTradePassword);
    await this.changes.apply(userId, async (tx, now) => {
      await deleteOtherDevices(tx, session);
      await saveTradePassword(tx, userId, hash);
      await holdWithdrawals(tx, userId, now);
      const what = `其他设备已退出登录，${WITHDRAWAL_HOLD_HOURS} 小时内不能转出到银行卡`;
      return { title: '交易密码已重置', what };
    });
  }

  /** The code comes last, so that a mistyped number does not use it up. */
  private async check(
    userId: string,
    { idNumber, cardNumber, code }: ResetEvidence,
  ): Promise<void> {
    const holder = await findHolderName(this.db, userId, {
      idNumber: this.vault.keyedHash(idNumber),
      cardNumber: this.vault.keyedHash(cardNumber),
    });
    if (!holder) throw new Refusal('IDENTITY_MISMATCH', '身份证号或银行卡号与账户不符');
    const address = await readMobile(this.db, userId);
    await this.codes.spend({ address, purpose: 'resetTradePassword' }, code);
  }
}
