import { feeAtRate } from '@hecang/domain/fund/subscription-fee.rules';
import type { Decimal } from '@hecang/domain/number/decimal';
import { payoutDate } from '@hecang/domain/order/order-dates.rules';
import { unitsBought } from '@hecang/domain/order/purchase.rules';
import { priceSale } from '@hecang/domain/order/sale.rules';
import Big from 'big.js';
import type { FundOrder } from '../order/fund-order';
import { abandonOrder, entryFor, known, type OrderChange } from '../order/order-change.rules';
import type { Books } from './books';

/** Money that a conversion moves never leaves the funds. */
const PAYMENTS = { cash: ['buyFromCash'], bank: ['buyFromCard'], fund: [] } as const;
const PROCEEDS = { cash: ['redeemToCash'], bank: ['redeemToCard'], fund: [] } as const;

type Figures = Pick<FundOrder, 'soldLots'> & Record<'amount' | 'units' | 'fee' | 'nav', Decimal>;

function confirm(books: Books, submitted: FundOrder, figures: Figures): OrderChange {
  const { id: orderId, side, source, destination, fundCode, tradeDate } = submitted;
  const { amount, units, fee } = figures;
  const confirmDate = books.day;
  books.positions.of(submitted)[side]({ orderId, date: tradeDate, confirmDate, units, amount });

  // A sale that brings under a fen leaves nothing to send.
  const toBank = destination === 'bank' && Big(amount).gt(0);
  const settleDate = toBank
    ? payoutDate(books.calendar, books.fundOf(fundCode), { tradeDate, confirmDate })
    : confirmDate;
  const status = toBank ? 'confirmed' : 'settled';
  const order = {
    ...submitted,
    ...figures,
    status,
    reason: null,
    confirmDate,
    settleDate,
  } as const;
  const moves = source ? PAYMENTS[source] : PROCEEDS[destination ?? 'fund'];
  return {
    order,
    entries: [
      ...moves.map((kind) => entryFor(order, kind, { valueDate: confirmDate })),
      entryFor(order, 'tradeFee', { valueDate: confirmDate, amount: fee }),
    ],
    // A conversion is announced by its buying leg, and a portfolio trade as a whole.
    notify: destination !== 'fund' && order.kind !== 'portfolio',
  };
}

export const failOrder = (books: Books, order: FundOrder, reason: string): OrderChange =>
  abandonOrder(order, { status: 'failed', reason }, books.positions);

export function confirmBuy(books: Books, order: FundOrder, nav: Decimal): OrderChange {
  const amount = known(order, 'amount');
  const fee = feeAtRate(amount, known(order, 'feeRate'));
  const units = unitsBought(amount, fee, nav);
  if (Big(units).eq(0)) return failOrder(books, order, '金额不足以买入 0.01 份');
  return confirm(books, order, { amount, units, fee, nav, soldLots: null });
}

export function confirmSale(books: Books, order: FundOrder, nav: Decimal): OrderChange {
  const units = known(order, 'units');
  if (Big(units).eq(0)) return failOrder(books, order, '份额折算后不足 0.01 份');
  const ladder = books.fundOf(order.fundCode).redemptionLadder;
  const terms = { units, nav, ladder, confirmDate: books.day };
  const { proceeds, fee, soldLots } = priceSale(books.positions.of(order).lots, terms);
  return confirm(books, order, { amount: proceeds, units, fee, nav, soldLots });
}

/** For a conversion whose sale went through and whose purchase did not. */
export const divertToCash = ({ day }: Books, sale: OrderChange): OrderChange => ({
  order: { ...sale.order, destination: 'cash' },
  entries: [...(sale.entries ?? []), entryFor(sale.order, 'redeemToCash', { valueDate: day })],
});
