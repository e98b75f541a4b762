import type { CashMove } from '@hecang/domain/cash/cash.schema';
import { yuan } from '@hecang/domain/number/decimal';
import { cardLabel } from '@hecang/domain/payment/bank-card.schema';
import type { Entry } from '../ledger/ledger.rules';
import type { NewNotice } from '../notification/notice.queries';

/** Orders' payouts are returned under the same kind of entry, so a bare id could clash. */
export const withdrawalReference = (moveId: string): string => `withdrawal:${moveId}`;

/** A paid top-up and a returned withdrawal are in transit, and go on into the cash account. */
export function entriesOnFinish(move: CashMove): Entry[] {
  const entry = { userId: move.userId, amount: move.amount, memo: cardLabel(move) };
  if (move.kind === 'topUp') {
    return move.status === 'succeeded' ? [{ ...entry, kind: 'topUp', reference: move.id }] : [];
  }
  const reference = withdrawalReference(move.id);
  return move.status === 'failed' ? [{ ...entry, kind: 'payoutReturned', reference }] : [];
}

/** What the investor is told once the bank has answered. */
export function explainOutcome(move: CashMove): Pick<NewNotice, 'title' | 'body'> {
  const [amount, card, paid] = [yuan(move.amount), cardLabel(move), move.status === 'succeeded'];
  if (move.kind === 'topUp') {
    return paid
      ? { title: '充值成功', body: `${amount} 已从${card}转入活钱仓` }
      : { title: '充值失败', body: `${move.reason}，${amount} 未能充值，${card}没有被扣款` };
  }
  return paid
    ? { title: '取现已到账', body: `${amount} 已转入${card}` }
    : { title: '取现失败', body: `${move.reason}，未能转入${card}，${amount} 已退回活钱仓` };
}

export const noticeOnFinish = (move: CashMove): NewNotice => ({
  userId: move.userId,
  topic: 'trade',
  link: `/cash/moves/${move.id}`,
  ...explainOutcome(move),
});
