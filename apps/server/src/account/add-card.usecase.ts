import { dateOf } from '@hecang/domain/calendar/business-date';
import { cardLabel, MAX_CARDS, type AddCardRequest } from '@hecang/domain/payment/bank-card.schema';
import { Injectable } from '@nestjs/common';
import { insertCard, listCards, type VerifiedCard } from '../payment/bank-card.queries';
import { VerifyCardUseCase } from '../payment/verify-card.usecase';
import { Database } from '../platform/database/database';
import { Refusal } from '../platform/http/refusal';
import { RateLimiter } from '../platform/rate-limiter';
import { Vault } from '../platform/vault';
import { readHolder } from './account.queries';
import { CheckTradeProofUseCase } from './check-trade-proof.usecase';
import { CARD_FAILURES } from './failure-limits';
import { CARDS_LINK, SecurityChanges } from './security-changes';

@Injectable()
export class AddCardUseCase {
  constructor(
    private readonly db: Database,
    private readonly vault: Vault,
    private readonly limiter: RateLimiter,
    private readonly checkProof: CheckTradeProofUseCase,
    private readonly verifyCard: VerifyCardUseCase,
    private readonly changes: SecurityChanges,
  ) {}

  async execute(userId: string, request: AddCardRequest): Promise<void> {
    await this.checkProof.execute(userId, request);
    const card = await this.verifyAsHolders(userId, request);
    await this.changes.apply(userId, async (tx, now) => {
      if ((await listCards(tx, [userId], dateOf(now))).length >= MAX_CARDS) {
        throw new Refusal('TOO_MANY_CARDS', `最多绑定 ${MAX_CARDS} 张银行卡，请先解绑一张`);
      }
      if (!(await insertCard(tx, userId, card))) {
        throw new Refusal('CARD_ALREADY_ADDED', '这张银行卡已经绑定', 409);
      }
      return { title: '已添加银行卡', what: `您绑定了${cardLabel(card)}`, link: CARDS_LINK };
    });
  }

  /** The name and ID number are the account's own, so nobody else's card can pass. */
  private async verifyAsHolders(
    userId: string,
    { cardNumber, bankMobile }: AddCardRequest,
  ): Promise<VerifiedCard> {
    const { realName, idNumberSealed } = await readHolder(this.db, userId);
    const idNumber = this.vault.unseal(idNumberSealed).toString();
    return this.limiter.limitFailures(CARD_FAILURES, userId, () =>
      this.verifyCard.execute({ realName, idNumber, cardNumber, bankMobile }),
    );
  }
}
