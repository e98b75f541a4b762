import type { OpenAccountRequest } from '@hecang/domain/account/account.schema';
import { isAdult, maskIdNumber } from '@hecang/domain/account/identity.rules';
import { riskLevelOf } from '@hecang/domain/account/risk.rules';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { Injectable } from '@nestjs/common';
import { acceptAgreements } from '../account/accept-agreements';
import { findAccount, insertAccount } from '../account/account.queries';
import { insertAssessment } from '../account/assessment.queries';
import { OPENING_FAILURES } from '../account/failure-limits';
import { saveTradePassword } from '../account/trade-password.queries';
import { signInAgain } from '../auth/session.guard';
import { lockUser } from '../auth/user.queries';
import { openBalances } from '../ledger/ledger.queries';
import { insertCard } from '../payment/bank-card.queries';
import { VerifyCardUseCase } from '../payment/verify-card.usecase';
import { Clock } from '../platform/clock.port';
import { Database } from '../platform/database/database';
import { violatesUnique } from '../platform/database/database-errors';
import { Refusal } from '../platform/http/refusal';
import { RateLimiter } from '../platform/rate-limiter';
import { Vault } from '../platform/vault';

const alreadyOpen = (): Refusal => new Refusal('ALREADY_OPEN', '您已开户，无需重复办理', 409);

@Injectable()
export class OpenAccountUseCase {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly vault: Vault,
    private readonly limiter: RateLimiter,
    private readonly verifyCard: VerifyCardUseCase,
  ) {}

  async execute(userId: string, request: OpenAccountRequest): Promise<void> {
    if (await findAccount(this.db, userId)) throw alreadyOpen();
    await this.limiter.limitFailures(OPENING_FAILURES, userId, async () => {
      try {
        await this.open(userId, request);
      } catch (error) {
        if (violatesUnique(error, 'accounts_pkey')) throw alreadyOpen();
        if (!violatesUnique(error, 'accounts_id_number')) throw error;
        throw new Refusal('ID_NUMBER_TAKEN', '该身份证号已开户，请用开户时的手机号登录', 409);
      }
    });
  }

  private async open(userId: string, request: OpenAccountRequest): Promise<void> {
    const { answers, tradePassword, agreements, ...identity } = request;
    const at = this.clock.now();
    if (!isAdult(identity.idNumber, dateOf(at))) {
      throw new Refusal('UNDER_AGE', '年满 18 周岁才能开户');
    }
    const [card, passwordHash] = await Promise.all([
      this.verifyCard.execute(identity),
      this.vault.hashPassword(tradePassword),
    ]);
    const assessment = { userId, answers, riskLevel: riskLevelOf(answers), at };
    const idNumber = {
      sealed: this.vault.seal(identity.idNumber),
      hash: this.vault.keyedHash(identity.idNumber),
      masked: maskIdNumber(identity.idNumber),
    };
    await this.db.transaction(async (tx) => {
      if (!(await lockUser(tx, userId))) throw signInAgain();
      await insertAccount(tx, { ...assessment, realName: identity.realName, idNumber });
      await insertAssessment(tx, assessment);
      await acceptAgreements(tx, userId, at, agreements);
      await saveTradePassword(tx, userId, passwordHash);
      await insertCard(tx, userId, card);
      await openBalances(tx, userId);
    });
  }
}
