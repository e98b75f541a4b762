import { Refusal } from '../platform/http/refusal';
import type { NavKey } from './nav-flag.queries';

const NAMED_DAYS = 20;

const REASONS = {
  DISTRIBUTION_SETTLED: '已有持仓办完了当天或更晚的分红、拆分，不能再补录或修改',
  INCOME_PAID: '要修改的万份收益已计入投资者账户，不能再改',
  NAV_HAS_PRICED_DIVIDENDS: '要修改的净值已用于红利再投资，不能再改',
};

/** Refuses a change to days that investors' accounts already rest on, and names them. */
export function refuseSettledDays(code: keyof typeof REASONS, days: readonly NavKey[]): void {
  if (days.length === 0) return;
  const named = days.slice(0, NAMED_DAYS).map(({ fundCode, date }) => `${fundCode} ${date}`);
  const more = days.length > NAMED_DAYS ? ` 等 ${days.length} 条` : '';
  throw new Refusal(code, `${REASONS[code]}：${named.join('、')}${more}`, 409);
}
