import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import { yuan, type Decimal } from '@hecang/domain/number/decimal';
import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import Big from 'big.js';
import type { Sql } from '../platform/database/sql';
import { orNotFound, Refusal } from '../platform/http/refusal';
import { listCards } from './bank-card.queries';

/** Of one investor's cards, that with this id, or the main one. */
export function pickCard(cards: readonly BankCard[], cardId?: string): BankCard {
  const chosen = cards.find((card) => (cardId ? card.id === cardId : card.isMain));
  return orNotFound(chosen, '银行卡');
}

export async function chooseCard(
  sql: Sql,
  userId: string,
  today: BusinessDate,
  cardId?: string,
): Promise<BankCard> {
  return pickCard(await listCards(sql, [userId], today), cardId);
}

export function requireCardLimit(card: BankCard, amount: Decimal): void {
  if (Big(card.remainingToday).lt(amount)) {
    const reason = `超出该卡的每日限额，今日还可支付 ${yuan(card.remainingToday)}`;
    throw new Refusal('CARD_LIMIT_EXCEEDED', reason);
  }
}
