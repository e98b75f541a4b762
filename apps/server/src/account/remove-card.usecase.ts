import type { PasswordProof } from '@hecang/domain/account/trade-proof.schema';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { cardLabel } from '@hecang/domain/payment/bank-card.schema';
import { Injectable } from '@nestjs/common';
import { markCardRemoved } from '../payment/bank-card.queries';
import { CardRemovingEvent } from '../payment/card-removing.event';
import { chooseCard } from '../payment/choose-card';
import { Refusal } from '../platform/http/refusal';
import { CheckTradeProofUseCase } from './check-trade-proof.usecase';
import { CARDS_LINK, SecurityChanges } from './security-changes';

/** The main card stays, so money always has somewhere to go. */
@Injectable()
export class RemoveCardUseCase {
  constructor(
    private readonly checkProof: CheckTradeProofUseCase,
    private readonly changes: SecurityChanges,
    private readonly cardRemoving: CardRemovingEvent,
  ) {}

  async execute(userId: string, cardId: string, proof: PasswordProof): Promise<void> {
    await this.checkProof.execute(userId, proof);
    await this.changes.apply(userId, async (tx, now) => {
      const card = await chooseCard(tx, userId, dateOf(now), cardId);
      if (card.isMain) throw new Refusal('MAIN_CARD', '主卡不能解绑，请先把另一张卡设为主卡');
      await this.cardRemoving.emit(tx, card);
      await markCardRemoved(tx, card.id, now);
      return { title: '已解绑银行卡', what: `您解绑了${cardLabel(card)}`, link: CARDS_LINK };
    });
  }
}
