import Big from 'big.js';
import { sum } from '../number/decimal';
import { redemptionRate } from '../order/sale.rules';
import type { FundDetail } from './fund.schema';
import { chargedFeeRate } from './subscription-fee.rules';

export const YEARLY_FEES = ['managementFeeRate', 'custodyFeeRate', 'salesServiceFeeRate'] as const;

const DAYS_IN_YEAR = 365;
/** `…混合A`, `…债券A/B`, `…(QDII)C类`, `…联接A(人民币)` */
const CLASSED_NAME =
  /^(.*(?:[^A-Z/]|ETF|LOF|FOF))(A|C)(?:\/?B)?类?(\(?人民币(?:份额)?\)?|\([A-Z-]+\))?$/;

export interface ShareClass {
  letter: string;
  /** The name without its letter, which the classes of one fund share. */
  family: string;
}

export function shareClassOf(name: string): ShareClass | null {
  const [, stem, letter, suffix = ''] = CLASSED_NAME.exec(name) ?? [];
  return letter ? { letter, family: stem + suffix } : null;
}

type ClassTerms = Pick<
  FundDetail,
  | 'name'
  | 'standardFeeRate'
  | 'discountExcluded'
  | 'redemptionLadder'
  | (typeof YEARLY_FEES)[number]
>;

/** Days held, with both ends included. `to` is null when the span has no end. */
export interface HeldSpan {
  from: number;
  to: number | null;
}

/** What ¥365 costs to buy, hold and sell at an unchanged NAV. That amount needs no division. */
function costByDays(fund: ClassTerms, peer: ClassTerms): ((days: number) => Big) | null {
  const { standardFeeRate, discountExcluded, salesServiceFeeRate } = fund;
  // An A class states no service fee because it has none. A C class always has one.
  const lacksServiceFee = salesServiceFeeRate === null && shareClassOf(fund.name)?.letter === 'C';
  if (standardFeeRate === null || lacksServiceFee) return null;
  const comparable = YEARLY_FEES.filter(
    (fee) => fee === 'salesServiceFeeRate' || peer[fee] !== null,
  );
  const yearly = sum(comparable.map((fee) => fund[fee] ?? 0));
  const buying = Big(chargedFeeRate({ standardFeeRate, discountExcluded }));
  return (days) => {
    const selling = Big(redemptionRate(fund.redemptionLadder, days)).times(DAYS_IN_YEAR);
    const onInvested = yearly.times(days).plus(selling).times(Big(1).minus(buying));
    return buying.times(DAYS_IN_YEAR).plus(onInvested);
  };
}

/** When `other` costs less than `own` in all. Null when a fee of either is unknown. */
export function whenCheaper(other: ClassTerms, own: ClassTerms): HeldSpan[] | null {
  const [otherCost, ownCost] = [costByDays(other, own), costByDays(own, other)];
  if (!otherCost || !ownCost) return null;
  const saving = (days: number): Big => ownCost(days).minus(otherCost(days));

  // Between two steps of the ladders the saving is a straight line, which crosses zero at most once.
  const turns = [...own.redemptionLadder, ...other.redemptionLadder].flatMap(({ fromDays }) => {
    const start = Math.max(fromDays, 1);
    const slope = saving(start + 1).minus(saving(start));
    const ahead = slope.eq(0) ? 0 : Math.floor(saving(start).div(slope).neg().toNumber());
    return ahead < 0 ? [start] : [start, start + ahead, start + ahead + 1];
  });
  const spans: HeldSpan[] = [];
  for (const days of turns.sort((a, b) => a - b)) {
    const open = spans.find((span) => span.to === null);
    const isCheaper = saving(days).gt(0);
    if (isCheaper && !open) spans.push({ from: days, to: null });
    if (!isCheaper && open) open.to = days - 1;
  }
  return spans;
}
