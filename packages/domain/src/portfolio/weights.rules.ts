import Big from 'big.js';
import { RISK_LEVELS, type RiskLevel } from '../account/risk.rules';
import { quotient, sum, toMoney, yuan, type Decimal } from '../number/decimal';
import type { PortfolioTerms } from './portfolio.schema';

const HUNDREDTH = '0.01';

/**
 * Splits money or units by largest remainder, so that the shares add up exactly. Weights need not
 * total 1, and a tie goes to the earlier part.
 */
export function splitByWeight<Part extends { weight: Big.BigSource }>(
  total: Big.BigSource,
  parts: readonly Part[],
): (Part & { share: Decimal })[] {
  const whole = sum(parts.map((part) => part.weight));
  const cuts = parts.map((part, index) => {
    const weighted = Big(total).times(part.weight);
    const floor = quotient(weighted, whole, 2, Big.roundDown);
    return { part, index, floor, remainder: weighted.minus(floor.times(whole)) };
  });
  const spare = Big(total).minus(sum(cuts.map((cut) => cut.floor)));
  const roundedUp = [...cuts]
    .sort((a, b) => b.remainder.cmp(a.remainder) || a.index - b.index)
    .slice(0, spare.div(HUNDREDTH).toNumber());
  return cuts.map((cut) => ({
    ...cut.part,
    share: toMoney(cut.floor.plus(roundedUp.includes(cut) ? HUNDREDTH : 0)),
  }));
}

/** The level that describes a portfolio: its funds' levels, averaged by weight. */
export function blendedRisk(
  funds: readonly { riskLevel: RiskLevel; weight: Decimal }[],
): RiskLevel {
  const steps = funds.map((fund) => Big(fund.weight).times(RISK_LEVELS.indexOf(fund.riskLevel)));
  return RISK_LEVELS[sum(steps).round().toNumber()] ?? 'R5';
}

/** The level that an investor is matched against. */
export const highestRisk = (funds: readonly { riskLevel: RiskLevel }[]): RiskLevel | undefined =>
  RISK_LEVELS.findLast((level) => funds.some((fund) => fund.riskLevel === level));

export const offSaleFault = ({ onSale }: PortfolioTerms): string | null =>
  onSale ? null : '该组合已暂停买入';

export const belowMinimumFault = ({ minAmount }: PortfolioTerms, amount: Decimal): string | null =>
  Big(amount).lt(minAmount) ? `该组合 ${yuan(minAmount)} 起购` : null;

/** A fund's own reason says "this fund", which among many must be named. */
export const namingFund = (reason: string, name: string): string =>
  reason.replace('该基金', () => `成分基金「${name}」`);
