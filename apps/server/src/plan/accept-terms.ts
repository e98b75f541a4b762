import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { yuan } from '@hecang/domain/number/decimal';
import type { PlanTerms } from '@hecang/domain/plan/plan-request.schema';
import Big from 'big.js';
import type { Account } from '../account/account.queries';
import { checkPurchase, fundToBuy } from '../order/accept-purchase.rules';
import { openOrderDesk } from '../order/order-desk';
import { pickCard } from '../payment/choose-card';
import type { Transaction } from '../platform/database/sql';
import { Refusal } from '../platform/http/refusal';
import type { AcceptedTerms } from './plan.queries';

/** A plan passes the checks of a buy, except for those on what the investor has or spent today. */
export async function acceptTerms(
  tx: Transaction,
  terms: PlanTerms & { fundCode: string },
  { account, ...time }: { account: Account; now: Date; calendar: TradingCalendar },
): Promise<AcceptedTerms> {
  const { amount, frequency, day, source } = terms;
  const origin = { ...terms, kind: 'buy', userId: account.userId } as const;
  const known = { ...time, accounts: new Map(), balances: new Map() };
  const desk = { ...(await openOrderDesk(tx, [origin], known)), purchases: new Map() };
  const fund = fundToBuy(desk, account, terms.fundCode);
  const { riskConfirmed } = checkPurchase(desk, { account, origin, fund, amount });

  const cards = desk.cards.get(account.userId) ?? [];
  const card = source === 'bank' ? pickCard(cards, terms.cardId) : null;
  if (card && Big(amount).gt(card.dailyLimit)) {
    throw new Refusal('CARD_LIMIT_EXCEEDED', `超出该卡的每日限额 ${yuan(card.dailyLimit)}`);
  }
  return { amount, frequency, day, source, cardId: card?.id ?? null, riskConfirmed };
}
