import { monthDay } from '@hecang/domain/calendar/date-text';
import { withThousands, yuan } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import { keyText, type UnitEntry } from '../holding/holding.rules';
import type { Entry } from '../ledger/ledger.rules';
import type { NewNotice } from '../notification/notice.queries';

/** A dividend, a split or a day's income that a holding has just received. */
export type Received = UnitEntry & { name: string };

/** The ledger leaves out those that paid no cash. */
export const cashEntryFor = (received: Received): Entry => ({
  userId: received.userId,
  kind: 'dividend',
  reference: `${keyText(received)}:${received.date}`,
  amount: received.cashFlow,
  memo: received.name,
  valueDate: received.confirmDate,
});

function wordsFor(received: Received): Pick<NewNotice, 'title' | 'body'> {
  const { kind, name, date, rate, units, amount = '0' } = received;
  const subject = `${name} ${monthDay(date)}`;
  const added = `${withThousands(Big(units).abs())} 份`;
  if (kind === 'split') {
    const change = `${Big(units).gt(0) ? '增加' : '减少'} ${added}`;
    const remark = Big(received.cost).eq(0) ? '持仓成本不变' : '其中含折算日后多卖出的份额';
    return { title: '份额已折算', body: `${subject}按 1:${rate} 折算，${change}，${remark}` };
  }
  const dividend = `${subject}每份分红 ${rate} 元，共 ${yuan(amount)}`;
  return Big(units).gt(0)
    ? { title: '分红已再投资', body: `${dividend}，已再投资为 ${added}` }
    : { title: '分红已到账', body: `${dividend}，已转入活钱仓` };
}

/** Daily income is too frequent to announce. */
export function noticesFor(received: Received): NewNotice[] {
  if (received.kind === 'income') return [];
  const { userId, fundCode, portfolioId } = received;
  const link = portfolioId ? `/portfolios/${portfolioId}` : `/holdings/${fundCode}`;
  return [{ userId, topic: 'trade', link, ...wordsFor(received) }];
}
