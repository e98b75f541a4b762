import type { ClosingObstacle } from '@hecang/domain/account/profile.schema';
import type { PasswordProof } from '@hecang/domain/account/trade-proof.schema';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { findAccount, markAccountClosed } from '../account/account.queries';
import { CheckTradeProofUseCase } from '../account/check-trade-proof.usecase';
import { SecurityChanges } from '../account/security-changes';
import { lockUser } from '../auth/user.queries';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { listClosingObstacles } from './open-business.queries';
import { Registrations } from './registrations';

const OBSTACLE_NAMES: Record<ClosingObstacle, string> = {
  cash: '活钱仓余额',
  income: '未发放的活钱仓收益',
  holdings: '基金持仓',
  deposits: '未到期的理财',
  trades: '未完成的交易',
};

@Injectable()
export class CloseAccountUseCase {
  constructor(
    private readonly db: Database,
    private readonly checkProof: CheckTradeProofUseCase,
    private readonly changes: SecurityChanges,
    private readonly registrations: Registrations,
  ) {}

  async execute(userId: string, proof: PasswordProof): Promise<void> {
    if (await this.retireIfNeverOpened(userId)) return;
    await this.checkProof.execute(userId, proof);
    await this.changes.apply(userId, async (tx, now) => {
      const obstacles = await listClosingObstacles(tx, userId, dateOf(now));
      if (obstacles.length > 0) {
        const left = obstacles.map((obstacle) => OBSTACLE_NAMES[obstacle]).join('、');
        throw new Refusal('ACCOUNT_NOT_EMPTY', `账户还有${left}，暂不能注销`, 409);
      }
      await this.registrations.retire(tx, userId);
      await markAccountClosed(tx, userId);
      return { title: '账户已注销', what: '您的账户已注销，交易记录将依法留存' };
    });
  }

  /** Somebody who only registered has no trade password to give, and nothing to lose. */
  private retireIfNeverOpened(userId: string): Promise<boolean> {
    return this.db.transaction(async (tx) => {
      await lockUser(tx, userId);
      if (await findAccount(tx, userId)) return false;
      await this.registrations.retire(tx, userId);
      return true;
    });
  }
}
