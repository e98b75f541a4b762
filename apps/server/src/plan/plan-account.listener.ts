import { Injectable } from '@nestjs/common';
import { AccountClosingEvent } from '../account/account-closing.event';
import { CardRemovingEvent } from '../payment/card-removing.event';
import { Refusal } from '../platform/http/refusal';
import { PlanChanges } from './plan-changes';
import { ended } from './plan-status.rules';
import { findUnendedPlans } from './plan.queries';

/** A plan holds on to its card, and ends with its account. */
@Injectable()
export class PlanAccountListener {
  constructor(
    changes: PlanChanges,
    cardRemoving: CardRemovingEvent,
    accountClosing: AccountClosingEvent,
  ) {
    cardRemoving.listen(async (tx, { id, userId }) => {
      const plan = (await findUnendedPlans(tx, userId)).find(({ cardId }) => cardId === id);
      if (!plan) return;
      const reason = `${plan.fundName}的定投从这张卡扣款，请先修改或终止该计划`;
      throw new Refusal('CARD_IN_USE', reason, 409);
    });
    accountClosing.listen(async (tx, { userId }) => {
      const endings = (await findUnendedPlans(tx, userId)).map((plan) => ({ plan: ended(plan) }));
      await changes.save(tx, endings);
    });
  }
}
