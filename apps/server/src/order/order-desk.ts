import { dateOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import type { TradingCalendar } from '@hecang/domain/calendar/trading-calendar';
import { oldestFreshNavDate } from '@hecang/domain/fund/fund-terms.rules';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { BankCard } from '@hecang/domain/payment/bank-card.schema';
import type { Investors } from '../account/run-trade.usecase';
import type { HoldingKey } from '../holding/holding.rules';
import { Positions } from '../holding/positions';
import { findFundTerms } from '../market/fund-terms.queries';
import { listCards } from '../payment/bank-card.queries';
import type { Transaction } from '../platform/database/sql';
import { groupBy } from '../platform/group-by';
import type { OrderInstruction } from './fund-order';
import { findDayPurchases, type DayPurchase } from './order.queries';

/**
 * All that a batch of orders is checked against. Each accepted order uses up its part of the
 * cash, card limits, daily caps and units here, so the next one sees what is left.
 */
export interface OrderDesk extends Investors {
  now: Date;
  today: BusinessDate;
  tradeDate: BusinessDate;
  freshSince: BusinessDate;
  calendar: TradingCalendar;
  funds: Map<string, FundTerms>;
  cards: Map<string, BankCard[]>;
  purchases: Map<string, DayPurchase[]>;
  positions: Positions;
}

export const holdingKeyOf = ({ userId, fundCode, portfolioId }: OrderInstruction): HoldingKey => ({
  userId,
  fundCode,
  portfolioId: portfolioId ?? null,
});

const userIdOf = ({ userId }: { userId: string }): string => userId;

const fundCodesOf = (order: OrderInstruction): string[] =>
  order.kind === 'convert' ? [order.fundCode, order.targetFundCode] : [order.fundCode];

const usesCard = (order: OrderInstruction): boolean =>
  (order.kind === 'buy' && order.source === 'bank') ||
  (order.kind === 'redeem' && order.destination === 'bank');

export async function openOrderDesk(
  tx: Transaction,
  instructions: readonly OrderInstruction[],
  known: Investors & Pick<OrderDesk, 'now' | 'calendar'>,
): Promise<OrderDesk> {
  const [today, tradeDate] = [dateOf(known.now), known.calendar.tradeDateAt(known.now)];
  const funds = await findFundTerms(tx, [...new Set(instructions.flatMap(fundCodesOf))], today);
  const capped = [...funds.values()].filter((fund) => fund.dailyCap).map((fund) => fund.code);
  const purchases = await findDayPurchases(tx, instructions.map(userIdOf), capped, tradeDate);
  const cardUsers = instructions.filter(usesCard).map(userIdOf);
  const cards = cardUsers.length > 0 ? await listCards(tx, cardUsers, today) : [];
  const sold = instructions.filter((order) => order.kind !== 'buy').map(holdingKeyOf);
  const positions = await Positions.load(tx, sold);
  await positions.loadLots(tx, sold);
  return {
    ...known,
    today,
    tradeDate,
    freshSince: oldestFreshNavDate(known.calendar, today),
    funds,
    cards: groupBy(cards, userIdOf),
    purchases: groupBy(purchases, userIdOf),
    positions,
  };
}
