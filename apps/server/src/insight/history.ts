import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { FundTerms } from '@hecang/domain/fund/fund-terms.schema';
import type { Decimal } from '@hecang/domain/number/decimal';
import type { Distribution } from '../holding/due-distribution.queries';
import type { StoredHolding } from '../holding/holding.rules';

/** What the unit record of one holding adds up to on one day. */
export interface UnitDay {
  date: BusinessDate;
  units: Decimal;
  cashFlow: Decimal;
}

export const MONEY_FIGURES = ['putIn', 'takenOut', 'cashIncome', 'depositInterest'] as const;
export type MoneyFigure = (typeof MONEY_FIGURES)[number];

/** What the ledger adds up to on one day. Money is put in from bank cards, and taken out to them. */
export interface MoneyDay extends Record<MoneyFigure, Decimal> {
  date: BusinessDate;
}

export interface NavSeries {
  dates: BusinessDate[];
  /** Each is a `ScaledNav`. */
  navs: BigInt64Array;
}

export interface HoldingHistory {
  holding: StoredHolding;
  fund: FundTerms;
  days: UnitDay[];
  prices: NavSeries;
  /** Dividends and splits that are not in the unit record yet. */
  due: Distribution[];
}

/** An investor's records between two dates, oldest first. All that is older counts on the first. */
export interface History {
  holdings: HoldingHistory[];
  money: MoneyDay[];
}
