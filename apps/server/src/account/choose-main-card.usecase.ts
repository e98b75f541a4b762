import type { PasswordProof } from '@hecang/domain/account/trade-proof.schema';
import { dateOf } from '@hecang/domain/calendar/business-date';
import { cardLabel } from '@hecang/domain/payment/bank-card.schema';
import { Injectable } from '@nestjs/common';
import { setMainCard } from '../payment/bank-card.queries';
import { chooseCard } from '../payment/choose-card';
import { CheckTradeProofUseCase } from './check-trade-proof.usecase';
import { CARDS_LINK, SecurityChanges } from './security-changes';

@Injectable()
export class ChooseMainCardUseCase {
  constructor(
    private readonly checkProof: CheckTradeProofUseCase,
    private readonly changes: SecurityChanges,
  ) {}

  async execute(userId: string, cardId: string, proof: PasswordProof): Promise<void> {
    await this.checkProof.execute(userId, proof);
    await this.changes.apply(userId, async (tx, now) => {
      const card = await chooseCard(tx, userId, dateOf(now), cardId);
      await setMainCard(tx, card);
      return { title: '主卡已更换', what: `${cardLabel(card)}已设为主卡`, link: CARDS_LINK };
    });
  }
}
