import type { Page } from '@hecang/domain/api/page.schema';
import type { LedgerLine } from '@hecang/domain/staff/investor.schema';
import type { EntryKind, LedgerAccount } from '../ledger/ledger.rules';
import { ABOVE_ALL_IDS, PAGE_LIMIT, pageById } from '../platform/database/page';
import type { Sql } from '../platform/database/sql';

const ACCOUNT_NAMES: Record<LedgerAccount, string> = {
  cash: '活钱仓',
  frozen: '冻结资金',
  transit: '在途资金',
  deposit: '理财本金',
  bank: '银行',
  funds: '基金清算户',
  fees: '手续费户',
  income: '收益户',
};

const KIND_NAMES: Record<EntryKind, string> = {
  cardDebit: '银行卡扣款',
  cardCredit: '付款到银行卡',
  topUp: '充值',
  instantWithdrawal: '快速取现',
  normalWithdrawal: '普通取现',
  payoutReturned: '银行退回',
  cashIncome: '活钱仓收益',
  orderFrozen: '买入冻结',
  orderReleased: '买入解冻',
  buyFromCash: '活钱仓买入',
  buyFromCard: '银行卡买入',
  tradeFee: '交易手续费',
  redeemToCash: '赎回到活钱仓',
  redeemToCard: '赎回到银行卡',
  dividend: '现金分红',
  depositOpened: '买入理财',
  depositMatured: '理财到期',
  depositInterest: '理财收益',
  subscriptionFrozen: '私募认购冻结',
  subscriptionReleased: '私募认购解冻',
};

interface StoredLine extends LedgerLine {
  kind: EntryKind;
  fromAccount: LedgerAccount;
  toAccount: LedgerAccount;
}

export async function listLedgerLines(
  sql: Sql,
  userId: string,
  cursor = ABOVE_ALL_IDS,
): Promise<Page<LedgerLine>> {
  const rows = await sql.rows<StoredLine>(
    `SELECT id, kind, from_account, to_account, amount, memo, reference, posted_at
     FROM ledger_entries WHERE user_id = $1 AND id < $2 ORDER BY id DESC LIMIT $3`,
    [userId, cursor, PAGE_LIMIT],
  );
  return pageById(
    rows.map((line) => ({
      ...line,
      kind: KIND_NAMES[line.kind],
      fromAccount: ACCOUNT_NAMES[line.fromAccount],
      toAccount: ACCOUNT_NAMES[line.toAccount],
    })),
  );
}
