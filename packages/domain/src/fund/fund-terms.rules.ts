import type { BusinessDate } from '../calendar/business-date';
import type { TradingCalendar } from '../calendar/trading-calendar';
import type { FundTerms, FundType, Ladder } from './fund-terms.schema';
import type { Fund } from './fund.schema';

export const MONEY_FUND_NAV = '1.0000';
const STALE_TRADING_DAYS = 10;
const LOCKED_NAME = /持有|定开|定期开放|封闭/;

const LONG_LADDER: Ladder = [
  { fromDays: 0, rate: '0.015' },
  { fromDays: 7, rate: '0.01' },
  { fromDays: 30, rate: '0.005' },
  { fromDays: 180, rate: '0' },
];
const SHORT_LADDER: Ladder = [
  { fromDays: 0, rate: '0.015' },
  { fromDays: 7, rate: '0' },
];

export const DEFAULT_LADDERS: Record<FundType, Ladder> = {
  equity: LONG_LADDER,
  hybrid: LONG_LADDER,
  qdii: LONG_LADDER,
  private: LONG_LADDER,
  bond: SHORT_LADDER,
  index: SHORT_LADDER,
  money: [{ fromDays: 0, rate: '0' }],
};

/** A fund whose latest NAV is older than this cannot be bought. */
export const oldestFreshNavDate = (calendar: TradingCalendar, today: BusinessDate): BusinessDate =>
  calendar.addTradingDays(today, -STALE_TRADING_DAYS);

/** Its name says that it locks money in, and we do not know for how long. */
export const hasUnknownLock = (fund: FundTerms): boolean =>
  fund.holdingDays === null && LOCKED_NAME.test(fund.name);

/** Why a fund cannot be bought, as the investor is told, or null when it can. */
export function reasonNotBuyable(fund: FundTerms, freshSince: BusinessDate): string | null {
  if (fund.status === 'closed') return '该基金已暂停交易';
  if (fund.status === 'suspended') return '该基金暂停申购';
  if (fund.currency !== 'CNY') return '美元份额暂不支持买入';
  if (fund.navDate === null) return '该基金尚未公布净值，暂不能买入';
  if (fund.standardFeeRate === null) return '该基金费率未公布，暂不能买入';
  if (fund.navDate < freshSince) return '该基金近期未公布净值，暂不能买入';
  if (hasUnknownLock(fund)) return '该基金设有锁定期，期限待核实，暂不能买入';
  return null;
}

/** Private funds are subscribed to by request, never by an ordinary buy. */
export const isBuyable = (fund: Pick<Fund, 'reasonNotBuyable' | 'type'>): boolean =>
  fund.reasonNotBuyable === null && fund.type !== 'private';
