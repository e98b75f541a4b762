import { Injectable } from '@nestjs/common';
import { CardRemovingEvent } from '../payment/card-removing.event';
import { Refusal } from '../platform/http/refusal';
import { isCardInUse } from './open-business.queries';

/** A card stays while a payout or a refund may still go to it. */
@Injectable()
export class CardInUseListener {
  constructor(cardRemoving: CardRemovingEvent) {
    cardRemoving.listen(async (tx, card) => {
      if (await isCardInUse(tx, card)) {
        throw new Refusal('CARD_IN_USE', '这张卡还有未完成的交易，完成后才能解绑', 409);
      }
    });
  }
}
