import { rateText } from '@hecang/domain/deposit/deposit.rules';
import type { Deposit } from '@hecang/domain/deposit/deposit.schema';
import { yuan, type Decimal } from '@hecang/domain/number/decimal';
import Big from 'big.js';
import type { Entry } from '../ledger/ledger.rules';
import type { NewNotice } from '../notification/notice.queries';
import { Refusal } from '../platform/http/refusal';

/** What an investor's open screens read again when a deposit opens or matures. */
export const CHANGED_PATHS = ['/terms', '/cash', '/orders'];

export function requireRate(offered: Decimal | undefined, quoted: Decimal | undefined): Decimal {
  if (offered === undefined) throw new Refusal('TERM_NOT_OFFERED', '该产品没有这个期限');
  if (quoted !== undefined && !Big(quoted).eq(offered)) {
    throw new Refusal('RATE_CHANGED', `年化利率已调整为 ${rateText(offered)}，请确认后重新买入`);
  }
  return offered;
}

const about = (deposit: Deposit): Pick<Entry, 'userId' | 'reference' | 'memo'> => ({
  userId: deposit.userId,
  reference: deposit.id,
  memo: `${deposit.productName} ${deposit.termDays} 天`,
});

export const openingEntry = (deposit: Deposit): Entry => ({
  ...about(deposit),
  kind: 'depositOpened',
  amount: deposit.principal,
  valueDate: deposit.startDate,
});

export function maturityEntries(deposit: Deposit): Entry[] {
  const entry = { ...about(deposit), valueDate: deposit.maturityDate };
  return [
    { ...entry, kind: 'depositMatured', amount: deposit.principal },
    { ...entry, kind: 'depositInterest', amount: deposit.interest },
  ];
}

export const maturityNotice = (deposit: Deposit): NewNotice => ({
  userId: deposit.userId,
  topic: 'trade',
  title: `${deposit.productName}已到期`,
  body: `本金 ${yuan(deposit.principal)} 和收益 ${yuan(deposit.interest)} 已转入活钱仓`,
  link: `/deposits/${deposit.id}`,
});
