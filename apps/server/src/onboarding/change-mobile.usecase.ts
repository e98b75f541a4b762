import type { MobileChange } from '@hecang/domain/account/profile.schema';
import { maskMobile } from '@hecang/domain/auth/auth.schema';
import { Injectable } from '@nestjs/common';
import { CheckTradeProofUseCase } from '../account/check-trade-proof.usecase';
import { SecurityChanges } from '../account/security-changes';
import { deleteOtherDevices } from '../auth/device.queries';
import { OneTimeCodes } from '../auth/one-time-codes';
import type { Session } from '../auth/token.queries';
import { readMobile } from '../auth/user.queries';
import { Registrations } from './registrations';

@Injectable()
export class ChangeMobileUseCase {
  constructor(
    private readonly codes: OneTimeCodes,
    private readonly checkProof: CheckTradeProofUseCase,
    private readonly changes: SecurityChanges,
    private readonly registrations: Registrations,
  ) {}

  async execute(session: Session, { mobile, code, tradePassword }: MobileChange): Promise<void> {
    const { userId } = session;
    await this.checkProof.execute(userId, { tradePassword });
    await this.codes.spend({ address: mobile, purpose: 'changeMobile' }, code);
    await this.changes.apply(userId, async (tx) => {
      const formerMobile = await readMobile(tx, userId);
      await this.registrations.move(tx, userId, mobile);
      await deleteOtherDevices(tx, session);
      const what = `登录手机号已更换为 ${maskMobile(mobile)}，其他设备已退出登录`;
      return { title: '手机号已更换', what, formerMobile };
    });
  }
}
