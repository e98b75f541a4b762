import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { DividendMode } from '@hecang/domain/holding/holding.schema';
import type { Lot } from '@hecang/domain/holding/lot.rules';
import type { Decimal } from '@hecang/domain/number/decimal';

export interface HoldingKey {
  userId: string;
  fundCode: string;
  portfolioId: string | null;
}

export interface StoredHolding extends HoldingKey {
  units: Decimal;
  frozenUnits: Decimal;
  cost: Decimal;
  cashFlow: Decimal;
  heldDividends: Decimal;
  dividendMode: DividendMode;
  distributedThrough: BusinessDate;
  incomeCarry: Decimal;
}

export interface HeldLot extends HoldingKey, Lot {
  /** Absent until the lot is stored. */
  id?: string;
  tradeDate: BusinessDate;
}

/** One line of the unit record. The migration explains its columns. */
export interface UnitEntry extends HoldingKey {
  kind: 'buy' | 'sell' | 'dividend' | 'split' | 'income';
  date: BusinessDate;
  confirmDate: BusinessDate;
  units: Decimal;
  cost: Decimal;
  cashFlow: Decimal;
  amount?: Decimal;
  rate?: Decimal;
  orderId?: string;
}

export const keyText = ({ userId, fundCode, portfolioId }: HoldingKey): string =>
  `${userId}:${fundCode}:${portfolioId ?? ''}`;

/** What the investor holds of a fund before their first buy, which has this trade date. */
export const emptyHolding = (
  { userId, fundCode, portfolioId }: HoldingKey,
  tradeDate: BusinessDate,
): StoredHolding => ({
  userId,
  fundCode,
  portfolioId,
  units: '0.00',
  frozenUnits: '0.00',
  cost: '0.00',
  cashFlow: '0.00',
  heldDividends: '0.00',
  dividendMode: 'cash',
  distributedThrough: tradeDate,
  incomeCarry: '0',
});
