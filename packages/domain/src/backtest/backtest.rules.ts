import type { FundTerms } from '../fund/fund-terms.schema';

export function reasonNoBacktest(fund: FundTerms): string | null {
  if (fund.type === 'private') return '私募基金不支持定投';
  if (fund.currency !== 'CNY') return '美元份额暂不支持回测';
  return fund.standardFeeRate === null ? '该基金费率未公布，暂不能回测' : null;
}
