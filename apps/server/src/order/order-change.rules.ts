import type { Positions } from '../holding/positions';
import type { Entry, EntryKind } from '../ledger/ledger.rules';
import type { NewTransfer, Transfer, TransferPurpose } from '../payment/transfer.queries';
import type { FundOrder, OrderDraft } from './fund-order';

/** An order's next state, with the money that moves for it. */
export interface OrderChange {
  order: FundOrder;
  entries?: Entry[];
  transfer?: NewTransfer;
  /** Whether the investor gets a notice of the new state. */
  notify?: boolean;
}

type PlacedOrder = OrderDraft & { id: string };

/** For a field that the order's side and state guarantee. */
export function known(
  order: PlacedOrder,
  field: 'amount' | 'units' | 'feeRate' | 'cardId' | 'confirmDate',
): string {
  const value = order[field];
  if (!value) throw new Error(`Order ${order.id} has no ${field}`);
  return value;
}

export const entryFor = (
  order: PlacedOrder,
  kind: EntryKind,
  particulars: Pick<Partial<Entry>, 'amount' | 'valueDate'> = {},
): Entry => ({
  userId: order.userId,
  kind,
  reference: order.id,
  amount: known(order, 'amount'),
  memo: order.name,
  ...particulars,
});

export const transferFor = (order: PlacedOrder, purpose: TransferPurpose): NewTransfer => ({
  userId: order.userId,
  cardId: known(order, 'cardId'),
  purpose,
  subjectId: order.id,
  amount: known(order, 'amount'),
});

/** Ends a submitted order. A sale gets its units back, and a paid buy its whole amount. */
export function abandonOrder(
  submitted: FundOrder,
  ending: { status: 'failed'; reason: string } | { status: 'cancelled'; reason: null },
  positions?: Positions,
): OrderChange {
  const order = { ...submitted, ...ending, fee: '0.00', confirmDate: null, settleDate: null };
  const notify = ending.status === 'failed';
  if (order.side === 'sell') positions?.of(order).unfreeze(known(order, 'units'));
  if (order.source === 'cash') {
    return { order, notify, entries: [entryFor(order, 'orderReleased')] };
  }
  if (order.bankStatus !== 'debited') return { order, notify };
  const transfer = transferFor(order, 'refund');
  return { order: { ...order, bankStatus: 'crediting' }, notify, transfer };
}

export const startPayout = (order: FundOrder): OrderChange => ({
  order: { ...order, bankStatus: 'crediting' },
  transfer: transferFor(order, 'redemption'),
});

/** What the bank's final word on a debit, a refund or a payout does to its order. */
export function applyBankAnswer(order: FundOrder, transfer: Transfer): OrderChange {
  const paid = transfer.status === 'succeeded';
  if (transfer.purpose === 'buy') {
    if (paid) return { order: { ...order, bankStatus: 'debited', reason: null } };
    const reason = `银行扣款失败：${transfer.reason}`;
    return abandonOrder({ ...order, bankStatus: 'declined' }, { status: 'failed', reason });
  }
  const isPayout = transfer.purpose === 'redemption';
  const status = isPayout ? 'settled' : order.status;
  if (paid) return { order: { ...order, status, bankStatus: 'credited' }, notify: isPayout };
  const reason = [order.reason, `银行退回了款项：${transfer.reason}`].filter(Boolean).join('；');
  return {
    order: { ...order, status, bankStatus: 'returned', reason },
    entries: [entryFor(order, 'payoutReturned')],
    notify: true,
  };
}
