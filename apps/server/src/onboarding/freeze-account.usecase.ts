import { Injectable } from '@nestjs/common';
import { setFrozen } from '../account/account-safety.queries';
import { lockInvestor } from '../ledger/ledger.queries';
import { NotifyUseCase } from '../notification/notify.usecase';
import { Refusal } from '../platform/http/refusal';
import { LiveEvents } from '../platform/live-events';
import type { StaffActor } from '../staff/staff-actor';

const FREEZE = {
  action: '冻结账户',
  refusal: '只有状态正常的账户可以冻结',
  title: '账户已冻结',
  body: '冻结期间可以查看资产，不能交易，定投和自动跟投也会停止。如有疑问请联系客服。',
};
const UNFREEZE = {
  action: '解冻账户',
  refusal: '该账户没有被冻结',
  title: '账户已解冻',
  body: '您的账户已恢复正常，可以继续交易。',
};

/** The reason is for staff. The investor is told only of the change. */
@Injectable()
export class FreezeAccountUseCase {
  constructor(
    private readonly notify: NotifyUseCase,
    private readonly live: LiveEvents,
  ) {}

  execute(
    staff: StaffActor,
    userId: string,
    { frozen, reason }: { frozen: boolean; reason: string },
  ): Promise<void> {
    const { action, refusal, ...notice } = frozen ? FREEZE : UNFREEZE;
    return staff.audited({ action, investorId: userId, detail: reason }, async (tx) => {
      await lockInvestor(tx, userId);
      if (!(await setFrozen(tx, userId, frozen ? reason : null))) {
        throw new Refusal('ACCOUNT_STATUS_CHANGED', refusal, 409);
      }
      await this.notify.execute(tx, [{ ...notice, userId, topic: 'account', link: '/help/chat' }]);
      await this.live.toInvestors(tx, [userId], '/me');
    });
  }
}
