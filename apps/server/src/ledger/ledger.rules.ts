import type { BusinessDate } from '@hecang/domain/calendar/business-date';
import type { Decimal } from '@hecang/domain/number/decimal';

/**
 * An investor's money is spendable `cash`, cash `frozen` for an order, in `transit` between a bank
 * card and a product, or on `deposit`.
 */
type InvestorAccount = 'cash' | 'frozen' | 'transit' | 'deposit';
type HouseAccount = 'bank' | 'funds' | 'fees' | 'income';
export type LedgerAccount = InvestorAccount | HouseAccount;

export type Balances = Record<InvestorAccount, Decimal>;

/** Every way that money can move: from which account, and to which. */
export const MOVES = {
  cardDebit: ['bank', 'transit'],
  cardCredit: ['transit', 'bank'],
  topUp: ['transit', 'cash'],
  instantWithdrawal: ['cash', 'transit'],
  normalWithdrawal: ['cash', 'transit'],
  payoutReturned: ['transit', 'cash'],
  cashIncome: ['income', 'cash'],
  orderFrozen: ['cash', 'frozen'],
  orderReleased: ['frozen', 'cash'],
  buyFromCash: ['frozen', 'funds'],
  buyFromCard: ['transit', 'funds'],
  tradeFee: ['funds', 'fees'],
  redeemToCash: ['funds', 'cash'],
  redeemToCard: ['funds', 'transit'],
  dividend: ['funds', 'cash'],
  depositOpened: ['cash', 'deposit'],
  depositMatured: ['deposit', 'cash'],
  depositInterest: ['income', 'cash'],
  subscriptionFrozen: ['cash', 'frozen'],
  subscriptionReleased: ['frozen', 'cash'],
} as const satisfies Record<string, [LedgerAccount, LedgerAccount]>;

export type EntryKind = keyof typeof MOVES;

export interface Entry {
  userId: string;
  kind: EntryKind;
  /** The id of the order, transfer or deposit. The database takes it once for each kind. */
  reference: string;
  amount: Decimal;
  /** The fund, product or card that a statement names. */
  memo?: string;
  /** The business date that the move belongs to, such as an order's trade date. */
  valueDate?: BusinessDate;
}

/** Something that is stored differently from what its own records add up to. */
export interface Difference {
  userId: string;
  subject: string;
  stored: Decimal;
  recomputed: Decimal;
}
