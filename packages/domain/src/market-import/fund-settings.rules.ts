import Big from 'big.js';
import type { FundTerms, FundType, Ladder } from '../fund/fund-terms.schema';
import type { Decimal } from '../number/decimal';

export const FUND_TYPE_NAMES: Record<FundType, string> = {
  equity: '股票型',
  hybrid: '混合型',
  index: '指数型',
  bond: '债券型',
  money: '货币型',
  qdii: 'QDII',
  private: '私募',
};

export const FUND_STATUS_NAMES: Record<FundTerms['status'], string> = {
  open: '开放申购',
  suspended: '暂停申购',
  closed: '暂停交易',
};

export const MAX_FEE_PERCENT = 10;
export const MAX_CONFIRM_LAG = 10;
export const MAX_HOLDING_DAYS = 3660;

export const LADDER_RULE = '持有天数须从 0 开始，逐档增加';

export const isLadder = (steps: readonly { fromDays: number }[]): boolean =>
  steps[0]?.fromDays === 0 &&
  steps.every((step, index) => step.fromDays > (steps[index - 1]?.fromDays ?? -1));

/** `0.015` → `1.5`, with nothing rounded away. */
export const percentOf = (rate: Decimal): Decimal => Big(rate).times(100).toFixed();

/** `0 天起 1.5%、7 天起 0%` */
export const ladderText = (ladder: Ladder): string =>
  ladder.map(({ fromDays, rate }) => `${fromDays} 天起 ${percentOf(rate)}%`).join('、');
