import {
  exceedsRisk,
  isAssessmentExpired,
  type RiskLevel,
} from '@hecang/domain/account/risk.rules';
import { dateOf, timeOf, type BusinessDate } from '@hecang/domain/calendar/business-date';
import { monthDay } from '@hecang/domain/calendar/date-text';
import { Refusal } from '../platform/http/refusal';
import type { Account } from './account.queries';

export function refuseFrozen(account: Account | undefined): void {
  if (account?.status === 'frozen') {
    throw new Refusal('ACCOUNT_FROZEN', '账户已冻结，暂时只能查看，请联系客服', 403);
  }
}

export function requireOpen(account: Account | undefined): Account {
  refuseFrozen(account);
  if (account?.status !== 'open') throw new Refusal('ACCOUNT_REQUIRED', '请先完成开户', 403);
  return account;
}

/** For anything that takes on risk. Answers whether the investor confirmed a mismatch. */
export function requireRiskMatch(
  account: Pick<Account, 'riskLevel' | 'riskAssessedAt'>,
  purchase: { riskLevel: RiskLevel; riskConfirmed?: boolean; today: BusinessDate },
): boolean {
  if (isAssessmentExpired(account.riskAssessedAt, purchase.today)) {
    throw new Refusal('ASSESSMENT_EXPIRED', '风险测评已超过一年，请重新测评后再买入');
  }
  const mismatched = exceedsRisk(purchase.riskLevel, account.riskLevel);
  if (mismatched && !purchase.riskConfirmed) {
    const reason = `该产品风险等级为 ${purchase.riskLevel}，高于您的 ${account.riskLevel}，请确认风险后再买入`;
    throw new Refusal('RISK_CONFIRMATION_REQUIRED', reason);
  }
  return mismatched;
}

/** For anything that sends money to a bank card. */
export function requireNoWithdrawalHold({ withdrawalsHeldUntil: until }: Account, now: Date): void {
  if (until && now < new Date(until)) {
    const reason = `为保障资金安全，${monthDay(dateOf(until))} ${timeOf(until)} 前暂不能转出到银行卡`;
    throw new Refusal('WITHDRAWALS_HELD', reason);
  }
}
