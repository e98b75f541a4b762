import { Injectable } from '@nestjs/common';
import { AccountClosingEvent } from '../account/account-closing.event';
import { findAccount } from '../account/account.queries';
import { lockMobileOwner, retireUser, setMobile } from '../auth/mobile.queries';
import { Clock } from '../platform/clock.port';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';

/** Which user a mobile number signs in. */
@Injectable()
export class Registrations {
  constructor(
    private readonly clock: Clock,
    private readonly accountClosing: AccountClosingEvent,
  ) {}

  /** People often try their new number first, which registers it. Such an empty user gives way. */
  async move(tx: Transaction, userId: string, mobile: string): Promise<void> {
    const ownerId = await lockMobileOwner(tx, mobile);
    if (ownerId === userId) throw new Refusal('MOBILE_UNCHANGED', '新手机号与当前手机号相同');
    if (ownerId && (await findAccount(tx, ownerId))) {
      throw new Refusal('MOBILE_TAKEN', '该手机号已绑定其他账户', 409);
    }
    if (ownerId) await this.retire(tx, ownerId);
    await setMobile(tx, userId, mobile);
  }

  async retire(tx: Transaction, userId: string): Promise<void> {
    await this.accountClosing.emit(tx, { userId });
    await retireUser(tx, userId, this.clock.now());
  }
}
